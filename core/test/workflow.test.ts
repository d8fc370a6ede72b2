import { expect, test } from 'vitest';
import {
  APPLICATION_STATUSES,
  canChangeAppointment,
  isActionAllowed,
  listMissingDocuments,
} from '../src';

test.each([
  ['withdraw', ['submitted', 'under_review']],
  ['accept', ['offered']],
  ['disburse', ['accepted']],
])('%s is allowed only from %j', (action, expected) => {
  expect(
    APPLICATION_STATUSES.filter((status) => isActionAllowed(status, action))
  ).toEqual(expected);
});

test.each([
  ['personal', []],
  ['foreigner', ['work_pass']],
])('a %s application with both ID photos lacks %j', (loanType, expected) => {
  expect(listMissingDocuments(loanType, ['id_front', 'id_back'])).toEqual(
    expected
  );
});

test.each([
  ['12:30:00', true],
  ['12:30:01', false],
])('a 14:30 appointment can be changed at %s: %s', (time, expected) => {
  expect(
    canChangeAppointment(
      '2027-05-04T14:30:00+08:00',
      new Date(`2027-05-04T${time}+08:00`)
    )
  ).toBe(expected);
});
