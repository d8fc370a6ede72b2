import { describe, expect, test } from 'vitest';
import {
  EMPTY_HISTORY,
  buildPayNowPayload,
  computePaymentOutcome,
  getPayByDate,
  isConfirmationDelayed,
  previewPayment,
  validateCustomAmount,
} from '../src';
import { STANDARD_TERMS, THREE_ON_TIME, computeState } from './fixtures';

const history = { ...EMPTY_HISTORY, payments: THREE_ON_TIME };

test('a preview gives the split, the savings and the next due date', () => {
  expect(
    previewPayment(
      STANDARD_TERMS,
      history,
      computeState('2027-04-29', history),
      {
        option: 'custom',
        amount: 2_000_00,
      }
    )
  ).toMatchObject({
    payment: { breakdown: { principal: 1_919_39, interest: 80_61, fees: 0 } },
    monthsSaved: 3,
    interestSaved: 319_31,
    stateAfter: { nextInstalment: { dueDate: '2027-06-15' } },
  });
});

test('a preview takes the early fee off the saving', () => {
  const state = computeState('2027-04-29', history);
  expect(
    previewPayment(STANDARD_TERMS, history, state, {
      option: 'full_settlement',
      amount: state.quote.total,
    })
  ).toMatchObject({ earlyFee: 177_53, netSaving: state.settlementSaving });
});

test('a payment on a closed loan saves nothing', () => {
  const closedHistory = { ...history, closedOn: '2027-04-20' };
  const state = computeState('2027-04-29', closedHistory);
  expect(
    previewPayment(STANDARD_TERMS, closedHistory, state, {
      option: 'custom',
      amount: 2_000_00,
    })
  ).toMatchObject({ monthsSaved: 0, netSaving: 0 });
});

test('a receipt shows the loan as it stood straight after its payment', () => {
  expect(
    computePaymentOutcome(STANDARD_TERMS, history, THREE_ON_TIME[0].id)
      .stateAfter
  ).toMatchObject({
    asOf: '2027-02-15',
    quote: { outstandingPrincipal: 9_629_27 },
    nextInstalment: { dueDate: '2027-03-15' },
  });
});

test.each([
  [99, 'payment_below_minimum'],
  [1_00, undefined],
  [10_045_16, undefined],
  [10_045_17, 'payment_above_quote'],
])('a custom amount of %i cents gives %s', (amount, expected) => {
  expect(validateCustomAmount(computeState('2027-01-29'), amount)).toBe(
    expected
  );
});

test.each([
  ['2027-02-14', '2027-02-15'],
  ['2027-02-15', '2027-02-15'],
  ['2027-02-16', '2027-02-17'],
])('a transfer started on %s must be sent by %s', (date, expected) => {
  expect(getPayByDate(computeState(date))).toBe(expected);
});

test.each([
  ['2027-02-15T10:09:59Z', false],
  ['2027-02-15T10:10:00Z', true],
])('a payment from 10:00 is delayed at %s: %s', (now, expected) => {
  expect(isConfirmationDelayed('2027-02-15T10:00:00Z', new Date(now))).toBe(
    expected
  );
});

describe('PayNow', () => {
  const request = {
    uen: '12345678',
    payeeName: 'testcompany',
    amount: 99,
    lastValidDate: '2026-03-04',
    reference: 'testordernumber12345678',
  };

  test('matches the example published in VirgilZhao/paynow', () => {
    expect(buildPayNowPayload(request)).toBe(
      '00020101021226470009SG.PAYNOW010120208123456780301004082026030452040000530370254040.995802SG5911testcompany6009Singapore62270123testordernumber1234567863040047'
    );
  });

  test('reduces the name to 25 ASCII characters', () => {
    expect(
      buildPayNowPayload({
        ...request,
        payeeName: '信 Café Credit And Finance Pte. Ltd.',
      })
    ).toContain('5925Cafe Credit And Finance P6009');
  });

  test('has no code above S$200,000', () => {
    expect(buildPayNowPayload({ ...request, amount: 200_000_01 })).toBeNull();
  });

  test('rejects a reference that does not fit', () => {
    expect(() =>
      buildPayNowPayload({ ...request, reference: 'R'.repeat(26) })
    ).toThrow(RangeError);
  });
});
