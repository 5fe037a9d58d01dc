import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import {
  type Endpoint,
  pathOf,
  type RequestOf,
  type ResponseOf,
} from '@home-equipment/data/api/endpoint';
import { Refusal, refusalBody } from '@home-equipment/data/refusal';

/** The server gave no answer, so the same call may work later. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';

  constructor() {
    super('The server cannot be reached. Check your connection and try again.');
  }
}

export interface CallOptions {
  /** The parts of an endpoint that takes files. */
  form?: FormData;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export type CallApi = <Route extends Endpoint>(
  endpoint: Route,
  request: RequestOf<Route>,
  options?: CallOptions,
) => Promise<ResponseOf<Route>>;

export interface Api {
  serverUrl: string;
  headers: Record<string, string>;
  call: CallApi;
  urlOf<Route extends Endpoint>(
    endpoint: Route,
    request: RequestOf<Route>,
  ): string;
}

export interface ApiSettings {
  serverUrl: string;
  token?: string;
  onSessionEnded?: () => void;
  /** `route` is the path's pattern, with no ids in it. */
  onFailure?: (route: string, failure: unknown) => unknown;
}

type AnyRequest = { params?: unknown; query?: unknown; body?: unknown };

const CALL_TIMEOUT_MS = 90_000;
const UPLOAD_TIMEOUT_MS = 20 * 60_000;

function failureOf(error: unknown): unknown {
  if (!isAxiosError(error) || axios.isCancel(error)) return error;
  const { response } = error as { response?: AxiosResponse };
  if (!response) return new OfflineError();
  const body = refusalBody.safeParse(response.data).data;
  // A proxy's own answer when the server behind it is down.
  if (!body && response.status >= 502) return new OfflineError();
  return new Refusal(
    response.status,
    body?.reason ?? 'unexpected_answer',
    body?.message ?? `The server answered with error ${response.status}.`,
    Number(response.headers['retry-after']) || undefined,
  );
}

export function createApi({
  serverUrl,
  token,
  onSessionEnded,
  onFailure,
}: ApiSettings): Api {
  const headers: Api['headers'] = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const urlOf = (endpoint: Endpoint, request: AnyRequest): string =>
    axios.getUri({
      url: serverUrl + pathOf(endpoint, request.params),
      params: request.query,
    });

  async function call(
    endpoint: Endpoint,
    request: AnyRequest,
    { form, onProgress, signal }: CallOptions = {},
  ): Promise<unknown> {
    const config: AxiosRequestConfig = {
      method: endpoint.method,
      url: urlOf(endpoint, request),
      headers: {
        ...(endpoint.isPublic ? {} : headers),
        // Without a body, axios would still call a POST a URL-encoded form.
        'Content-Type': form
          ? 'multipart/form-data'
          : request.body !== undefined && 'application/json',
      },
      data: form ?? request.body,
      timeout: form ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS,
      onUploadProgress:
        onProgress && (({ progress }) => onProgress(progress ?? 0)),
      signal,
    };
    const { data } = await axios.request(config).catch((error: unknown) => {
      const failure = failureOf(error);
      if (!axios.isCancel(error))
        onFailure?.(`${endpoint.method} ${endpoint.path}`, failure);
      const isSignedOut = failure instanceof Refusal && failure.status === 401;
      if (isSignedOut && !endpoint.isPublic) onSessionEnded?.();
      throw failure;
    });
    const parsed = endpoint.response?.safeParse(data);
    if (parsed?.error) {
      throw new Refusal(
        502,
        'unexpected_answer',
        'The answer was not what this app expects. Check the server address, and that the app is up to date.',
      );
    }
    return parsed ? parsed.data : data;
  }

  return { serverUrl, headers, call: call as CallApi, urlOf };
}
