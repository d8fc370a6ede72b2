import { EMPTY_HISTORY, computeLoanState } from '@lunas/core';
import { planReminders } from '../../src/components/reminders/utils/planReminders';
import { DEFAULT_PREFERENCES } from '../../src/stores/preferencesStore';

const TERMS = {
  loanType: 'business',
  principal: 200_000_00,
  annualRate: 12_00,
  tenure: 120,
  tenureUnit: 'month',
  startDate: '2027-04-15',
  lateFee: 0,
  earlyFeePct: 0,
  earlyFeeFreeDays: 0,
};
const LOAN = {
  id: 'loan',
  state: computeLoanState(TERMS, EMPTY_HISTORY, '2027-04-29'),
};
const APPOINTMENT = {
  id: 'visit',
  status: 'booked',
  startAt: '2027-05-04T06:30:00Z',
};

function planFrom(sources, now = '2027-04-29T00:00:00Z') {
  return planReminders(
    {
      loans: [],
      appointments: [],
      preferences: DEFAULT_PREFERENCES,
      ...sources,
    },
    new Date(now)
  );
}

function listFirstTimes(reminders) {
  return reminders.slice(0, 2).map(({ fireAt }) => fireAt.toISOString());
}

test('an instalment has a reminder three days before and on the day, at 9 am in Singapore', () => {
  expect(listFirstTimes(planFrom({ loans: [LOAN] }))).toEqual([
    '2027-05-12T01:00:00.000Z',
    '2027-05-15T01:00:00.000Z',
  ]);
});

test('a reminder whose time has passed is left out', () => {
  expect(planFrom({ loans: [LOAN] }, '2027-05-13T00:00:00Z')[0].title).toBe(
    'An instalment is due today'
  );
});

test('a visit has a reminder a day before and three hours before', () => {
  expect(listFirstTimes(planFrom({ appointments: [APPOINTMENT] }))).toEqual([
    '2027-05-03T06:30:00.000Z',
    '2027-05-04T03:30:00.000Z',
  ]);
});

test('a cancelled visit has none', () => {
  expect(
    planFrom({ appointments: [{ ...APPOINTMENT, status: 'cancelled' }] })
  ).toEqual([]);
});

test('with every switch off there are none', () => {
  expect(
    planFrom({ loans: [LOAN], appointments: [APPOINTMENT], preferences: {} })
  ).toEqual([]);
});

test("two long loans stay under iOS's limit of 64", () => {
  expect(planFrom({ loans: [LOAN, { ...LOAN, id: 'other' }] })).toHaveLength(
    60
  );
});

test('no reminder names an amount', () => {
  const texts = planFrom({ loans: [LOAN], appointments: [APPOINTMENT] }).map(
    ({ title, body }) => title + body
  );
  expect(texts.join()).not.toMatch(/\$|\d\.\d\d/);
});
