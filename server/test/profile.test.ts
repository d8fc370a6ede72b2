import { borrowerRoutes } from '@lunas/core';
import { beforeEach, expect, test } from 'vitest';
import { PROFILE, signInBorrower } from './support/accounts';
import { setUpBackend } from './support/backend';
import { getFieldErrors } from './support/http';

const backend = setUpBackend();
let borrower;

beforeEach(async () => {
  borrower = await signInBorrower(backend);
});

function saveProfile(overrides) {
  return borrower.call(borrowerRoutes.saveProfile, {
    body: { ...PROFILE, ...overrides },
  });
}

test('a new profile is empty and incomplete', async () => {
  expect(await borrower.call(borrowerRoutes.getProfile)).toMatchObject({
    complete: false,
    fullName: null,
  });
});

test('a saved profile reads back unchanged', async () => {
  await saveProfile();
  expect(await borrower.call(borrowerRoutes.getProfile)).toMatchObject({
    ...PROFILE,
    complete: true,
  });
});

test('the ID and mobile numbers are normalized', async () => {
  expect(
    await saveProfile({ idNumber: ' s0000000j', phone: '9123 4567' })
  ).toMatchObject({ idNumber: 'S0000000J', phone: '+6591234567' });
});

test("a 422 gives core's error code for each invalid field", async () => {
  const call = saveProfile({
    fullName: ' ',
    idNumber: 'S0000000A',
    dob: '2009-01-16',
    phone: '123',
  });
  expect(await getFieldErrors(call)).toEqual({
    fullName: 'required',
    idNumber: 'invalid_check_letter',
    dob: 'under_minimum_age',
    phone: 'invalid_mobile_number',
  });
});
