import { groupBy } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import { derivedId } from '@home-equipment/data/ids';
import { hasFeature } from '@home-equipment/data/rules/plans';
import type { RecallMatcher } from '@home-equipment/integration-cpsc';

import {
  listRecords,
  listRows,
  type RecordFilter,
} from '../../records/queries';
import { writeForOwner } from '../../records/write';
import {
  changesTo,
  type RecordWriter,
  type WriteHook,
} from '../../records/writer';
import type { Services } from '../../services';

import type { MatcherOf } from './feed-copy';

const PAGE_SIZE = 2000;

const warningId = (assetId: string, recallNumber: string): string =>
  derivedId(assetId, `recall:${recallNumber}`);

/** Adds an asset's missing warnings and renews those whose notice was revised. A dismissed one stays dismissed. */
async function warn(
  writer: RecordWriter,
  ownerId: string,
  asset: Asset,
  match: RecallMatcher,
): Promise<void> {
  if (!hasFeature(writer.owner(ownerId), 'recalls', writer.now)) return;
  const stamp = writer.now.toISOString();
  for (const { number, title, date, hazard, remedy, url } of match(asset)) {
    const id = warningId(asset.id, number);
    const wording = { title, date, hazard, remedy, url };
    await writer.load([id]);
    const known = writer.get('recall', id);
    if (!known) {
      writer.create('recall', ownerId, {
        ...wording,
        id,
        propertyId: asset.propertyId,
        assetId: asset.id,
        recallNumber: number,
        dismissed: false,
        createdAt: stamp,
        updatedAt: stamp,
        byUserId: null,
      });
    } else if (
      JSON.stringify({ ...known, ...wording }) !== JSON.stringify(known)
    ) {
      writer.update('recall', id, wording);
    }
  }
}

/** Matches new assets at once. A corrected brand or model also loses the warnings that no longer apply. */
export function warnOnWrite(matcherOf: MatcherOf): WriteHook {
  return async (changes, writer) => {
    let match: RecallMatcher | undefined;
    for (const { ownerId, before, after } of changesTo('asset', changes)) {
      if (
        !after ||
        (after.brand === before?.brand && after.model === before.model)
      )
        continue;
      match ??= await matcherOf(writer.tx);
      await warn(writer, ownerId, after, match);
      if (!before) continue;
      const numbers = match(after).map(notice => notice.number);
      for (const old of await listRecords(writer.tx, 'recall', {
        ownerId,
        assetId: after.id,
      }))
        if (!numbers.includes(old.recallNumber)) await writer.remove(old.id);
    }
  };
}

/** Matches every asset in `scope`. An owner's records are locked only where there is a match. */
export async function warnAll(
  services: Services,
  match: RecallMatcher,
  scope: Pick<RecordFilter, 'propertyId'> = {},
): Promise<void> {
  let after: string | undefined;
  do {
    const rows = await listRows(services.db, 'asset', {
      ...scope,
      after,
      limit: PAGE_SIZE,
    });
    const matching = rows.filter(row => match(row.record).length);
    const rowsOf = groupBy(matching, row => row.ownerId);
    for (const ownerId of new Set(matching.map(row => row.ownerId))) {
      const owned = rowsOf[ownerId] ?? [];
      await writeForOwner(services, ownerId, async writer => {
        await writer.load(
          owned.flatMap(({ id, record }) => [
            id,
            ...match(record).map(({ number }) => warningId(id, number)),
          ]),
        );
        for (const { id } of owned) {
          const asset = writer.get('asset', id);
          if (asset) await warn(writer, ownerId, asset, match);
        }
      });
    }
    after = rows[PAGE_SIZE - 1]?.id;
  } while (after);
}
