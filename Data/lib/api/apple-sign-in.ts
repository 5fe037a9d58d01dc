import { z } from 'zod';

import { text } from '../fields';

import { session, timeZone } from './auth';
import type { Endpoint } from './endpoint';

export const signInWithAppleToken = {
  method: 'POST',
  path: '/api/auth/apple',
  summary: "Exchange Apple's identity token for a session",
  isPublic: true,
  body: z.object({
    identityToken: text(5000),
    /** The token's `nonce` claim is the SHA-256 of this, in hex. */
    nonce: text(),
    /** Lets the server revoke the sign-in when the account is deleted. */
    authorizationCode: text(1000).nullable().default(null),
    name: text(100).nullable().default(null),
    timeZone: timeZone.default('UTC'),
  }),
  response: session,
} satisfies Endpoint;
