import { borrowerRoutes } from '@lunas/core';
import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { PROFILE } from './support/accounts';
import { setUpBackend } from './support/backend';
import { getOutcome } from './support/http';
import { callWithReason, openLoan } from './support/loans';

const backend = setUpBackend();

/** Resolves to the text of a PDF, on one line. */
async function readPdf({ borrower }, route, params) {
  const { text } = await extractText(await borrower.call(route, { params }), {
    mergePages: true,
  });
  return text;
}

function readStatement(loan) {
  return readPdf(loan, borrowerRoutes.getStatement, loan);
}

function saveName({ borrower }, fullName) {
  return borrower.call(borrowerRoutes.saveProfile, {
    body: { ...PROFILE, fullName },
  });
}

function listMissing(text, expectedParts) {
  return expectedParts.filter((part) => !text.includes(part));
}

describe('a statement', () => {
  test('has what rule 13 requires', async () => {
    const loan = await openLoan(backend, '2027-04-20');
    const { reference } = await loan.recordCash(600_00);
    expect(
      listMissing(await readStatement(loan), [
        'Example Credit Pte. Ltd.',
        '1 Example Street, #01-01, Singapore 000001',
        '+65 6000 0000',
        'Granted on 15 Jan 2027',
        'Principal S$10,000.00',
        'Interest rate 12% a year',
        '16 Feb 2027 Late fee, instalment 1 S$60.00',
        `20 Apr 2027 ${reference} S$600.00 S$370.73 S$109.27 S$120.00`,
        'Principal still owed S$9,629.27',
      ])
    ).toEqual([]);
  });

  test('notes a rate agreed above the cap', async () => {
    const loan = await openLoan(backend, '2027-01-20', { annualRate: 48_00 });
    expect(await readStatement(loan)).toMatch(
      /Interest rate 36% a year.*agreed rate of 48% a year is above the 36% cap/
    );
  });

  test('shows waivers, reversals and refunds', async () => {
    const loan = await openLoan(backend, '2027-02-20');
    await callWithReason(backend, 'waiveFee', { id: loan.id, seq: 1 });
    await callWithReason(
      backend,
      'reversePayment',
      await loan.recordCash(7_00)
    );
    await loan.recordCash(11_000_00);
    await loan.recordRefund(8_00);
    expect(
      listMissing(await readStatement(loan), [
        'S$60.00 Waived',
        'Payment, later reversed S$7.00',
        'Refund paid to you S$8.00',
      ])
    ).toEqual([]);
  });

  test('lists all 120 instalments over numbered pages', async () => {
    const loan = await openLoan(backend, '2027-01-20', {
      loanType: 'business',
      principal: 200_000_00,
      tenure: 120,
    });
    const text = await readStatement(loan);
    expect(text.match(/Upcoming/g)).toHaveLength(120);
    expect(text).toContain('Page 4 of 4');
  });

  test('says that a payday loan of 10 weeks is repaid monthly', async () => {
    const loan = await openLoan(backend, '2027-01-20', {
      loanType: 'payday',
      tenure: 10,
      tenureUnit: 'week',
    });
    expect(await readStatement(loan)).toContain(
      '10 weeks, repaid as 3 monthly instalments'
    );
  });

  test('masks the ID number', async () => {
    const loan = await openLoan(backend, '2027-01-20');
    await saveName(loan, PROFILE.fullName);
    expect(await readStatement(loan)).toContain('NRIC •••••000J');
  });

  test.each([
    ['Chinese', 'Test 测试'],
    ['Tamil', 'Test தமிழ்'],
    ['Vietnamese', 'Thử Nghiệm'],
  ])('prints a name in %s', async (_script, fullName) => {
    const loan = await openLoan(backend, '2027-01-20');
    await saveName(loan, fullName);
    expect(await readStatement(loan)).toContain(fullName);
  });

  test('is not affected by the glyphs of an earlier document', async () => {
    const loan = await openLoan(backend, '2027-01-20');
    await saveName(loan, 'Ž ž й');
    await readStatement(loan);
    await saveName(loan, 'Z z и');
    expect(await readStatement(loan)).toContain('Z z и');
  });
});

describe('a receipt', () => {
  test('has what rule 14 requires, as of the payment', async () => {
    const loan = await openLoan(backend, '2027-04-20');
    const payment = await loan.recordCash(600_00);
    await loan.recordCash(2_000_00);
    const { accountNumber } = await loan.fetchLoan();
    expect(
      listMissing(await readPdf(loan, borrowerRoutes.getReceipt, payment), [
        'Example Credit Pte. Ltd.',
        '1 Example Street, #01-01, Singapore 000001',
        'Amount received S$600.00',
        'Date paid 20 Apr 2027',
        `Loan account ${accountNumber}`,
        'Principal S$370.73 Interest S$109.27 Fees S$120.00',
        'Principal still owed S$9,629.27',
        'S$992.19 is overdue',
      ])
    ).toEqual([]);
  });

  test('does not exist for a pending payment', async () => {
    const loan = await openLoan(backend, '2027-01-20');
    const call = readPdf(
      loan,
      borrowerRoutes.getReceipt,
      await loan.startPayment()
    );
    expect(await getOutcome(call)).toBe('invalid_state');
  });
});
