import { z } from 'zod';

import { edit } from '../edits';
import { account } from '../entities/account';
import { id } from '../fields';
import { LIMITS } from '../limits';
import { type AnyRecord, RECORD_TYPES } from '../records';
import { refusalBody } from '../refusal';

import type { Endpoint } from './endpoint';

const cursor = z.object({
  /** Renewed when the server is restored from a backup. */
  epoch: z.string().max(100),
  /** How far the device has read each feed: its own account, and each thing shared with it. */
  feeds: z.record(z.string().max(200), z.number().int().min(0)),
});

const change = z.object({
  feed: z.string(),
  type: z.enum(RECORD_TYPES),
  id: z.string(),
  /** The whole record. Null where it was deleted, or may no longer be read. */
  record: z.custom<AnyRecord>(value => typeof value === 'object').nullable(),
});

const refusedEdit = refusalBody.extend({ editId: id, status: z.number() });

export const sync = {
  method: 'POST',
  path: '/api/sync',
  summary: 'Push queued edits, then pull the changes since a cursor',
  body: z.object({
    cursor: cursor.nullable().default(null),
    edits: z
      .array(z.unknown())
      .max(LIMITS.syncEdits, `Send at most ${LIMITS.syncEdits} edits at once`)
      .pipe(z.array(edit))
      .default([]),
  }),
  response: z.object({
    /**
     * The cursor was from another epoch. No edit was applied, and the changes start afresh:
     * pull them all, then send again whatever the server no longer knows.
     */
    restarted: z.boolean(),
    /** Every other edit is applied and durable. */
    refused: z.array(refusedEdit),
    changes: z.array(change),
    /** Names every feed that the user may read. Records from any other feed leave the device. */
    cursor,
    hasMore: z.boolean(),
    account,
  }),
} satisfies Endpoint;

export type Cursor = z.infer<typeof cursor>;
export type Change = z.infer<typeof change>;
export type RefusedEdit = z.infer<typeof refusedEdit>;
