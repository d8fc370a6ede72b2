import type { ErrorCode, FieldErrors } from '@lunas/core';

interface ApiErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** An error that is sent to the caller. Any other is a 500. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  const reasons = Object.entries(fields).map(
    ([name, reason]) => `${name}: ${reason}`
  );
  return new ApiError('invalid_input', reasons.join('; '), { fields });
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError(
    'rate_limited',
    `Too many requests; retry after ${retryAfterSeconds} seconds`,
    { retryAfterSeconds }
  );
}

/** Throws a 422 if `fields` has any entry. */
export function assertNoFieldErrors(fields: FieldErrors | undefined): void {
  if (fields && Object.keys(fields).length > 0) {
    throw createValidationError(fields);
  }
}

/** Throws a 404 if `value` is missing. */
export function assertFound<Value>(
  value: Value | undefined,
  resourceName: string
): asserts value is Value {
  if (value === undefined) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
}
