import { describe, expect, test } from 'vitest';
import {
  formatCompactMoney,
  formatDate,
  formatMoney,
  formatRate,
  formatTime,
  formatWeekdayDate,
  parseMoney,
  parseRate,
  parseTenure,
} from '../src';

describe('parseMoney', () => {
  test.each([
    ['1,000.50', 1_000_50],
    ['S$ 10,000', 10_000_00],
    [' sgd 500 ', 500_00],
    ['$470.7', 470_70],
    ['10 000', 10_000_00],
    ['470,73', 470_73],
    ['.5', 50],
    ['20.', 20_00],
    ['１２００', 1_200_00],
  ])('reads %j as %i cents', (input, value) => {
    expect(parseMoney(input)).toEqual({ value });
  });

  test.each([
    ['', 'required'],
    ['S$', 'required'],
    ['.', 'not_a_number'],
    ['-5', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['1.000,50', 'not_a_number'],
    ['1,0000', 'not_a_number'],
    ['0,999', 'not_a_number'],
    ['9'.repeat(40), 'not_a_number'],
    ['0.999', 'too_many_decimals'],
    ['1.005', 'too_many_decimals'],
  ])('rejects %j as %s', (input, error) => {
    expect(parseMoney(input)).toEqual({ error });
  });
});

test.each([
  ['12%', 12_00],
  ['17.25', 17_25],
  ['10.5 % p.a.', 10_50],
])('parseRate reads %j as %i basis points', (input, value) => {
  expect(parseRate(input)).toEqual({ value });
});

test.each([
  ['24', { value: 24 }],
  ['24 months', { value: 24 }],
  ['2.5', { error: 'too_many_decimals' }],
])('parseTenure reads %j as %o', (input, expected) => {
  expect(parseTenure(input)).toEqual(expected);
});

test.each([
  [formatMoney(1_297_65), 'S$1,297.65'],
  [formatMoney(200_000_00), 'S$200,000.00'],
  [formatMoney(5), 'S$0.05'],
  [formatMoney(-32_26), '−S$32.26'],
  [formatCompactMoney(200_000_00), 'S$200,000'],
  [formatRate(17_25), '17.25%'],
  [formatDate('2027-05-05'), '5 May 2027'],
  [formatWeekdayDate('2027-05-02'), 'Sun 2 May'],
  [formatTime('2027-05-04T06:30:00Z'), '2:30 pm'],
  [formatTime('2027-05-04T16:05:00Z'), '12:05 am'],
])('formats %s', (actual, expected) => {
  expect(actual).toBe(expected);
});
