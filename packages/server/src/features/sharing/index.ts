import { and, eq, gt, sql } from 'drizzle-orm';

import {
  changePerson,
  leaveAccount,
  listPeople,
  nameCompany,
  removePerson,
} from '@home-equipment/data/api/sharing';
import { newId } from '@home-equipment/data/ids';
import { notFound } from '@home-equipment/data/refusal';
import { featureRefusal } from '@home-equipment/data/rules/plans';

import { companies, memberships, users } from '../../database/tables';
import type { Api } from '../../http/api';
import { listRows } from '../../records/queries';
import { getUser } from '../../records/users';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';

import { checkGrant, giveGrant, sharesOf } from './grants';
import { addInvitations, senderOf } from './invitations';
import { invitations } from './tables';

export async function addSharing(api: Api, services: Services): Promise<void> {
  const { db, now } = services;
  await addInvitations(api, services);

  api.route(listPeople, async ({ userId }) => {
    const [company = null] = await db
      .select()
      .from(companies)
      .where(eq(companies.ownerId, userId));
    const people = await db
      .select({
        userId: users.id,
        name: users.name,
        email: users.email,
        role: memberships.role,
        propertyIds: sql<string[]>`jsonb_agg(${memberships.propertyId})`,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.ownerId, userId))
      .groupBy(users.id, memberships.role)
      .orderBy(users.email);
    const sent = await db
      .select()
      .from(invitations)
      .where(
        and(eq(invitations.ownerId, userId), gt(invitations.expiresAt, now())),
      )
      .orderBy(invitations.email);
    return {
      company,
      people,
      invitations: sent.map(one => ({
        ...one,
        expiresAt: one.expiresAt.toISOString(),
      })),
    };
  });

  api.route(changePerson, ({ userId, params, body }) =>
    writeForOwner(services, userId, async writer => {
      // Only an accepted invitation brings someone in.
      const [share] = await writer.tx
        .select()
        .from(memberships)
        .where(sharesOf(userId, params.id));
      if (!share) throw notFound();
      const owner = writer.owner(userId);
      await checkGrant(writer.tx, owner, body, writer.now);
      await giveGrant(writer, owner, params.id, body);
      return {};
    }),
  );

  const endSharing = (
    ownerId: string,
    userId: string,
  ): Promise<Record<string, never>> =>
    writeForOwner(services, ownerId, async ({ tx }) => {
      const ended = await tx
        .delete(memberships)
        .where(sharesOf(ownerId, userId))
        .returning();
      if (!ended.length) throw notFound();
      return {};
    });
  api.route(removePerson, async ({ userId, params }) => {
    await endSharing(userId, params.id);
    const owner = await getUser(db, userId, now());
    const person = await getUser(db, params.id, now());
    await services.mailer
      .sendOrPrint({
        to: person.email,
        subject: 'Your access in Home Equipment has ended',
        text: `${senderOf(owner)} no longer shares properties with you in Home Equipment. They leave your devices, and what you added stays with the owner.`,
      })
      // The removal stands. The mailer logs its own failures, and the app tells the person too.
      .catch(() => {});
    return {};
  });
  api.route(leaveAccount, ({ userId, params }) =>
    endSharing(params.id, userId),
  );

  api.route(nameCompany, ({ userId, body }) =>
    writeForOwner(services, userId, async writer => {
      const owner = writer.owner(userId);
      const refusal = featureRefusal(owner, 'team', writer.now);
      if (refusal) throw refusal;
      const companyId = owner.companyId ?? newId();
      await writer.tx
        .insert(companies)
        .values({ ...body, id: companyId, ownerId: userId })
        .onConflictDoUpdate({ target: companies.ownerId, set: body });
      if (owner.companyId) return {};

      await writer.tx
        .update(users)
        .set({ companyId })
        .where(eq(users.id, userId));
      const rows = await listRows(writer.tx, 'property', { ownerId: userId });
      await writer.load(rows.map(row => row.id));
      for (const { id } of rows) writer.update('property', id, { companyId });
      return {};
    }),
  );
}
