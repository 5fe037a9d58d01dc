// A record that a queued edit brought about is only foreseen: a server with another plan or catalogue may never make it.
import { type Edit, withoutDefaults } from '@home-equipment/data/edits';
import { linksOf } from '@home-equipment/data/links';

import type { Sql } from '../../db/connection';

import { IN_LIST } from './lists';
import { creationOf } from './restart';
import { selectTyped } from './rows';

function idsNeededBy({ action, type, recordId, fields }: Edit): string[] {
  const linked = linksOf(type, fields).map(link => link.id);
  return action === 'update' ? [recordId, ...linked] : linked;
}

/** The edits, with each foreseen record's creation ahead of the first that needs it. */
export async function withForeseenMade(
  sql: Sql,
  edits: Edit[],
): Promise<Edit[]> {
  const foreseen = await selectTyped(
    sql,
    `id ${IN_LIST} AND +feed IS NULL AND data ->> 'byUserId' IS NULL
     AND NOT EXISTS (SELECT 1 FROM shadowed WHERE shadowed.id = records.id)
     AND NOT EXISTS (SELECT 1 FROM edits WHERE record_id = records.id AND edits.data ->> 'action' = 'create')`,
    [JSON.stringify([...new Set(edits.flatMap(idsNeededBy))])],
  );
  const unmade = new Map(foreseen.map(one => [one.record.id, creationOf(one)]));
  return edits.flatMap(edit => [
    ...idsNeededBy(edit).flatMap(id => {
      const creation = unmade.get(id);
      if (!creation) return [];
      unmade.delete(id);
      const fields = withoutDefaults(creation.type, creation.fields);
      return { ...creation, fields };
    }),
    edit,
  ]);
}
