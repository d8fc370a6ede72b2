import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  codeVerificationSchema,
  dateSchema,
  moneySchema,
  noteSchema,
  offerInputSchema,
} from '../src';

test('any amount survives the wire exactly', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), (cents) => {
      expect(
        moneySchema.parse(JSON.parse(JSON.stringify(moneySchema.encode(cents))))
      ).toBe(cents);
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test.each([1.005, 0.999, -1, 1e21, '470.73'])(
  '%j is not an amount',
  (value) => {
    expect(moneySchema.safeParse(value).success).toBe(false);
  }
);

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '15/01/2027'])(
  '%s is not a date',
  (value) => {
    expect(dateSchema.safeParse(value).success).toBe(false);
  }
);

test.each([
  ['two\nlines 🙂 𠮷', true],
  ['nul\0', false],
  ['half \ud83d', false],
])('the note %j is accepted: %s', (text, expected) => {
  expect(noteSchema.safeParse(text).success).toBe(expected);
});

test('a sign-in request is read as people type it', () => {
  expect(
    codeVerificationSchema.parse({
      email: ' Borrower@Example.COM ',
      code: '123 456',
    })
  ).toEqual({ email: 'borrower@example.com', code: '123456' });
});

test('an offer defaults to no early fee and 90 free days', () => {
  expect(
    offerInputSchema.parse({
      amount: 5000,
      annualRate: 48,
      tenure: 12,
      tenureUnit: 'month',
      lateFee: 60,
    })
  ).toMatchObject({
    amount: 5_000_00,
    annualRate: 48_00,
    earlyFeePct: 0,
    earlyFeeFreeDays: 90,
  });
});
