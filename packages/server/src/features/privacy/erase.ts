import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import type { User } from '@home-equipment/data/entities/account';

import { appliedEdits, companies, records, users } from '../../database/tables';
import { logFault } from '../../log';
import { field } from '../../records/queries';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';
import { signInRequests } from '../auth/tables';
import { dropUploads, sweepFiles } from '../files/sweep';
import { storedFiles, uploads } from '../files/tables';
import { invitations } from '../sharing/tables';

/** What the user wrote in other accounts stays there without their name. Their chat is private, so it goes. */
async function leaveOtherAccounts(
  services: Services,
  userId: string,
): Promise<void> {
  const written = await services.db
    .select({ id: records.id, ownerId: records.ownerId })
    .from(records)
    .where(and(ne(records.ownerId, userId), eq(field('byUserId'), userId)));
  for (const ownerId of new Set(written.map(one => one.ownerId))) {
    const ids = written
      .filter(one => one.ownerId === ownerId)
      .map(one => one.id);
    await writeForOwner(services, ownerId, async writer => {
      await writer.load(ids);
      for (const id of ids) {
        const row = writer.row(id);
        if (!row?.record) continue;
        if (row.type === 'chatMessage') await writer.remove(id);
        else if (row.type === 'serviceEntry')
          writer.update(row.type, id, { byUserId: null, byName: null });
        else writer.update(row.type, id, { byUserId: null });
      }
    });
  }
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
    await tx.update(storedFiles).set({ released: true }).where(isOwnFile);
    await tx
      .update(users)
      .set({ companyId: null })
      .where(inArray(users.companyId, ownCompanies));
    await tx.delete(records).where(eq(records.ownerId, id));
    await tx.delete(appliedEdits).where(eq(appliedEdits.userId, id));
    await tx.delete(signInRequests).where(eq(signInRequests.email, email));
    await tx.delete(invitations).where(eq(invitations.email, email));
    // Sessions, memberships and the other tables with a user column follow this row.
    await tx.delete(users).where(eq(users.id, id));
  });
  // The account is gone whatever happens here, and the hourly sweep tries again.
  await sweepFiles(services).catch(error =>
    logFault('Sweeping files failed', error),
  );
}
