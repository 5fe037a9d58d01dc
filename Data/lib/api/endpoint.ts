import { z } from 'zod';

/** One route of the API. The server, its OpenAPI document and the app's client are all made from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Every other route needs a session. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one or more parts named `file`. */
  takesFiles?: true;
  /** Absent where the answer is a file. */
  response?: z.ZodType;
}

type RequestPart<Route> = Extract<keyof Route, 'params' | 'query' | 'body'>;

export type RequestOf<Route extends Endpoint> = {
  [Part in RequestPart<Route>]: z.input<Route[Part]>;
};
export type ParsedRequestOf<Route extends Endpoint> = {
  [Part in RequestPart<Route>]: z.output<Route[Part]>;
};
export type ResponseOf<Route extends Endpoint> = Route extends {
  response: z.ZodType;
}
  ? z.output<Route['response']>
  : unknown;

export const done = z.object({});

export function pathOf(endpoint: Endpoint, params: unknown = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}
