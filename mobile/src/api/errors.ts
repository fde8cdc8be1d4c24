import type { ErrorCode, ErrorResponse } from './schema';

/** The server was not reached, or something other than the server answered. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, { code, detail }: ErrorResponse) {
    super(`HTTP ${status} ${code}: ${detail}`);
    this.status = status;
    this.code = code;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the server refused the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function isSignInRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_credentials';
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** A body without `code` comes from a proxy or a captive portal, unless it is the body limit's. */
export function buildResponseError(status: number, body: unknown): ApiError | NetworkError {
  if (isErrorResponse(body)) return new ApiError(status, body);
  if (status === 413) {
    return new ApiError(status, { code: 'content_too_large', detail: 'request body is too large' });
  }
  return new NetworkError(`HTTP ${status} response has no error code`);
}
