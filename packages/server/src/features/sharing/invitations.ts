import { and, eq, gt, lt, or, type SQL } from 'drizzle-orm';

import {
  acceptInvitation,
  dropInvitation,
  listInvitations,
  type ReceivedInvitation,
  sendInvitation,
} from '@home-equipment/data/api/sharing';
import type { User } from '@home-equipment/data/entities/account';
import { newId } from '@home-equipment/data/ids';
import { Refusal } from '@home-equipment/data/refusal';
import { countOf } from '@home-equipment/data/words';

import { limitRate } from '../../database/rate-limit';
import { companies, memberships, users } from '../../database/tables';
import type { Api } from '../../http/api';
import { limitMailToOthers } from '../../mail-limits';
import { getUser } from '../../records/users';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';

import { checkGrant, giveGrant, ownedProperties } from './grants';
import { invitations } from './tables';

const LIFE_DAYS = 14;
const PER_ACCOUNT = { what: 'invitations', most: 30, perMinutes: 60 };
const PER_ADDRESS = {
  what: 'invitations to this address',
  most: 3,
  perMinutes: 60,
};

/** One answer for every invitation that is not open to the user, so that it tells nothing of others'. */
function notOpen(): Refusal {
  return new Refusal(
    404,
    'not_found',
    'This invitation is no longer open. It was withdrawn or changed, or it has expired.',
  );
}

/** Anyone can choose any name, so the proven address always goes with it. */
export function senderOf({ name, email }: User): string {
  return name ? `${name} (${email})` : email;
}

export async function addInvitations(
  api: Api,
  services: Services,
): Promise<void> {
  const { db, now, mailer } = services;
  const openTo = async (userId: string): Promise<SQL | undefined> => {
    const { email } = await getUser(db, userId, now());
    return and(eq(invitations.email, email), gt(invitations.expiresAt, now()));
  };

  async function companyNameFor(
    ownerId: string,
    role: ReceivedInvitation['role'],
  ): Promise<string | null> {
    if (role !== 'employee') return null;
    const [company] = await db
      .select()
      .from(companies)
      .where(eq(companies.ownerId, ownerId));
    return company?.name ?? null;
  }

  api.route(sendInvitation, async ({ userId, body, request }) => {
    const { email, role } = body;
    const owner = await getUser(db, userId, now());
    const properties = await checkGrant(db, owner, body, now());
    const [joined] = await db
      .select({ id: users.id })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(memberships.ownerId, userId), eq(users.email, email)));
    if (joined || email === owner.email)
      throw new Refusal(409, 'has_access', `${email} already has access.`);
    await limitRate(services, PER_ACCOUNT, userId);
    await limitRate(services, PER_ADDRESS, `${userId}:${email}`);
    await limitMailToOthers(services, {
      owner,
      to: email,
      network: request.ip,
    });

    const companyName = await companyNameFor(userId, role);
    // The mail holds no secret: signing in proves the address.
    const sentTo = await mailer.sendOrPrint({
      to: email,
      subject: 'An invitation to Home Equipment',
      text: [
        `${senderOf(owner)} invites you to ${countOf(properties.length, 'property', 'properties')} in Home Equipment, as ${companyName ? `an employee of ${companyName}` : 'a household member'}.`,
        `To accept, sign in as ${email}, in the app or here:\n${services.publicUrl()}/`,
        `The invitation lasts ${LIFE_DAYS} days. If you did not expect it, ignore this e-mail.`,
      ].join('\n\n'),
    });
    // A new id, so that nobody accepts terms other than those that they were shown.
    const terms = {
      ...body,
      id: newId(),
      expiresAt: new Date(now().getTime() + LIFE_DAYS * 86_400_000),
    };
    await db
      .insert(invitations)
      .values({ ...terms, ownerId: userId })
      .onConflictDoUpdate({
        target: [invitations.ownerId, invitations.email],
        set: terms,
      });
    return { sentTo };
  });

  api.route(listInvitations, async ({ userId }) => {
    const rows = await db
      .select()
      .from(invitations)
      .where(await openTo(userId))
      .orderBy(invitations.expiresAt);
    const received: ReceivedInvitation[] = [];
    for (const { id, role, ownerId, propertyIds } of rows) {
      const properties = await ownedProperties(db, ownerId, propertyIds);
      if (!properties.length) continue;
      const from = senderOf(await getUser(db, ownerId, now()));
      received.push({
        id,
        role,
        from,
        companyName: await companyNameFor(ownerId, role),
        propertyNames: properties.map(one => one.name),
      });
    }
    return { invitations: received };
  });

  api.route(acceptInvitation, async ({ userId, params }) => {
    const chosen = and(eq(invitations.id, params.id), await openTo(userId));
    const [found] = await db.select().from(invitations).where(chosen);
    if (!found) throw notOpen();
    await writeForOwner(services, found.ownerId, async writer => {
      const [spent] = await writer.tx
        .delete(invitations)
        .where(chosen)
        .returning();
      const properties = await ownedProperties(
        writer.tx,
        found.ownerId,
        found.propertyIds,
      );
      if (!spent || !properties.length) throw notOpen();
      const owner = writer.owner(spent.ownerId);
      const terms = {
        role: spent.role,
        propertyIds: properties.map(one => one.id),
      };
      await checkGrant(writer.tx, owner, terms, writer.now).catch(
        (error: unknown) => {
          throw error instanceof Refusal
            ? new Refusal(
                403,
                'sharing_ended',
                "The owner's plan no longer includes sharing.",
              )
            : error;
        },
      );
      await giveGrant(writer, owner, userId, terms);
    });
    return {};
  });

  api.route(dropInvitation, async ({ userId, params }) => {
    const isTheirs = or(eq(invitations.ownerId, userId), await openTo(userId));
    const [dropped] = await db
      .delete(invitations)
      .where(and(eq(invitations.id, params.id), isTheirs))
      .returning();
    if (!dropped) throw notOpen();
    return {};
  });

  await services.jobs.define(
    'forget-expired-invitations',
    { schedule: '23 4 * * *' },
    async () => {
      await db.delete(invitations).where(lt(invitations.expiresAt, now()));
    },
  );
}
