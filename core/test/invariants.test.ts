import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  EMPTY_HISTORY,
  LOAN_TYPES,
  PAYMENT_OPTIONS,
  addCalendarDays,
  computeLoanState,
  getOptionAmount,
  getTenureRange,
  sumAmounts,
} from '../src';
import { createPayment } from './fixtures';

fc.configureGlobal({ seed: 20270115, numRuns: 400 });

const termsArbitrary = fc
  .constantFrom(...LOAN_TYPES.map((loanType) => [loanType, 'month']), [
    'payday',
    'week',
  ])
  .chain(([loanType, tenureUnit]) =>
    fc.record({
      loanType: fc.constant(loanType),
      tenureUnit: fc.constant(tenureUnit),
      tenure: fc.integer(getTenureRange(loanType, tenureUnit)),
      principal: fc
        .integer({ min: 5, max: 2000 })
        .map((steps) => steps * 100_00),
      annualRate: fc.integer({ min: 0, max: 60_00 }),
      startDate: fc
        .nat(800)
        .map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
      lateFee: fc.constantFrom(0, 25_50, 60_00),
      earlyFeePct: fc.constantFrom(0, 2_00, 15_00),
      earlyFeeFreeDays: fc.constantFrom(0, 90),
    })
  );

const stepArbitrary = fc.record({
  dayGap: fc.nat(70),
  option: fc.constantFrom(
    'next_instalment',
    'next_instalment',
    'custom',
    'custom',
    'overdue_total'
  ),
  quotePermille: fc.oneof(
    { weight: 5, arbitrary: fc.nat(150) },
    { weight: 1, arbitrary: fc.nat(1050) }
  ),
});

const waiverArbitrary = fc.record({
  seq: fc.integer({ min: 1, max: 6 }),
  kind: fc.constantFrom('late', 'early'),
});

function computeState({ terms, history, date }) {
  return computeLoanState(terms, history, date);
}

/** Adds a payment on the scenario's day, one minute after the previous one. */
function addPayment(scenario, option, amount) {
  const { history, date } = scenario;
  const paidAt = `${date}T12:${String(history.payments.length).padStart(2, '0')}:00+08:00`;
  const payments = [
    ...history.payments,
    createPayment(option, amount, date, { paidAt }),
  ];
  return { ...scenario, history: { ...history, payments } };
}

function applyStep(previous, { dayGap, option, quotePermille }) {
  const scenario = {
    ...previous,
    date: addCalendarDays(previous.date, dayGap),
  };
  const state = computeState(scenario);
  const amount =
    option === 'custom'
      ? Math.floor((state.quote.total * quotePermille) / 1000)
      : getOptionAmount(state, option);
  return amount > 0 ? addPayment(scenario, option, amount) : scenario;
}

const scenarioArbitrary = fc
  .tuple(
    termsArbitrary,
    fc.array(waiverArbitrary, { maxLength: 2 }),
    fc.array(stepArbitrary, { maxLength: 10 }),
    fc.nat(70)
  )
  .map(([terms, waivers, steps, finalDayGap]) => {
    const scenario = steps.reduce(applyStep, {
      terms,
      history: { ...EMPTY_HISTORY, waivers },
      date: terms.startDate,
    });
    return { ...scenario, date: addCalendarDays(scenario.date, finalDayGap) };
  });

const optionArbitrary = fc.constantFrom(...PAYMENT_OPTIONS);
const permilleArbitrary = fc.integer({ min: 1, max: 1000 });

function checkProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(scenarioArbitrary, ...arbitrariesAndPredicate));
}

test('no row or balance is negative', () => {
  checkProperty((scenario) => {
    const { instalments, quote, refundDue } = computeState(scenario);
    const rowFigures = instalments.flatMap((row) =>
      Object.values(row).filter((value) => typeof value === 'number')
    );
    expect(
      Math.min(
        ...rowFigures,
        quote.outstandingPrincipal,
        quote.unpaidFees,
        quote.earlyFee,
        quote.payoff,
        refundDue
      )
    ).toBeGreaterThanOrEqual(0);
  });
});

test('the principal of the rows plus the extras is the amount lent', () => {
  checkProperty((scenario) => {
    const total = sumAmounts(
      computeState(scenario).instalments,
      (row) =>
        row.principalPart + sumAmounts(row.extras, ({ amount }) => amount)
    );
    expect(total).toBe(scenario.terms.principal);
  });
});

test('every breakdown adds up to its payment', () => {
  checkProperty((scenario) => {
    const totals = computeState(scenario).payments.map(({ breakdown }) =>
      sumAmounts(Object.values(breakdown), (part) => part)
    );
    expect(totals).toEqual(
      scenario.history.payments.map(({ amount }) => amount)
    );
  });
});

test('every cent paid is on an instalment, extra principal or due back', () => {
  checkProperty((scenario) => {
    const { instalments, refundDue } = computeState(scenario);
    const assigned = sumAmounts(
      instalments,
      (row) => row.paidAmount + sumAmounts(row.extras, ({ amount }) => amount)
    );
    expect(assigned + refundDue).toBe(
      sumAmounts(scenario.history.payments, ({ amount }) => amount)
    );
  });
});

test('no payment raises the total interest', () => {
  checkProperty(
    optionArbitrary,
    permilleArbitrary,
    (scenario, option, permille) => {
      const before = computeState(scenario);
      const amount = Math.ceil((before.quote.total * permille) / 900) + 1;
      expect(
        computeState(addPayment(scenario, option, amount)).totalInterest
      ).toBeLessThanOrEqual(before.totalInterest);
    }
  );
});

test('a payment below the payoff lowers the payoff by exactly its amount', () => {
  checkProperty(
    optionArbitrary,
    permilleArbitrary,
    (scenario, option, permille) => {
      const { payoff } = computeState(scenario).quote;
      fc.pre(payoff > 1);
      const amount = Math.ceil(((payoff - 1) * permille) / 1000);
      expect(
        computeState(addPayment(scenario, option, amount)).quote.payoff
      ).toBe(payoff - amount);
    }
  );
});

test('paying the next instalment leaves it paid', () => {
  checkProperty((scenario) => {
    const { nextInstalment, nextInstalmentAmount } = computeState(scenario);
    fc.pre(nextInstalment !== null);
    const after = computeState(
      addPayment(scenario, 'next_instalment', nextInstalmentAmount)
    );
    expect(after.nextInstalment?.seq ?? Infinity).toBeGreaterThan(
      nextInstalment.seq
    );
    expect(after.refundDue).toBe(0);
  });
});

test('paying the overdue total leaves nothing overdue', () => {
  checkProperty((scenario) => {
    const { overdueTotal } = computeState(scenario);
    fc.pre(overdueTotal > 0);
    expect(
      computeState(addPayment(scenario, 'overdue_total', overdueTotal))
    ).toMatchObject({ overdueTotal: 0, refundDue: 0 });
  });
});

test('paying the quote settles with nothing left over', () => {
  checkProperty((scenario) => {
    const { total } = computeState(scenario).quote;
    fc.pre(total > 0);
    expect(
      computeState(addPayment(scenario, 'full_settlement', total))
    ).toMatchObject({ status: 'settled', remainingTotal: 0, refundDue: 0 });
  });
});

test('the order in which payments were recorded changes nothing', () => {
  checkProperty((scenario) => {
    const history = {
      ...scenario.history,
      payments: scenario.history.payments.toReversed(),
    };
    expect(computeState({ ...scenario, history })).toEqual(
      computeState(scenario)
    );
  });
});

test('a payment that is applied and then reversed leaves no trace', () => {
  checkProperty(
    optionArbitrary,
    fc.integer({ min: 1, max: 200_000_00 }),
    (scenario, option, amount) => {
      const expected = structuredClone(computeState(scenario));
      const withPayment = addPayment(scenario, option, amount);
      computeState(withPayment);
      withPayment.history.payments.pop();
      expect(computeState(withPayment)).toEqual(expected);
    }
  );
});

test('any agreed rate above 36% gives the figures of 36%', () => {
  checkProperty(
    fc.integer({ min: 36_01, max: 1000_00 }),
    (scenario, agreedRate) => {
      const computeAtRate = (annualRate) =>
        computeState({ ...scenario, terms: { ...scenario.terms, annualRate } });
      expect(computeAtRate(agreedRate)).toEqual(computeAtRate(36_00));
    }
  );
});
