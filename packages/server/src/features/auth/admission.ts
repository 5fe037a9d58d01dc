// Who may make an account. One that exists, such as one that the operator made, can always sign in.
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { Refusal } from '@home-equipment/data/refusal';

import { users } from '../../database/tables';
import type { Services } from '../../services';
import { readSettings } from '../../settings';
import { invitations } from '../sharing/tables';

const settings = z.object({
  SIGN_UP: z
    .string()
    .default('open')
    .transform(list =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      list =>
        list.every(one => /^(open|invited|closed|[^@]*@[^@]+)$/.test(one)),
      'Use open, closed, invited, an address or an @domain',
    ),
});

export const NOT_ADMITTED =
  'This server makes accounts only for invited or listed addresses. Ask its operator for access.';

export interface Admission {
  admits(email: string): Promise<boolean>;
  /** Call it only once the address is proven, or the refusal tells a stranger who has an account. */
  require(email: string): Promise<void>;
}

export function openAdmission({ db, env, now }: Services): Admission {
  const allowed = new Set(readSettings(settings, env).SIGN_UP);

  async function admits(email: string): Promise<boolean> {
    const domain = email.slice(email.lastIndexOf('@'));
    if (['open', email, domain].some(one => allowed.has(one))) return true;
    if (await db.$count(users, eq(users.email, email))) return true;
    const isInvited = and(
      eq(invitations.email, email),
      gt(invitations.expiresAt, now()),
    );
    return (
      allowed.has('invited') && (await db.$count(invitations, isInvited)) > 0
    );
  }

  return {
    admits,
    async require(email) {
      if (!(await admits(email)))
        throw new Refusal(403, 'sign_up_closed', NOT_ADMITTED);
    },
  };
}
