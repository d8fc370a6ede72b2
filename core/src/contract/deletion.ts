import * as z from 'zod';
import { idSchema, timestampSchema } from './primitives';

/** The statutory retention period of loan and application records. */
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
