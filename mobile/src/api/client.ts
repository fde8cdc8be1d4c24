import createClient, { type Client } from 'openapi-fetch';

import type { DeviceServices } from '@/device/device-services';

import { ApiError, buildResponseError, NetworkError } from './errors';
import type { ErrorCode, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 20_000;
const RENEWED_TOKEN_HEADER = 'X-Renewed-Token';

export interface Authorization {
  token: string;
  onTokenRenewed: (token: string) => void;
  onUnauthorized: (code: ErrorCode) => void;
}

export interface RequestScope {
  client: ApiClient;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Restarts the timeout. A long transfer calls it on progress. */
  extendTimeout: () => void;
}

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type ApiClient = Client<paths>;

export interface ClientResult<Data> {
  response: Response;
  data?: Data;
  error?: unknown;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('signal is aborted'))),
  );
}

export class Api {
  private readonly services: Pick<DeviceServices, 'apiUrl' | 'fetch'>;
  private readonly authorization: Authorization | undefined;
  private readonly activeRequests = new Set<AbortController>();
  private token: string | undefined;

  constructor(services: Pick<DeviceServices, 'apiUrl' | 'fetch'>, authorization?: Authorization) {
    this.services = services;
    this.authorization = authorization;
    this.token = authorization?.token;
  }

  /** Returns the response body. Throws ApiError or NetworkError. */
  sendRequest<Data>(
    request: (client: ApiClient) => Promise<ClientResult<Data>>,
    options?: RequestOptions,
  ): Promise<Data> {
    return this.runRequest(async ({ client, signal }) => {
      const result = await request(client);
      const renewedToken = result.response.headers.get(RENEWED_TOKEN_HEADER);
      if (renewedToken !== null && !signal.aborted) {
        this.token = renewedToken;
        this.authorization?.onTokenRenewed(renewedToken);
      }
      return unwrapResult(result);
    }, options);
  }

  /** Runs `task` with the bearer token and a timeout. Throws ApiError or NetworkError. */
  async runRequest<Result>(
    task: (scope: RequestScope) => Promise<Result>,
    { timeoutMs = REQUEST_TIMEOUT_MS, signal: callerSignal }: RequestOptions = {},
  ): Promise<Result> {
    const controller = new AbortController();
    const { signal } = controller;
    const abortRequest = (): void => controller.abort();
    let timeout = setTimeout(abortRequest, timeoutMs);
    const extendTimeout = (): void => {
      clearTimeout(timeout);
      timeout = setTimeout(abortRequest, timeoutMs);
    };
    const headers: Record<string, string> = this.token
      ? { Authorization: `Bearer ${this.token}` }
      : {};
    const client = createClient<paths>({
      baseUrl: this.services.apiUrl,
      fetch: this.services.fetch,
      headers,
      signal,
    });

    this.activeRequests.add(controller);
    callerSignal?.addEventListener('abort', abortRequest);
    try {
      // The race ends a task that ignores `signal`, which would otherwise block its queue forever.
      return await Promise.race([
        rejectOnAbort(signal),
        task({ client, headers, signal, extendTimeout }),
      ]);
    } catch (error) {
      if (!(error instanceof ApiError) || signal.aborted) {
        throw new NetworkError('request failed or was aborted', { cause: error });
      }
      if (error.status === 401) this.authorization?.onUnauthorized(error.code);
      throw error;
    } finally {
      clearTimeout(timeout);
      this.activeRequests.delete(controller);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  abortRequests(): void {
    this.activeRequests.forEach((controller) => controller.abort());
  }
}

export function unwrapResult<Data>(result: ClientResult<Data>): Data {
  const { status, headers } = result.response;
  if (!result.response.ok) throw buildResponseError(status, result.error);
  const contentType = headers.get('Content-Type') ?? 'text/html';
  if (status !== 204 && contentType.startsWith('text/html')) {
    throw new NetworkError(`HTTP ${status} response is a web page, such as a captive portal's`);
  }
  // openapi-fetch sets `data` for every successful response that has a body.
  return result.data as Data;
}
