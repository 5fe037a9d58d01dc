import { chunk, groupBy, memoize, once } from 'es-toolkit';

import type { PageMatch } from '@home-equipment/data/api/search';
import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { Partner } from '@home-equipment/data/entities/partner';
import type { RecordOf } from '@home-equipment/data/records';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import {
  type TaskStanding,
  taskStandings,
} from '@home-equipment/data/rules/due';
import { ascending } from '@home-equipment/data/rules/order';

import type { Database } from '../../database/open';
import { pacer } from '../../give-way';
import { type Access, isReadable, listReadable } from '../../records/access';
import { belongsToAssets, type LiveRow } from '../../records/queries';
import { loadBlueprints } from '../blueprint/blueprints';
import { searchPages } from '../search/pages';

import {
  type Names,
  partNames,
  type UnitNames,
  unitNames,
} from './language/names';
import type { CopyOf } from './record-copies';

type OnAsset =
  | 'document'
  | 'lifecycleTask'
  | 'part'
  | 'recall'
  | 'receipt'
  | 'serviceEntry'
  | 'serviceRequest';

/** All that the assistant can know: one property, as one user may read it. */
export interface Home {
  today: CalendarDate;
  /** Those in use. */
  assets: Asset[];
  partners: Partner[];
  units: UnitNames;
  partNames: Names;
  assetOf(id: string | null): Asset | undefined;
  /** Given the home's own `assets`, it also gives the records of retired units and of none. */
  list<Type extends OnAsset>(
    type: Type,
    of: Asset[],
  ): Promise<RecordOf<Type>[]>;
  /** Soonest first, without those that have stopped. */
  standings(of: Asset[]): Promise<TaskStanding[]>;
  partsOf(assets: Asset[]): Promise<{ asset: Asset; part: BlueprintPart }[]>;
  search(query: string, assetId?: string): Promise<PageMatch[]>;
}

/** Up to this many units' records are read by their index, without a copy of the whole property. */
const FEW = 20;
const UNITS_IN_A_TURN = 200;

/** Works once for each state of a copy. */
const perCopy = <Rows extends object, Result>(
  work: (rows: Rows) => Result,
): ((rows: Rows) => Result) => memoize(work, { cache: new WeakMap() as never });

const unitsOf = perCopy(async (rows: LiveRow<'asset'>[]) => {
  const all: Asset[] = rows.map(row => row.record);
  const assets = all
    .filter(asset => !asset.retiredOn)
    .sort((a, b) => ascending(a.createdAt, b.createdAt));
  return {
    assets,
    byId: new Map(all.map(asset => [asset.id, asset])),
    units: await unitNames(assets),
  };
});
const partNamesOf = perCopy((rows: LiveRow<'part'>[]) =>
  partNames(rows.map(row => row.record)),
);

async function standingsOf(
  assets: Asset[],
  tasks: RecordOf<'lifecycleTask'>[],
  entries: RecordOf<'serviceEntry'>[],
  parts: RecordOf<'part'>[],
): Promise<TaskStanding[]> {
  const [tasksOf, logOf] = [
    groupBy(tasks, one => one.assetId),
    groupBy(entries, one => one.assetId),
  ];
  const standings: TaskStanding[] = [];
  const pace = pacer();
  for (const some of chunk(assets, UNITS_IN_A_TURN)) {
    const found = taskStandings({
      assets: some,
      tasks: some.flatMap(({ id }) => tasksOf[id] ?? []),
      entries: some.flatMap(({ id }) => logOf[id] ?? []),
      parts,
    });
    standings.push(...found.filter(({ state }) => state !== 'stopped'));
    await pace();
  }
  return standings.sort((a, b) => ascending(a.due, b.due));
}

const allStandings = perCopy((assets: Asset[]) =>
  perCopy((tasks: LiveRow<'lifecycleTask'>[]) =>
    perCopy((entries: LiveRow<'serviceEntry'>[]) =>
      perCopy((parts: LiveRow<'part'>[]) =>
        standingsOf(
          assets,
          tasks.map(row => row.record),
          entries.map(row => row.record),
          parts.map(row => row.record),
        ),
      ),
    ),
  ),
);

/** The caller has checked that the user may read the property, and so its assets, parts, tasks and log. */
export async function openHome(
  db: Database,
  copyOf: CopyOf,
  access: Access,
  propertyId: string,
  today: CalendarDate,
): Promise<Home> {
  const [assetRows, partRows, partners] = await Promise.all([
    copyOf(propertyId, 'asset'),
    copyOf(propertyId, 'part'),
    listReadable(db, access, 'partner', {}),
  ]);
  const { assets, byId, units } = await unitsOf(assetRows);
  const isFew = (of: Asset[]): boolean => of !== assets && of.length <= FEW;
  const among = <Item>(
    of: Asset[],
    items: Item[],
    assetIdOf: (item: Item) => string | null,
  ): Item[] => {
    if (of === assets) return items;
    const ids = new Set<string | null>(of.map(({ id }) => id));
    return items.filter(item => ids.has(assetIdOf(item)));
  };

  async function list<Type extends OnAsset>(
    type: Type,
    of: Asset[],
  ): Promise<RecordOf<Type>[]> {
    if (isFew(of))
      return listReadable(db, access, type, {
        propertyId,
        where: belongsToAssets(of.map(({ id }) => id)),
      });
    const rows = (await copyOf(propertyId, type)).filter(row =>
      isReadable(access, row),
    );
    return among(
      of,
      rows.map((row): RecordOf<Type> => row.record),
      record => record.assetId,
    );
  }
  const storedParts = once(() => partRows.map(row => row.record));

  return {
    today,
    assets,
    partners: partners.filter(
      ({ ownerId }) =>
        !assetRows[0] || !ownerId || ownerId === assetRows[0].ownerId,
    ),
    units,
    partNames: partNamesOf(partRows),
    assetOf: id => byId.get(id ?? ''),
    list,
    async standings(of) {
      if (isFew(of))
        return standingsOf(
          of,
          await list('lifecycleTask', of),
          await list('serviceEntry', of),
          storedParts(),
        );
      const all = await allStandings(assets)(
        await copyOf(propertyId, 'lifecycleTask'),
      )(await copyOf(propertyId, 'serviceEntry'))(partRows);
      return among(of, all, ({ asset }) => asset.id);
    },
    async partsOf(of) {
      const blueprintOf = await loadBlueprints(
        db,
        of,
        among(of, storedParts(), part => part.assetId),
      );
      return of.flatMap(asset =>
        blueprintOf(asset).map(part => ({ asset, part })),
      );
    },
    search: (query, assetId) =>
      searchPages(db, access, { query, propertyId, assetId, limit: 3 }),
  };
}
