import * as z from 'zod';

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  bad_request: 400,
  code_expired: 400,
  code_invalid: 400,
  unauthorized: 401,
  not_found: 404,
  amount_changed: 409,
  balance_outstanding: 409,
  idempotency_conflict: 409,
  invalid_state: 409,
  limit_reached: 409,
  offer_changed: 409,
  payment_pending: 409,
  profile_incomplete: 409,
  slot_taken: 409,
  too_late: 409,
  too_large: 413,
  invalid_input: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
