import * as z from 'zod';
import { DOCUMENT_KINDS } from '../applications/documents';
import { APPLICATION_STATUSES } from '../applications/status';
import { LOAN_TYPES } from '../terms/types';
import {
  dateSchema,
  idSchema,
  moneySchema,
  noteSchema,
  pageQuerySchema,
  rateSchema,
  timestampSchema,
} from './primitives';
import { completeProfileSchema } from './profile';
import { loanAmountSchema, pricingShape, tenureShape } from './termsRules';
import { PAYMENT_METHODS } from './transactions';

export const documentSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  storagePath: z.string().describe('The back-office path that serves it'),
  sizeBytes: z.int(),
  uploadedAt: timestampSchema,
});
export type ApplicationDocument = z.output<typeof documentSchema>;

/** The text parts of the multipart upload; the image is the part `file`. */
export const documentUploadSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  id: idSchema
    .optional()
    .describe(
      "Becomes the document's id, so that a client can tell what has arrived"
    ),
});

export const offerInputSchema = z.object({
  amount: loanAmountSchema,
  ...tenureShape,
  ...pricingShape,
  note: noteSchema.optional(),
});

const offerSchema = offerInputSchema.omit({ note: true }).extend({
  id: idSchema,
  agreedRate: rateSchema.describe('annualRate is this rate, capped at 36%'),
});
export type Offer = z.output<typeof offerSchema>;

export const applicationInputSchema = z.object({
  id: idSchema
    .optional()
    .describe('Chosen by the client. Sending it again updates the draft'),
  loanType: z.enum(LOAN_TYPES),
  amount: loanAmountSchema,
  ...tenureShape,
  purpose: noteSchema.min(1),
});
export type ApplicationInput = z.output<typeof applicationInputSchema>;

export const applicationSchema = z.object({
  id: idSchema,
  uid: idSchema,
  loanType: z.enum(LOAN_TYPES),
  amount: moneySchema,
  ...tenureShape,
  purpose: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  offer: offerSchema.nullable(),
  documents: z.array(documentSchema),
  history: z
    .array(
      z.object({
        status: z.enum(APPLICATION_STATUSES),
        at: timestampSchema,
        note: z.string(),
      })
    )
    .describe('Oldest first, from submission on'),
  submittedAt: timestampSchema.nullable(),
  loanId: idSchema.nullable(),
});
export type Application = z.output<typeof applicationSchema>;

export const backOfficeApplicationSchema = applicationSchema.extend({
  profile: completeProfileSchema.describe('As it was at submission'),
});

export const applicationQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).optional(),
});

export const documentParamsSchema = z.object({
  id: idSchema,
  documentId: idSchema,
});
export const acceptanceSchema = z.object({ offerId: idSchema.optional() });
export const noteBodySchema = z.object({ note: noteSchema.optional() });
export const disbursementSchema = z.object({
  startDate: dateSchema.optional(),
  method: z.enum(PAYMENT_METHODS),
});
