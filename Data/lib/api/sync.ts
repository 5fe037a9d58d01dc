import { z } from 'zod';

import { edit } from '../edits';
import { account } from '../entities/account';
import { id } from '../fields';
import { LIMITS } from '../limits';
import type { AnyRecord, RecordType } from '../records';
import { refusalBody } from '../refusal';

import type { Endpoint } from './endpoint';

/**
 * Raised only where two releases would misread each other; a new field or entity needs no raise.
 * Each side names the oldest number that it can work with.
 */
export const PROTOCOL = {
  current: 2,
  oldestApp: 1,
  /** A server of protocol 1 drops unknown fields without a word. */
  oldestServer: 2,
};

const protocol = z.number().int().default(1);

/** It may be one that only the other side's release knows. */
const recordType = z.string().max(60) as z.ZodType<RecordType, RecordType>;

const numbersByName = z.record(z.string().max(200), z.number().int().min(0));

const cursor = z.object({
  /** Renewed when the server is restored from a backup. */
  epoch: z.string().max(100),
  /** How far the device has read each feed: its own account, and each thing shared with it. */
  feeds: numbersByName,
  /** By owner. With these, a server that was put back from a copy knows a device that is ahead of it. */
  eras: numbersByName.optional(),
  /** By feed, during its first pull: where that began. Earlier deletions are left out, as the device never had them. */
  began: numbersByName.optional(),
});

const change = z.object({
  feed: z.string(),
  type: recordType,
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
    protocol,
    cursor: cursor.nullable().default(null),
    edits: z
      .array(z.unknown())
      .max(LIMITS.syncEdits, `Send at most ${LIMITS.syncEdits} edits at once`)
      .pipe(z.array(edit.extend({ type: recordType })))
      .default([]),
  }),
  response: z.object({
    protocol,
    /**
     * The cursor was from another epoch, or ahead of the server. No edit was applied, and the changes start afresh:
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
