// Apple requires an app to revoke a user's sign-in when it deletes their account.
import { readFile } from 'node:fs/promises';

import { and, eq, isNull } from 'drizzle-orm';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { logFault } from '../../log';
import type { Services } from '../../services';
import { readSettings, webAddress } from '../../settings';

import { appleTokens } from './tables';

export const APPLE_ID_URL = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;

const settings = z.object({
  APPLE_SIGN_IN_AUDIENCE: z.string(),
  APPLE_SIGN_IN_KEY_FILE: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_URL: webAddress.default(APPLE_ID_URL),
});
const tokenAnswer = z.object({ refresh_token: z.string() });

type AskApple = (
  path: string,
  fields: Record<string, string>,
) => Promise<Response>;

export interface Revocation {
  /** Never throws: a failure costs no sign-in, and the next one tries again. */
  keepToken(userId: string, subject: string, code: string): Promise<void>;
  /** Tells Apple of each deleted account. What fails stays for the next run. */
  revokeOrphans(): Promise<void>;
}

async function connect({ env }: Services): Promise<AskApple> {
  const given = readSettings(settings, env);
  const pem = await readFile(given.APPLE_SIGN_IN_KEY_FILE, 'utf8');
  const key = await importPKCS8(pem, 'ES256');
  return async (path, fields) => {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: given.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(given.APPLE_SIGN_IN_TEAM_ID)
      .setSubject(given.APPLE_SIGN_IN_AUDIENCE)
      .setAudience(APPLE_ID_URL)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
    const response = await fetch(new URL(path, given.APPLE_SIGN_IN_URL), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: given.APPLE_SIGN_IN_AUDIENCE,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new Error(
      `${response.status} ${(await response.text()).slice(0, 200)}`,
    );
  };
}

/** Null unless the server has Apple's key. */
export async function openRevocation(
  services: Services,
): Promise<Revocation | null> {
  if (!services.env.APPLE_SIGN_IN_KEY_FILE) return null;
  const { db } = services;
  const askApple = await connect(services);
  const isOrphan = isNull(appleTokens.userId);

  return {
    async keepToken(userId, subject, code) {
      const answer = await askApple('/auth/token', {
        grant_type: 'authorization_code',
        code,
      })
        .then(async response => tokenAnswer.parse(await response.json()))
        .catch((error: Error) =>
          logFault('Apple gave no token to revoke with', error),
        );
      if (!answer) return;
      const token = { userId, refreshToken: answer.refresh_token };
      await db
        .insert(appleTokens)
        .values({ subject, ...token })
        .onConflictDoUpdate({ target: appleTokens.subject, set: token });
    },
    async revokeOrphans() {
      for (const row of await db.select().from(appleTokens).where(isOrphan)) {
        await askApple('/auth/revoke', {
          token: row.refreshToken,
          token_type_hint: 'refresh_token',
        }).then(
          () =>
            db
              .delete(appleTokens)
              .where(and(isOrphan, eq(appleTokens.subject, row.subject))),
          (error: Error) => logFault('An Apple sign-in was not revoked', error),
        );
      }
    },
  };
}
