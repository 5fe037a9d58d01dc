import {
  eq,
  gt,
  inArray,
  not,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';

import type { User } from '@home-equipment/data/entities/account';

import { type Database, queryRows } from '../../database/open';
import { appliedEdits, companies, records, users } from '../../database/tables';
import { giveWay } from '../../give-way';
import { logFault } from '../../log';
import { field } from '../../records/queries';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';
import { signInRequests } from '../auth/tables';
import { dropUploads, sweepFiles } from '../files/sweep';
import { storedFiles, uploads } from '../files/tables';
import { invitations } from '../sharing/tables';

import { erasedAccounts } from './tables';

const ROWS_PER_STEP = 4000;

/** No index knows a record's author, so every record is looked at, a step at a time. */
async function writtenElsewhere(
  db: Database,
  userId: string,
): Promise<{ id: string; ownerId: string }[]> {
  const written = [];
  const isTheirs = sql<
    boolean | null
  >`${records.ownerId} <> ${userId} and ${field('byUserId')} = ${userId}`;
  let after: string | undefined;
  do {
    await giveWay();
    const rows = await db
      .select({ id: records.id, ownerId: records.ownerId, isTheirs })
      .from(records)
      .where(after ? gt(records.id, after) : undefined)
      .orderBy(records.id)
      .limit(ROWS_PER_STEP);
    written.push(...rows.filter(row => row.isTheirs));
    after = rows[ROWS_PER_STEP - 1]?.id;
  } while (after);
  return written;
}

/** What the user wrote in other accounts stays there without their name. Their chat is private, so it goes. */
async function leaveOtherAccounts(
  services: Services,
  userId: string,
): Promise<void> {
  const written = await writtenElsewhere(services.db, userId);
  const steps = Object.entries(groupBy(written, one => one.ownerId)).flatMap(
    ([ownerId, rows]) =>
      chunk(
        rows.map(one => one.id),
        200,
      ).map(ids => ({ ownerId, ids })),
  );
  for (const { ownerId, ids } of steps) {
    await giveWay();
    await writeForOwner(services, ownerId, async writer => {
      await writer.load(ids);
      for (const id of ids) {
        const row = writer.row(id);
        if (!row?.record) continue;
        if (row.type === 'chatMessage') await writer.remove(id);
        else if (row.type === 'serviceEntry' || row.type === 'receipt')
          writer.update(row.type, id, { byUserId: null, byName: null });
        else writer.update(row.type, id, { byUserId: null });
      }
    });
  }
}

async function deleteInSteps(
  db: Database,
  table: SQLWrapper,
  which: SQL,
): Promise<void> {
  for (let isLeft = true; isLeft; await giveWay()) {
    const gone = await queryRows(
      db,
      sql`delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${which} limit ${ROWS_PER_STEP})) returning 1`,
    );
    isLeft = gone.length > 0;
  }
}

/** Removes the records and files that deleted accounts left. It can be cut short and run again. */
export async function purgeErasedAccounts(services: Services): Promise<void> {
  const { db } = services;
  for (const { id } of await db
    .select()
    .from(erasedAccounts)
    .where(not(erasedAccounts.isPurged))) {
    await deleteInSteps(db, records, eq(records.ownerId, id));
    await deleteInSteps(db, appliedEdits, eq(appliedEdits.userId, id));
    await db
      .update(storedFiles)
      .set({ released: true })
      .where(eq(storedFiles.ownerId, id));
    await db
      .update(erasedAccounts)
      .set({ isPurged: true })
      .where(eq(erasedAccounts.id, id));
  }
  await sweepFiles(services);
}

export async function eraseAccount(
  services: Services,
  { id, email }: User,
): Promise<void> {
  await leaveOtherAccounts(services, id);
  await writeForOwner(services, id, async ({ tx }) => {
    const isOwnFile = eq(storedFiles.ownerId, id);
    const ownFiles = tx
      .select({ key: storedFiles.key })
      .from(storedFiles)
      .where(isOwnFile);
    const ownCompanies = tx
      .select({ id: companies.id })
      .from(companies)
      .where(eq(companies.ownerId, id));
    await dropUploads(
      tx,
      or(eq(uploads.userId, id), inArray(uploads.fileKey, ownFiles)) as SQL,
    );
    await tx
      .update(users)
      .set({ companyId: null })
      .where(inArray(users.companyId, ownCompanies));
    await tx.delete(signInRequests).where(eq(signInRequests.email, email));
    await tx.delete(invitations).where(eq(invitations.email, email));
    // Sessions, memberships and the other tables with a user column follow this row.
    await tx.delete(users).where(eq(users.id, id));
    await tx.insert(erasedAccounts).values({ id }).onConflictDoNothing();
  });
  // The account is gone whatever happens here, and the hourly job tries again.
  await purgeErasedAccounts(services).catch(error =>
    logFault('Purging an account failed', error),
  );
}
