import * as z from 'zod';
import type { BasisPoints, Cents } from '../units/money';

const MAX_DOLLARS = 100_000_000;
const MAX_PERCENT = 10_000;
export const MAX_PAGE_SIZE = 100;
export const MAX_NOTE_LENGTH = 500;

/** On the wire, a number with at most two decimals; in code, whole hundredths. */
function createHundredthsCodec<Unit extends number>(
  wireSchema: z.ZodNumber
): z.ZodType<Unit, number> {
  return z.codec(
    wireSchema.refine(
      (value) => Math.round(value * 100) / 100 === value,
      'Must have at most two decimals'
    ),
    z.custom<Unit>(),
    {
      decode: (value) => Math.round(value * 100) as Unit,
      encode: (hundredths) => hundredths / 100,
    }
  );
}

const dollars = z.number().max(MAX_DOLLARS);

export const signedMoneySchema = createHundredthsCodec<Cents>(z.number());
export const moneySchema = createHundredthsCodec<Cents>(dollars.nonnegative());
export const positiveMoneySchema = createHundredthsCodec<Cents>(
  dollars.positive()
);
export const rateSchema = createHundredthsCodec<BasisPoints>(
  z.number().min(0).max(MAX_PERCENT)
);
export const feeRateSchema = createHundredthsCodec<BasisPoints>(
  z.number().min(0).max(100)
);

function hasSupportedYear(value: string): boolean {
  return value >= '1900' && value < '2200';
}

const YEAR_MESSAGE = 'Year must be from 1900 to 2199';

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE);
export const idSchema = z.guid().toLowerCase();
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

// Control characters other than tab and line breaks, and unpaired surrogates.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'Must not contain control characters'
    );
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const reasonBodySchema = z.object({ reason: noteSchema.min(1) });
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

export const pageQuerySchema = z.object({
  cursor: createTextSchema(200).optional(),
  limit: z.coerce
    .number<string | number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
