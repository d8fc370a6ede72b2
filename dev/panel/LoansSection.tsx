import {
  formatMoney,
  formatPlainAmount,
  parseMoney,
  type Loan,
} from '@lunas/core';
import type { JSX } from 'react';
import { ActionForm } from './ActionForm';
import { callBackOffice, useBackOffice } from './panelApi';

function renderLoan({
  id,
  accountNumber,
  loanType,
  principal,
  status,
  fees,
  refundDue,
  nextInstalmentAmount,
}: Loan): JSX.Element {
  const seq =
    fees.findLast((fee) => fee.status === 'succeeded')?.instalmentSeq ?? 0;
  return (
    <ActionForm
      key={id}
      title={`${accountNumber} · ${formatMoney(principal)} · ${loanType}`}
      status={status}
      fields={{
        Cash: formatPlainAmount(nextInstalmentAmount),
        Reason: 'Agreed by phone.',
      }}
      actions={{
        'Take cash': (values) =>
          callBackOffice('recordPayment', {
            params: { id },
            body: {
              amount: parseMoney(values.Cash).value,
              method: 'cash',
              paidAt: new Date().toISOString(),
            },
          }),
        'Waive latest fee':
          seq > 0 &&
          ((values) =>
            callBackOffice('waiveFee', {
              params: { id, seq },
              body: { reason: values.Reason },
            })),
        'Refund':
          refundDue > 0 &&
          (() =>
            callBackOffice('recordRefund', {
              params: { id },
              body: { amount: refundDue, method: 'bank_transfer' },
            })),
        'Close unpaid':
          (status === 'active' || status === 'overdue') &&
          ((values) =>
            callBackOffice('closeLoan', {
              params: { id },
              body: { reason: values.Reason },
            })),
      }}
    />
  );
}

export function LoansSection(): JSX.Element {
  return (
    <section aria-label="Loans">
      <h2>Loans</h2>
      {useBackOffice('listLoans')?.items.map(renderLoan)}
    </section>
  );
}
