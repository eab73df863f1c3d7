import type { AxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

/** Statuses that a proxy returns when it cannot reach the server. */
const UNREACHABLE_STATUSES = [502, 504];

/** The error that every failed API request rejects with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** The server's error code, or `offline`, `timeout` or `unknown`. */
    readonly code: string,
    /** The HTTP status; null when the server did not respond. */
    readonly status: number | null,
    readonly details: Record<string, unknown> = {},
  ) {
    // The server's message is left out: it can quote user data, and this one reaches crash reports.
    super(`API request failed with code ${code} and status ${status}`);
  }
}

export function createOfflineError(): ApiError {
  return new ApiError('offline', null);
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (code === 'ETIMEDOUT') return new ApiError('timeout', null);
  if (!response || UNREACHABLE_STATUSES.includes(response.status)) return createOfflineError();
  const body = errorBodySchema.safeParse(response.data).data;
  return new ApiError(body?.code ?? 'unknown', response.status, body?.details ?? {});
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** True for a 4xx response: the server processed the request and changed nothing. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
