import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { readRecallFeed, type RecallBatch, RecallFeedError } from './notice';

export const CPSC_FEED_URL =
  'https://www.saferproducts.gov/RestWebServices/Recall';

/** CPSC's first year: where a full copy starts. */
export const FIRST_RECALL_DATE = '1973-01-01';

export interface RecallQuery {
  feedUrl: string;
  /** First and last day, both included, as YYYY-MM-DD. */
  from: string;
  to: string;
  /** `published` also finds old recalls that were revised, so it suits a daily check. */
  by: 'recalled' | 'published';
  timeoutMs?: number;
  retryDelayMs?: number;
  signal?: AbortSignal;
}

export interface RecallWindow extends RecallBatch {
  from: string;
  to: string;
}

const DAY_MS = 86_400_000;
// The service fails most on wide ranges, so each failure in a row asks for less.
const WINDOW_DAYS = [366, 92, 31, 7];
const DATE_FIELDS = { recalled: 'RecallDate', published: 'LastPublishDate' };

const toDay = (date: string): number =>
  Date.parse(z.iso.date().parse(date)) / DAY_MS;
const toDate = (day: number): string =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

async function request(
  { feedUrl, by, timeoutMs = 60_000, signal }: RecallQuery,
  from: string,
  to: string,
): Promise<RecallBatch> {
  const url = new URL(feedUrl);
  url.searchParams.set('format', 'json');
  url.searchParams.set(`${DATE_FIELDS[by]}Start`, from);
  url.searchParams.set(`${DATE_FIELDS[by]}End`, to);
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    });
    const body = await response.text();
    if (!response.ok) {
      throw new RecallFeedError(
        `The recall service answered HTTP ${response.status}.`,
      );
    }
    return readRecallFeed(JSON.parse(body));
  } catch (cause) {
    if (cause instanceof RecallFeedError) throw cause;
    const problem = timeout.aborted
      ? 'did not answer in time'
      : cause instanceof SyntaxError
        ? 'did not answer with JSON'
        : 'could not be reached';
    throw new RecallFeedError(`The recall service ${problem}.`, { cause });
  }
}

/**
 * Yields the recalls window by window, oldest first, so that a caller can store each and resume
 * after the last. A recall can come twice: store by number. Throws RecallFeedError when even the
 * narrowest window fails.
 */
export async function* fetchRecallWindows(
  query: RecallQuery,
): AsyncGenerator<RecallWindow> {
  const lastDay = toDay(query.to);
  let day = toDay(query.from);
  let narrowing = 0;
  while (day <= lastDay) {
    const endDay = Math.min(day + (WINDOW_DAYS[narrowing] ?? 1) - 1, lastDay);
    const [from, to] = [toDate(day), toDate(endDay)];
    let batch: RecallBatch;
    try {
      batch = await request(query, from, to);
    } catch (error) {
      query.signal?.throwIfAborted();
      narrowing += 1;
      if (narrowing === WINDOW_DAYS.length) throw error;
      await sleep((query.retryDelayMs ?? 2000) * narrowing, undefined, {
        signal: query.signal,
      });
      continue;
    }
    yield { ...batch, from, to };
    day = endDay + 1;
    narrowing = Math.max(0, narrowing - 1);
  }
}
