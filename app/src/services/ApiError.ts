import type { ErrorCode, FieldErrors } from '@lunas/core';

/** The contract's codes, and the two ways in which no reply arrives. */
export type ApiErrorCode = ErrorCode | 'no_connection' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields: FieldErrors = {}
  ) {
    super(`API request failed with code=${code}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when no definitive response arrived, so a write may or may not have happened. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isServerUnreachable(error) || hasErrorCode(error, 'internal_error');
}

export function isServerUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'no_connection', 'timeout', 'unavailable');
}
