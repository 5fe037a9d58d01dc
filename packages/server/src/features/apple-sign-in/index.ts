import { createHash } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { emailAddress } from '@home-equipment/data/fields';
import { Refusal } from '@home-equipment/data/refusal';

import { limitRate } from '../../database/rate-limit';
import { users } from '../../database/tables';
import type { Api } from '../../http/api';
import { findOrCreateUser } from '../../records/users';
import type { Services } from '../../services';
import { readSettings } from '../../settings';
import { openAdmission } from '../auth/admission';
import { openSession } from '../auth/sessions';

import { APPLE_ID_URL, openRevocation } from './revocation';
import { appleIdentities } from './tables';

const TOKEN_LIFE_MINUTES = 10;
const CLOCK_SKEW_MINUTES = 1;
const ONCE = {
  what: 'sign-ins with this Apple token',
  most: 1,
  perMinutes: TOKEN_LIFE_MINUTES + 2 * CLOCK_SKEW_MINUTES,
};

const settings = z.object({
  /** The app's bundle id. Without it, Apple sign-in is off. */
  APPLE_SIGN_IN_AUDIENCE: z.string().optional(),
  APPLE_SIGN_IN_KEYS_URL: z.url().default(`${APPLE_ID_URL}/auth/keys`),
});

// Apple sends the flag as a boolean or as text.
const verifiedEmail = z.object({
  email: emailAddress,
  email_verified: z.literal([true, 'true']),
});

function failure(message: string): Refusal {
  return new Refusal(
    400,
    'sign_in_failed',
    `${message} Use your e-mail address instead.`,
  );
}

export async function addAppleSignIn(
  api: Api,
  services: Services,
): Promise<void> {
  const { db, now } = services;
  const { APPLE_SIGN_IN_AUDIENCE: audience, APPLE_SIGN_IN_KEYS_URL: keysUrl } =
    readSettings(settings, services.env);
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const admission = openAdmission(services);
  const revocation = await openRevocation(services);
  if (revocation) {
    await services.jobs.define(
      'revoke-apple-sign-ins',
      { schedule: '* * * * *' },
      revocation.revokeOrphans,
    );
  }

  async function userOf(
    subject: string,
    claims: unknown,
    timeZone: string,
  ): Promise<string> {
    const [known] = await db
      .select()
      .from(appleIdentities)
      .where(eq(appleIdentities.subject, subject));
    if (known) return known.userId;
    const email = verifiedEmail.safeParse(claims).data?.email;
    if (!email) throw failure('Apple gave no verified address.');
    await admission.require(email);
    const { id: userId } = await findOrCreateUser(db, email, timeZone, now());
    await db
      .insert(appleIdentities)
      .values({ subject, userId })
      .onConflictDoNothing();
    return userId;
  }

  api.route(signInWithAppleToken, async ({ body }) => {
    if (!audience) throw failure('This server has no Apple sign-in set up.');
    const verified = await jwtVerify(body.identityToken, keys, {
      issuer: APPLE_ID_URL,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      maxTokenAge: TOKEN_LIFE_MINUTES * 60,
      clockTolerance: CLOCK_SKEW_MINUTES * 60,
      currentDate: now(),
    }).catch(() => undefined);
    const claims = verified?.payload;
    const nonce = createHash('sha256').update(body.nonce).digest('hex');
    if (!claims?.sub || claims.nonce !== nonce)
      throw failure('The sign-in could not be confirmed with Apple.');
    await limitRate(services, ONCE, nonce);
    const userId = await userOf(claims.sub, claims, body.timeZone);
    if (body.name)
      await db
        .update(users)
        .set({ name: body.name })
        .where(and(eq(users.id, userId), eq(users.name, '')));
    if (body.authorizationCode)
      await revocation?.keepToken(userId, claims.sub, body.authorizationCode);
    return openSession(services, userId);
  });
}
