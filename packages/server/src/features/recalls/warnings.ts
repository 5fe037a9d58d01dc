import { groupBy, uniq } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import { derivedId } from '@home-equipment/data/ids';
import { hasFeature } from '@home-equipment/data/rules/plans';
import {
  isMadeAfter,
  type RecallMatcher,
} from '@home-equipment/integration-cpsc';

import {
  belongsToAssets,
  listRecords,
  listRows,
  type LiveRow,
  pagesOfRows,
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

const COMPARED = [
  'brand',
  'model',
  'typeKey',
  'mfgDate',
  'installDate',
  'retiredOn',
] as const;

const warningId = (assetId: string, recallNumber: string): string =>
  derivedId(assetId, `recall:${recallNumber}`);

/** Adds an asset's missing warnings and renews those whose notice was revised. A dismissed one stays dismissed. */
async function warn(
  writer: RecordWriter,
  ownerId: string,
  asset: Asset,
  match: RecallMatcher,
): Promise<void> {
  if (
    asset.retiredOn ||
    !hasFeature(writer.owner(ownerId), 'recalls', writer.now)
  )
    return;
  const stamp = writer.now.toISOString();
  for (const { number, title, date, hazard, remedy, url, matchedBy } of match(
    asset,
  )) {
    const id = warningId(asset.id, number);
    const wording = { title, date, hazard, remedy, url, matchedBy };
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

/** Matches new assets at once. A corrected or retired one also loses the warnings that no longer apply. */
export function warnOnWrite(matcherOf: MatcherOf): WriteHook {
  return async (changes, writer) => {
    let match: RecallMatcher | undefined;
    for (const { ownerId, before, after } of changesTo('asset', changes)) {
      if (
        !after ||
        (before && COMPARED.every(name => after[name] === before[name]))
      )
        continue;
      match ??= await matcherOf(writer.tx);
      await warn(writer, ownerId, after, match);
      if (!before) continue;
      const numbers = (after.retiredOn ? [] : match(after)).map(
        notice => notice.number,
      );
      for (const old of await listRecords(writer.tx, 'recall', {
        ownerId,
        assetId: after.id,
      }))
        if (!numbers.includes(old.recallNumber)) await writer.remove(old.id);
    }
  };
}

/** Takes back the warnings that an asset's dates rule out. It goes by no notice, so a missing one takes back none. */
async function dropRuledOut(
  services: Services,
  rows: LiveRow<'asset'>[],
): Promise<void> {
  const assets = new Map(rows.map(row => [row.id, row.record]));
  const warnings = await listRows(services.db, 'recall', {
    where: belongsToAssets([...assets.keys()]),
  });
  const stale = warnings.filter(({ record }) =>
    isMadeAfter(assets.get(record.assetId) ?? {}, record.date),
  );
  for (const ownerId of uniq(stale.map(row => row.ownerId)))
    await writeForOwner(services, ownerId, async writer => {
      for (const { id } of stale.filter(row => row.ownerId === ownerId))
        await writer.remove(id);
    });
}

/** Matches every asset in `scope`. An owner's records are locked only where there is a match. */
export async function warnAll(
  services: Services,
  match: RecallMatcher,
  scope: Pick<RecordFilter, 'propertyId'> = {},
): Promise<void> {
  for await (const rows of pagesOfRows(services.db, 'asset', scope)) {
    await dropRuledOut(
      services,
      rows.filter(row => row.record.mfgDate),
    );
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
  }
}
