import { keyBy, memoize } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import { type Age, ageOf } from '@home-equipment/data/rules/age';
import { type LifeSpan, lifeStage } from '@home-equipment/data/rules/life';
import { typicalLife } from '@home-equipment/equipment-catalog';

import { type Device, selectJson } from '@app/data';

export interface Outlook {
  id: string;
  age: Age;
  life: LifeSpan;
  stage: ReturnType<typeof lifeStage>;
  /** Negative once its typical life is over. */
  monthsLeft: number;
}

const lifeOf = memoize((typeKey: string) => typicalLife(typeKey));

/** The units in use whose age and typical life are known, the first to need replacing first. */
export async function listOutlooks(
  device: Device,
  propertyId: string,
  today: CalendarDate,
): Promise<Outlook[]> {
  const units = await selectJson<[id: string, typeKey: string, since: string]>(
    device.sql,
    `SELECT json_array(id, data ->> 'typeKey', coalesce(data ->> 'mfgDate', data ->> 'installDate')) AS data
     FROM records INDEXED BY assets_by_age
     WHERE type = 'asset' AND data ->> 'retiredOn' IS NULL AND property_id = ?`,
    [propertyId],
  );
  const ageSince = memoize((mfgDate: string) =>
    ageOf({ mfgDate, mfgDateSource: null, installDate: null }, today),
  );
  return units
    .flatMap(([id, typeKey, since]) => {
      const life = lifeOf(typeKey);
      const age = life && ageSince(since);
      if (!age) return [];
      const monthsLeft = life.maxYears * 12 - age.months;
      return { id, age, life, stage: lifeStage(age, life), monthsLeft };
    })
    .sort(
      (a, b) =>
        Number(a.stage === 'within') - Number(b.stage === 'within') ||
        a.monthsLeft - b.monthsLeft,
    );
}

export async function withAssets(
  device: Device,
  outlooks: Outlook[],
): Promise<(Outlook & { asset: Asset })[]> {
  const id = outlooks.map(one => one.id);
  const assets = keyBy(
    await device.list('asset', { where: { id } }),
    one => one.id,
  );
  return outlooks.flatMap(one => {
    const asset = assets[one.id];
    return asset ? { ...one, asset } : [];
  });
}
