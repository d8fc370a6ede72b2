import * as z from 'zod';
import { ID_TYPES, normalizeIdNumber } from '../profile/identity';
import { parseMobileNumber } from '../profile/phone';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  moneySchema,
  timestampSchema,
} from './primitives';

export const EMPLOYMENT_STATUSES = [
  'employed',
  'self_employed',
  'business_owner',
  'unemployed',
] as const;
export type Employment = (typeof EMPLOYMENT_STATUSES)[number];

export const MAX_NAME_LENGTH = 150;
export const MAX_ADDRESS_LENGTH = 300;

/** Checks shape and normalizes. `validateProfile` holds the rules, as some need the date. */
export const profileInputSchema = z.object({
  fullName: createTextSchema(MAX_NAME_LENGTH).overwrite((name) =>
    name.replace(/\s+/g, ' ')
  ),
  idType: z.enum(ID_TYPES),
  idNumber: createTextSchema(40).overwrite(normalizeIdNumber),
  dob: dateSchema,
  phone: createTextSchema(40).overwrite(
    (phone) => parseMobileNumber(phone) ?? phone
  ),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  employment: z.enum(EMPLOYMENT_STATUSES),
  monthlyIncome: moneySchema,
});
export type ProfileInput = z.output<typeof profileInputSchema>;

const accountShape = {
  uid: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
};

export const completeProfileSchema = profileInputSchema.extend({
  ...accountShape,
  complete: z.literal(true),
});
export type CompleteProfile = z.output<typeof completeProfileSchema>;

const emptyProfileSchema = z.object({
  ...accountShape,
  complete: z.literal(false),
  fullName: z.null(),
  idType: z.null(),
  idNumber: z.null(),
  dob: z.null(),
  phone: z.null(),
  address: z.null(),
  employment: z.null(),
  monthlyIncome: z.null(),
});

/** A profile is saved whole, so it is either complete or empty. */
export const profileSchema = z.discriminatedUnion('complete', [
  completeProfileSchema,
  emptyProfileSchema,
]);
export type Profile = z.output<typeof profileSchema>;

/** What the back office sees of a borrower outside an application. */
export const contactSchema = z.object({
  uid: idSchema,
  email: z.string(),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
});
