import { expect, test } from 'vitest';
import {
  maskIdNumber,
  parseMobileNumber,
  profileInputSchema,
  validateIdNumber,
  validateProfile,
} from '../src';

const TODAY = '2027-01-15';
const PROFILE = {
  fullName: '美玲',
  idType: 'NRIC',
  idNumber: 's1234567d',
  dob: '2009-01-15',
  phone: '9123 4567',
  address: '1 Example Road',
  employment: 'unemployed',
  monthlyIncome: 0,
};

test.each([
  ['NRIC', 'S0000000J', undefined],
  ['NRIC', 'T0000000G', undefined],
  ['FIN', 'F0000000X', undefined],
  ['FIN', 'G0000000R', undefined],
  ['FIN', 'M0000008J', undefined],
  ['FIN', 'M0000008M', 'invalid_check_letter'],
  ['NRIC', 'F0000000X', 'invalid_id_format'],
  ['PASSPORT', 'e 1234567', undefined],
  ['PASSPORT', '12', 'invalid_id_format'],
])('%s %s gives %s', (idType, idNumber, expected) => {
  expect(validateIdNumber(idType, idNumber)).toBe(expected);
});

test('an ID number is masked to its last four characters', () => {
  expect(maskIdNumber('S1234567D')).toBe('•••••567D');
});

test.each([
  ['+65 9123 4567', '+6591234567'],
  ['9123-4567', '+6591234567'],
  ['6591234567', '+6591234567'],
  ['+60 12-345 6789', '+60123456789'],
  ['6123 4567', undefined],
  ['9123', undefined],
])('the mobile number %j is %s', (input, expected) => {
  expect(parseMobileNumber(input)).toBe(expected);
});

test('a one-word name, no income and an 18th birthday today are valid', () => {
  expect(validateProfile(PROFILE, TODAY)).toEqual({});
});

test('a borrower who turns 18 tomorrow is refused', () => {
  expect(validateProfile({ ...PROFILE, dob: '2009-01-16' }, TODAY)).toEqual({
    dob: 'under_minimum_age',
  });
});

test('an empty profile names every missing field', () => {
  expect(Object.keys(validateProfile({}, TODAY))).toEqual([
    'fullName',
    'idNumber',
    'dob',
    'phone',
    'address',
    'employment',
    'monthlyIncome',
  ]);
});

test('the schema normalizes what was typed', () => {
  expect(profileInputSchema.parse(PROFILE)).toMatchObject({
    idNumber: 'S1234567D',
    phone: '+6591234567',
  });
});
