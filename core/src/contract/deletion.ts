import * as z from 'zod';
import { idSchema, timestampSchema } from './primitives';

/** How long records are kept after a loan ends, or after an application that led to none. */
export const RETENTION_YEARS = 5;

export const deletionRequestSchema = z.object({
  id: idSchema,
  uid: idSchema,
  status: z.enum(['pending', 'completed']),
  requestedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const deletionStatusSchema = z.object({
  request: deletionRequestSchema.nullable(),
});

export const backOfficeDeletionRequestSchema = deletionRequestSchema.extend({
  email: z.string().nullable(),
});
