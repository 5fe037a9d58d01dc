import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '@home-equipment/data/refusal';
import type { Caller } from '@home-equipment/label-reader';

/** The account that each request has proved to be from. */
export const accounts = new WeakMap<FastifyRequest, string>();

/** For long work: whose turn it takes, and a signal that aborts if the client leaves before its answer is complete. */
export function callerOf({ raw, request }: FastifyReply): Required<Caller> {
  const leaving = new AbortController();
  function leave(): void {
    if (raw.writableFinished) return;
    leaving.abort(new Refusal(499, 'client_left', 'The client has left.'));
  }
  if (raw.destroyed) leave();
  raw.once('close', leave);
  return { account: accounts.get(request) ?? '', signal: leaving.signal };
}

/** What the log may say of a request. Its address can hold a signature or a search, so only its route is given. */
export function logContextOf(request: FastifyRequest): object {
  return {
    route: `${request.method} ${request.routeOptions?.url ?? '(none)'}`,
    account: accounts.get(request),
  };
}
