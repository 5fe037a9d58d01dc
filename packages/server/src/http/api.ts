import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import { z } from 'zod';

import type {
  Endpoint,
  ParsedRequestOf,
  ResponseOf,
} from '@home-equipment/data/api/endpoint';
import { Refusal, refusalBody } from '@home-equipment/data/refusal';

import { accounts } from './caller';

export type Call<Route extends Endpoint> = ParsedRequestOf<Route> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (Route extends { isPublic: true } ? unknown : { userId: string });

export interface Api {
  route<Route extends Endpoint>(
    endpoint: Route,
    handle: (call: Call<Route>) => Promise<ResponseOf<Route>>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'compress'>,
  ): void;
  /** Every route so far. */
  endpoints: Endpoint[];
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

const FILE_ANSWER = z
  .string()
  .meta({ format: 'binary', description: 'A file' });

/** A route needs a session unless its endpoint says that it is public. */
export function createApi(
  app: FastifyInstance,
  userOfToken: (token: string) => Promise<string | undefined>,
): Api {
  const endpoints: Endpoint[] = [];

  async function requireSession(request: FastifyRequest): Promise<void> {
    const userId = await userOfToken(bearerToken(request));
    if (!userId) throw new Refusal(401, 'signed_out', 'Sign in again.');
    accounts.set(request, userId);
  }

  return {
    endpoints,
    route(endpoint, handle, options) {
      endpoints.push(endpoint);
      const {
        method,
        path,
        summary,
        isPublic,
        params,
        query,
        body,
        takesFiles,
        response,
      } = endpoint;
      app.route({
        ...options,
        method,
        url: path,
        onRequest: isPublic ? [] : [requireSession],
        schema: {
          summary,
          tags: path.split('/').slice(2, 3),
          security: isPublic ? [] : [{ session: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          ...(takesFiles && { consumes: ['multipart/form-data'] }),
          response: { 200: response ?? FILE_ANSWER, default: refusalBody },
        },
        handler: (request, reply) =>
          handle({
            params: request.params,
            query: request.query,
            body: request.body,
            userId: accounts.get(request),
            request,
            reply,
          } as never),
      });
    },
  };
}
