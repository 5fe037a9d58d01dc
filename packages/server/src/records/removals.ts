// Planning a deletion takes a dozen queries. Planned side by side, many deletions share them.
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';

import type { RecordStore } from '@home-equipment/data/entities/effect-types';
import {
  type AnyRecord,
  idsIn,
  type RecordType,
} from '@home-equipment/data/records';
import {
  type DeletionPlan,
  planDeletion,
} from '@home-equipment/data/rules/deletion';

import type { RecordRow } from './queries';

export interface Removal extends DeletionPlan {
  /** What the plan rests on. It holds only while none of these has changed. */
  read: AnyRecord[];
}

type Reader = Pick<RecordStore, 'get' | 'find'>;

function batchedFind(store: Reader): Reader['find'] {
  const loaderOf = memoize((search: string) => {
    const [type, field, propertyId] = JSON.parse(search) as [
      RecordType,
      string,
      string | null,
    ];
    return new DataLoader(
      async (wanted: readonly string[][]) => {
        const found = (await store.find(
          type,
          field,
          wanted.flat(),
          propertyId,
        )) as AnyRecord[];
        const holders = new Map<string, AnyRecord[]>();
        for (const record of found)
          for (const id of idsIn(record[field]))
            holders.set(id, [...(holders.get(id) ?? []), record]);
        return wanted.map(ids => [
          ...new Set(ids.flatMap(id => holders.get(id) ?? [])),
        ]);
      },
      { cache: false },
    );
  });
  return (type, field, ids, propertyId) =>
    loaderOf(JSON.stringify([type, field, propertyId])).load(ids) as never;
}

/** Plans the deletion of each of one owner's records, as if it were the only one. */
export async function planRemovals(
  rows: RecordRow[],
  store: Reader,
): Promise<Map<string, Removal>> {
  const find = batchedFind(store);
  const plans = rows.map(async ({ id, type, record }) => {
    const read = [record as AnyRecord];
    const noted = <Found>(found: Found): Found => {
      read.push(...([found ?? []].flat() as AnyRecord[]));
      return found;
    };
    const plan = await planDeletion(
      { type, record: record as AnyRecord },
      {
        get: (...query) => store.get(...query).then(noted),
        find: (...query) => find(...query).then(noted),
      },
    );
    return [id, { ...plan, read }] as const;
  });
  return new Map(await Promise.all(plans));
}
