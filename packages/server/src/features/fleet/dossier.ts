import { groupBy } from 'es-toolkit';

import { type CalendarDate, todayIn } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Property } from '@home-equipment/data/entities/property';
import type { Recall } from '@home-equipment/data/entities/recall';
import { type Age, ageOf } from '@home-equipment/data/rules/age';
import {
  type TaskStanding,
  taskStandings,
} from '@home-equipment/data/rules/due';
import { sortByPlace } from '@home-equipment/data/rules/places';
import { isUnknown } from '@home-equipment/data/rules/unknown';

import { pacer } from '../../give-way';
import type { Services } from '../../services';
import { lastRecallCheck } from '../recalls/status';

import type { Scope } from './scope';

export interface DossierEntry {
  asset: Asset;
  title: string;
  age: Age | null;
  recalls: Recall[];
  recallStatus:
    'May be affected' | 'No match found' | 'Not checked' | 'Cannot be checked';
  /** Soonest first. */
  tasks: TaskStanding[];
  lastService?: CalendarDate;
}

export interface Dossier {
  name: string;
  date: CalendarDate;
  /** Null where no recall check has ever succeeded. */
  checkedOn: CalendarDate | null;
  sections: { property: Property; entries: DossierEntry[] }[];
}

function recallStatusOf(
  { brand, model }: Asset,
  recalls: Recall[],
  isChecked: boolean,
): DossierEntry['recallStatus'] {
  if (recalls.length) return 'May be affected';
  if ([brand, model].some(isUnknown)) return 'Cannot be checked';
  return isChecked ? 'No match found' : 'Not checked';
}

/** Of the assets in service, or those of them that `isCovered` picks. */
export async function loadDossier(
  { db, now }: Services,
  { owner, properties, name, list }: Scope,
  isCovered: (asset: Asset) => boolean = () => true,
): Promise<Dossier> {
  const date = todayIn(owner.timeZone, now());
  const checkedAt = await lastRecallCheck(db);
  const assets = (await list('asset')).filter(
    asset => !asset.retiredOn && isCovered(asset),
  );
  const logOf = groupBy(await list('serviceEntry'), one => one.assetId);
  const tasksOf = groupBy(await list('lifecycleTask'), one => one.assetId);
  const partsOf = groupBy(await list('part'), one => one.assetId);
  // Dismissing a warning hides its banner. The insurer is still told.
  const recallsOf = groupBy(await list('recall'), one => one.assetId);

  const entryOf = (asset: Asset): DossierEntry => ({
    asset,
    title: assetTitle(asset),
    age: ageOf(asset, date),
    recalls: recallsOf[asset.id] ?? [],
    recallStatus: recallStatusOf(
      asset,
      recallsOf[asset.id] ?? [],
      Boolean(checkedAt),
    ),
    tasks: taskStandings({
      assets: [asset],
      tasks: tasksOf[asset.id] ?? [],
      entries: logOf[asset.id] ?? [],
      parts: partsOf[asset.id] ?? [],
    }),
    lastService: logOf[asset.id]
      ?.map(entry => entry.date)
      .sort()
      .at(-1),
  });
  const pause = pacer();
  const entries: DossierEntry[] = [];
  for (const asset of assets) {
    entries.push(entryOf(asset));
    await pause();
  }
  const entriesOf = groupBy(entries, one => one.asset.propertyId);
  return {
    name,
    date,
    checkedOn: checkedAt && todayIn(owner.timeZone, checkedAt),
    sections: properties.map(property => ({
      property,
      entries: sortByPlace(
        entriesOf[property.id] ?? [],
        ({ asset, title }) => ({ place: asset.place, title }),
      ),
    })),
  };
}
