import { type Schemas } from './types';
import { CodedError } from '../utils/CodedError';

export class ApiError extends CodedError {
  /** The HTTP status, or null when no response of the server arrived. */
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

export function createResponseError(status: number, body: unknown, retryAfter?: string | null): ApiError {
  const retryAfterSeconds = parseRetryAfter(retryAfter);
  if (isErrorResponse(body)) return new ApiError(status, body, retryAfterSeconds);
  // A proxy or a captive portal answered. Apart from a size limit, its status says nothing about the request.
  const detail = `Status ${status} has no ErrorResponse body`;
  if (status === 413) return new ApiError(status, { code: 'file_too_large', detail });
  if (status >= 500) return new ApiError(status, { code: 'service_unavailable', detail }, retryAfterSeconds);
  return new ApiError(null, { code: 'network_unreachable', detail }, retryAfterSeconds);
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}

export function hasStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Retry-After holds either a number of seconds or an HTTP date. */
function parseRetryAfter(value?: string | null): number | null {
  if (!value) return null;
  const seconds = /^\d+$/.test(value) ? Number(value) : Math.ceil((Date.parse(value) - Date.now()) / 1000);
  return seconds > 0 ? seconds : null;
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}
