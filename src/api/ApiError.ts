import { type Schemas } from './types';
import { CodedError } from '../utils/CodedError';

export class ApiError extends CodedError {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    status: number | null,
    body: Schemas['ErrorResponse'],
    retryAfterSeconds: number | null = null,
  ) {
    super(body.code, body.detail);
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(null, { code: 'network_unreachable', detail: `Request failed: ${String(cause)}` });
}

/** `body` is not an ErrorResponse when a proxy answered in place of the server. */
export function createResponseError(status: number, body: unknown, retryAfter?: string | null): ApiError {
  const errorResponse = isErrorResponse(body)
    ? body
    : { code: status >= 500 ? 'service_unavailable' : 'unknown', detail: `HTTP status ${status}` };
  return new ApiError(status, errorResponse, Number(retryAfter) || null);
}

export function hasStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}
