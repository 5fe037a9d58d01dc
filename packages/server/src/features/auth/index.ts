import { createHmac, randomInt } from 'node:crypto';

import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import {
  requestSignIn,
  type Session,
  SIGN_IN_PAGE,
  signInWithCode,
  signInWithLink,
  signOut,
} from '@home-equipment/data/api/auth';
import { CLOCK_SLACK_MS } from '@home-equipment/data/edits';
import { Refusal } from '@home-equipment/data/refusal';

import { limitRate } from '../../database/rate-limit';
import { rateLimits, users } from '../../database/tables';
import { type Api, bearerToken } from '../../http/api';
import { findOrCreateUser } from '../../records/users';
import { hashOf, newSecret } from '../../secrets';
import type { Services } from '../../services';

import { NOT_ADMITTED, openAdmission } from './admission';
import { reviewAccountOf } from './review-account';
import { openSession } from './sessions';
import { sessions, signInRequests } from './tables';

const LIFE_MINUTES = 15;
const CODE_TRIES = 5;
const PER_ADDRESS = {
  what: 'sign-in e-mails to this address',
  most: 5,
  perMinutes: 15,
};
const PER_NETWORK = { what: 'sign-in requests', most: 100, perMinutes: 15 };
// Each new e-mail brings new tries, so guessing is also capped by the day. The link still works.
const CODE_GUESSES = {
  what: 'codes tried; use the link in the e-mail',
  most: 25,
  perMinutes: 24 * 60,
};

export async function addAuth(api: Api, services: Services): Promise<void> {
  const { db, now, mailer, installation } = services;
  const admission = openAdmission(services);
  const review = reviewAccountOf(services.env);
  const newExpiry = (): number => now().getTime() + LIFE_MINUTES * 60_000;
  const hashCode = (email: string, code: string): string =>
    createHmac('sha256', installation.signingKey)
      .update(`code:${email}:${code}`)
      .digest('base64url');

  /** Spends the link and its code together. */
  async function redeem(
    request: SQL | undefined,
    timeZone: string,
    failure: string,
  ): Promise<Session> {
    const [spent] = await db
      .delete(signInRequests)
      .where(
        and(
          request,
          gt(signInRequests.expiresAt, now()),
          // One from a clock that was fast would otherwise last that much longer.
          lt(signInRequests.expiresAt, new Date(newExpiry() + CLOCK_SLACK_MS)),
        ),
      )
      .returning();
    if (!spent) throw new Refusal(400, 'sign_in_failed', failure);
    await admission.require(spent.email);
    return signIn(spent.email, timeZone);
  }

  async function signIn(email: string, timeZone: string): Promise<Session> {
    const user = await findOrCreateUser(db, email, timeZone, now());
    // An account that the operator made has had no device to learn its time zone from.
    if (user.timeZone === 'UTC')
      await db.update(users).set({ timeZone }).where(eq(users.id, user.id));
    return openSession(services, user.id);
  }

  api.route(requestSignIn, async ({ body: { email }, request }) => {
    await limitRate(services, PER_NETWORK, request.ip);
    if (email === review?.email) return { sentTo: 'email' as const };
    await limitRate(services, PER_ADDRESS, email);
    const send = async (text: string) => ({
      sentTo: await mailer.sendOrPrint({
        to: email,
        subject: 'Sign in to Home Equipment',
        text,
      }),
    });
    // Only the address's holder is told, so that the answer shows nobody who has an account.
    if (!(await admission.admits(email))) return send(NOT_ADMITTED);
    const token = newSecret();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    // Only the newest code counts, so that one guess cannot try several.
    await db
      .update(signInRequests)
      .set({ triesLeft: 0 })
      .where(eq(signInRequests.email, email));
    await db.insert(signInRequests).values({
      tokenHash: hashOf(token),
      email,
      codeHash: hashCode(email, code),
      triesLeft: CODE_TRIES,
      expiresAt: new Date(newExpiry()),
    });
    const text = [
      `Open this link to sign in:\n${services.publicUrl()}${SIGN_IN_PAGE}#token=${token}`,
      `Or enter this code: ${code}`,
      `They work once, for ${LIFE_MINUTES} minutes. If you did not ask to sign in, ignore this e-mail.`,
    ].join('\n\n');
    return send(text);
  });

  api.route(signInWithLink, ({ body }) =>
    redeem(
      eq(signInRequests.tokenHash, hashOf(body.token)),
      body.timeZone,
      'That link has expired or was already used. Ask for a new one.',
    ),
  );

  api.route(
    signInWithCode,
    async ({ body: { email, code, timeZone }, request }) => {
      await limitRate(services, PER_NETWORK, request.ip);
      if (email === review?.email && review.hasCode(code))
        return signIn(email, timeZone);
      await limitRate(services, CODE_GUESSES, email);
      const tried = await db
        .update(signInRequests)
        .set({ triesLeft: sql`${signInRequests.triesLeft} - 1` })
        .where(
          and(eq(signInRequests.email, email), gt(signInRequests.triesLeft, 0)),
        )
        .returning();
      const match = tried.find(one => one.codeHash === hashCode(email, code));
      return redeem(
        eq(signInRequests.tokenHash, match?.tokenHash ?? ''),
        timeZone,
        'That code is wrong or has expired. Check it, or ask for a new one.',
      );
    },
  );

  api.route(signOut, async ({ body, userId, request }) => {
    await db
      .delete(sessions)
      .where(
        body.everywhere
          ? eq(sessions.userId, userId)
          : eq(sessions.tokenHash, hashOf(bearerToken(request))),
      );
    return {};
  });

  await services.jobs.define(
    'forget-expired-sign-ins',
    { schedule: '7 * * * *' },
    async () => {
      await db
        .delete(signInRequests)
        .where(lt(signInRequests.expiresAt, now()));
      await db.delete(sessions).where(lt(sessions.expiresAt, now()));
      await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now()));
    },
  );
}
