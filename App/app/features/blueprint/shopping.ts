// A fleet's shopping list is read by kind of unit. Only the units that it names, or that have stored parts, are read singly.
import { groupBy, memoize, once } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import {
  type DuePart,
  type Need,
  type ShoppingLine,
  shoppingList,
  timesDue,
} from '@home-equipment/data/rules/shopping';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import { type Device, selectJson } from '@app/data';
import { refreshStandings } from '@app/features/lifecycle';

import { modelName, readLoadedFits } from './queries';

/** A fleet can need one filter in a thousand places. */
export const MOST_UNITS_NAMED = 5;

export type DueNeed = DuePart &
  Pick<Need, 'partId' | 'partSlot'> & { hasNoRecord: boolean };

export interface Shopping {
  lines: ShoppingLine<DueNeed>[];
  /** The units of each line's first needs, by id. */
  assets: Map<string, Asset>;
}

interface Span {
  today: CalendarDate;
  until: CalendarDate;
  propertyId?: string;
}

async function readNeeds(
  device: Device,
  { until, propertyId }: Span,
): Promise<
  [Need, [assetId: string, due: CalendarDate, state: TaskStanding['state']][]][]
> {
  await refreshStandings(device);
  return selectJson(
    device.sql,
    `SELECT '[' || need || ',' || json_group_array(json_array(asset_id, due, state)) || ']' AS data
     FROM task_standings INDEXED BY standings_by_need
     WHERE need IS NOT NULL AND due <= ? AND coalesce(property_id = ?, true) GROUP BY need`,
    [until, propertyId ?? null],
  );
}

export async function readShopping(
  device: Device,
  span: Span,
): Promise<Shopping> {
  const [needs, loaded, storedParts] = await Promise.all([
    readNeeds(device, span),
    readLoadedFits(device.sql),
    device.list('part', { where: { propertyId: span.propertyId } }),
  ]);
  const storedOf = groupBy(storedParts, part => part.assetId);
  const anyId = newId();

  const dueParts = new Map<string, DueNeed>();
  for (const [need, units] of needs) {
    const { partId, partSlot } = need;
    const isNeeded = (part: Pick<BlueprintPart, 'id' | 'slot'>): boolean =>
      partId ? part.id === partId : part.slot === partSlot;
    const loadedFits = loaded.size ? loaded.get(modelName(need)) : undefined;
    const partOf = (id: string, stored: Part[]): BlueprintPart | undefined =>
      blueprintOf({ ...need, id, propertyId: anyId }, stored, {
        loadedFits,
        onlySlot: stored[0]?.slot ?? partSlot,
      }).find(isNeeded);
    const usual = once(() => partOf(anyId, []));
    const timesFrom = memoize((due: CalendarDate) => timesDue(need, due, span));

    for (const [assetId, due, state] of units) {
      const stored = storedOf[assetId]?.filter(isNeeded) ?? [];
      const part = stored.length ? partOf(assetId, stored) : usual();
      if (!part) continue;
      // Of two tasks that replace one part, the more frequent says how many are used.
      const key = `${assetId} ${stored[0]?.id ?? partSlot}`;
      const other = dueParts.get(key);
      dueParts.set(key, {
        part,
        assetId,
        partId,
        partSlot,
        hasNoRecord: state === 'noRecord',
        due: other && other.due < due ? other.due : due,
        times: Math.max(
          timesFrom(due < span.today ? span.today : due),
          other?.times ?? 0,
        ),
      });
    }
  }

  const lines = shoppingList([...dueParts.values()]);
  const named = lines.flatMap(line => line.needs.slice(0, MOST_UNITS_NAMED));
  const assets = await device.list('asset', {
    where: { id: named.map(need => need.assetId) },
  });
  return { lines, assets: new Map(assets.map(asset => [asset.id, asset])) };
}
