import { and, eq, isNull } from 'drizzle-orm';

import { choosePrimaryProperty } from '@home-equipment/data/api/records';
import { Refusal } from '@home-equipment/data/refusal';

import { memberships, users } from '../../database/tables';
import type { Api } from '../../http/api';
import { getReadable } from '../../records/access';
import { field, listRows } from '../../records/queries';
import { writeAsUser } from '../../records/write';
import {
  changesTo,
  type RecordChange,
  type RecordWriter,
} from '../../records/writer';
import type { Services } from '../../services';

/** New coordinates lock the home base, and an owner's first lock starts the trial. */
async function lockHomeBase(
  { id, ownerId, before, after }: RecordChange<'property'>,
  writer: RecordWriter,
): Promise<void> {
  if (
    !after ||
    (after.lat === (before?.lat ?? null) && after.lng === (before?.lng ?? null))
  )
    return;
  const isLocked = after.lat !== null && after.lng !== null;
  writer.update('property', id, {
    lockedAt: isLocked ? writer.now.toISOString() : null,
  });
  if (!isLocked) return;
  await writer.tx
    .update(users)
    .set({ trialStartedAt: writer.now })
    .where(and(eq(users.id, ownerId), isNull(users.trialStartedAt)));
}

async function makePrimary(
  writer: RecordWriter,
  ownerId: string,
  chosenId: string,
): Promise<void> {
  const current = await listRows(writer.tx, 'property', {
    ownerId,
    where: eq(field('isPrimary'), 'true'),
  });
  await writer.load([chosenId, ...current.map(row => row.id)]);
  for (const { id } of current)
    writer.update('property', id, { isPrimary: false });
  writer.update('property', chosenId, { isPrimary: true });
}

async function tidyAfterDeletion(
  { id, ownerId }: RecordChange<'property'>,
  writer: RecordWriter,
): Promise<void> {
  await writer.tx.delete(memberships).where(eq(memberships.propertyId, id));
  const first = { ownerId, limit: 1 };
  const [primary] = await listRows(writer.tx, 'property', {
    ...first,
    where: eq(field('isPrimary'), 'true'),
  });
  const [heir] = primary ? [] : await listRows(writer.tx, 'property', first);
  if (heir) await makePrimary(writer, ownerId, heir.id);
}

export function addProperties(api: Api, services: Services): void {
  services.writeHooks.push(async (changes, writer) => {
    for (const change of changesTo('property', changes)) {
      await (change.after ? lockHomeBase : tidyAfterDeletion)(change, writer);
    }
  });

  api.route(choosePrimaryProperty, ({ userId, params }) =>
    writeAsUser(services, userId, async (writer, access) => {
      const { ownerId } = await getReadable(
        writer.tx,
        access,
        'property',
        params.id,
      );
      if (ownerId !== userId)
        throw new Refusal(
          403,
          'role',
          'Only the owner chooses the primary property.',
        );
      await makePrimary(writer, ownerId, params.id);
      return {};
    }),
  );
}
