import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { User } from '@home-equipment/data/entities/account';
import { Refusal } from '@home-equipment/data/refusal';
import { PLAN_NAMES } from '@home-equipment/data/rules/plans';

import type { Database } from '../../database/open';
import { type Environment, readSettings } from '../../settings';

import { storedFiles } from './tables';

const GIGABYTE = 2 ** 30;
const gigabytes = z.coerce.number().positive();

const settings = z.object({
  STORAGE_GB_FREE: gigabytes.default(2),
  STORAGE_GB_PRO: gigabytes.default(10),
  STORAGE_GB_FLEET: gigabytes.default(200),
});

/** Refuses where `bytes` more would take the owner's files past their plan's storage. */
export type RequireStorage = (
  db: Database,
  owner: User,
  bytes: number,
) => Promise<void>;

export function storageAllowance(env: Environment): RequireStorage {
  const given = readSettings(settings, env);
  const limits = {
    free: given.STORAGE_GB_FREE,
    pro: given.STORAGE_GB_PRO,
    fleet: given.STORAGE_GB_FLEET,
  };
  return async (db, { id, plan }, bytes) => {
    const [stored] = await db
      .select({
        bytes: sql`coalesce(sum(${storedFiles.size}), 0)`.mapWith(Number),
      })
      .from(storedFiles)
      .where(eq(storedFiles.ownerId, id));
    if ((stored?.bytes ?? 0) + bytes <= limits[plan] * GIGABYTE) return;
    throw new Refusal(
      403,
      'storage_full',
      `This file does not fit in the ${limits[plan]} GB of the ${PLAN_NAMES[plan]} plan. Delete some files, or change the plan.`,
    );
  };
}
