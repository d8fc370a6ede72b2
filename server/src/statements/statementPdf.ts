import {
  formatDate,
  formatMoney,
  type Lender,
  type LoanState,
  type LoanType,
  type Profile,
} from '@lunas/core';
import type { LoanAccount } from '../loans/account';
import { drawNote, drawSection, drawSummary } from '../pdf/blocks';
import { renderPdf } from '../pdf/document';
import { drawTable } from '../pdf/table';
import { listStatementTables } from './statementTables';
import {
  describeNextDue,
  listBorrowerFields,
  listPayoffFields,
  listRateCapNotes,
  listTermsFields,
  type Field,
} from './wording';

const LOAN_TYPE_LABELS: Record<LoanType, string> = {
  personal: 'Personal loan',
  business: 'Business loan',
  foreigner: 'Foreigner loan',
  payday: 'Payday loan',
};

function listLoanFields(loan: LoanAccount): Field[] {
  const fields: Field[] = [
    ['Loan account', loan.accountNumber],
    ['Granted on', formatDate(loan.startDate)],
    ...listTermsFields(loan),
  ];
  if (loan.closedOn) {
    fields.push(['Closed on', formatDate(loan.closedOn)]);
  }
  if (loan.state.settledOn) {
    fields.push(['Settled on', formatDate(loan.state.settledOn)]);
  }
  return fields;
}

function listBalanceFields({
  quote,
  refundDue,
  totalPaid,
}: LoanState): Field[] {
  const fields = listPayoffFields(quote);
  if (quote.earlyFee > 0) {
    fields.push([
      'Early repayment fee if you settle',
      formatMoney(quote.earlyFee),
    ]);
  }
  fields.push(
    ['Total to settle', formatMoney(quote.total)],
    ['Paid so far', formatMoney(totalPaid)]
  );
  if (refundDue !== 0) {
    const label =
      refundDue > 0 ? 'Refund due to you' : 'Refund to return to us';
    fields.push([label, formatMoney(Math.abs(refundDue))]);
  }
  return fields;
}

/** The statement of account (Moneylenders Rules 2009, rule 13). */
export function renderStatement(
  lender: Lender,
  profile: Profile,
  loan: LoanAccount
): Promise<Buffer> {
  const { state } = loan;
  const date = formatDate(state.asOf);
  const subtitle = `${loan.accountNumber} · ${date}`;
  return renderPdf({ lender, title: 'Statement', subtitle }, (pdf) => {
    drawSummary(pdf, {
      label: `Balance on ${date}`,
      figure: formatMoney(state.quote.payoff),
      caption: describeNextDue(state),
    });
    drawSection(pdf, 'Borrower', listBorrowerFields(profile));
    drawSection(pdf, LOAN_TYPE_LABELS[loan.loanType], listLoanFields(loan));
    for (const note of listRateCapNotes(loan)) {
      drawNote(pdf, note);
    }
    drawSection(pdf, 'Balance', listBalanceFields(state));
    for (const table of listStatementTables(loan)) {
      drawTable(pdf, table);
    }
  });
}
