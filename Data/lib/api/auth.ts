import { z } from 'zod';

import { isTimeZone } from '../dates';
import { account } from '../entities/account';
import { emailAddress, id, instant, text } from '../fields';

import { done, type Endpoint } from './endpoint';

export const timeZone = text(64).refine(isTimeZone, 'Unknown time zone');

export const session = z.object({
  token: z.string(),
  expiresAt: instant,
  /** Names this server's data, so that a device keeps each server's records apart. */
  installationId: id,
  account,
});

export type Session = z.infer<typeof session>;

/** The mail links to this page of the web app, with `#token=…`, which a mail scanner's GET cannot spend. */
export const SIGN_IN_PAGE = '/sign-in';

export const requestSignIn = {
  method: 'POST',
  path: '/api/auth/email',
  summary: 'Send a sign-in link and code',
  isPublic: true,
  body: z.object({ email: emailAddress }),
  response: z.object({
    /** `console` where the server has no mail set up, and printed them instead. */
    sentTo: z.enum(['email', 'console']),
  }),
} satisfies Endpoint;

export const signInWithLink = {
  method: 'POST',
  path: '/api/auth/link',
  summary: "Exchange a sign-in link's token for a session",
  isPublic: true,
  body: z.object({ token: text(), timeZone: timeZone.default('UTC') }),
  response: session,
} satisfies Endpoint;

export const signInWithCode = {
  method: 'POST',
  path: '/api/auth/code',
  summary: 'Exchange a sign-in code for a session',
  isPublic: true,
  body: z.object({
    email: emailAddress,
    code: z
      .string()
      .trim()
      // Only the review account's code is longer.
      .regex(/^\d{6,40}$/, 'Enter the six digits'),
    timeZone: timeZone.default('UTC'),
  }),
  response: session,
} satisfies Endpoint;

export const signOut = {
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: "End this session, or all of the account's",
  body: z.object({ everywhere: z.boolean().default(false) }),
  response: done,
} satisfies Endpoint;

export const getAccount = {
  method: 'GET',
  path: '/api/account',
  summary: 'Get the user, with plan, usage and shared properties',
  response: account,
} satisfies Endpoint;

export const updateAccount = {
  method: 'PATCH',
  path: '/api/account',
  summary: "Change the user's name or time zone",
  body: z.object({ name: text(100).optional(), timeZone: timeZone.optional() }),
  response: account,
} satisfies Endpoint;
