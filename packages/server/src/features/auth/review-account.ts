// The one sign-in that can be used again and again, for a store's reviewers, who cannot read its mail.
import { z } from 'zod';

import { emailAddress } from '@home-equipment/data/fields';

import { hashOf } from '../../secrets';
import { type Environment, readSettings } from '../../settings';

const settings = z
  .object({
    REVIEW_EMAIL: emailAddress.optional(),
    // It never expires and a stranger must not lock it, so only its length stops guessing.
    REVIEW_CODE: z
      .string()
      .regex(/^\d{16,40}$/, 'Give 16 to 40 random digits')
      .optional(),
  })
  .refine(given => !given.REVIEW_EMAIL === !given.REVIEW_CODE, {
    path: ['REVIEW_CODE'],
    message: 'Set it together with REVIEW_EMAIL',
  });

export interface ReviewAccount {
  email: string;
  hasCode(code: string): boolean;
}

export function reviewAccountOf(env: Environment): ReviewAccount | null {
  const { REVIEW_EMAIL: email, REVIEW_CODE: code } = readSettings(
    settings,
    env,
  );
  if (!email || !code) return null;
  return { email, hasCode: given => hashOf(given) === hashOf(code) };
}
