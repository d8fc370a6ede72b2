import type { ProfileInput } from '@lunas/core';

export const SAMPLE_PROFILE: ProfileInput = {
  fullName: 'Sample Borrower',
  idType: 'NRIC',
  idNumber: 'S0000000J',
  dob: '1990-04-01',
  phone: '+6591234567',
  address: '2 Example Avenue, #05-01, Singapore 000002',
  employment: 'employed',
  monthlyIncome: 5_200_00,
};
