import {
  formatMoney,
  formatPlainAmount,
  formatRate,
  getDefaultRate,
  isActionAllowed,
  parseMoney,
  parseRate,
  parseTenure,
} from '@lunas/core';
import type { JSX } from 'react';
import { ActionForm } from './ActionForm';
import { callBackOffice, useBackOffice } from './panelApi';

export function ApplicationsSection(): JSX.Element {
  const applications = useBackOffice('listApplications')?.items.filter(
    ({ status }) => isActionAllowed(status, 'reject')
  );
  return (
    <section aria-label="Applications">
      <h2>Applications</h2>
      {applications?.length === 0 && <p>None is open.</p>}
      {applications?.map(
        ({
          id,
          status,
          amount,
          tenure,
          tenureUnit,
          loanType,
          offer,
          profile,
        }) => (
          <ActionForm
            key={id}
            title={`${formatMoney(amount)} · ${profile.email}`}
            status={status}
            isOpen={status !== 'offered'}
            fields={{
              'Amount': formatPlainAmount(amount),
              'Tenure': String(tenure),
              'Rate': formatRate(offer?.agreedRate ?? getDefaultRate(loanType)),
              'Late fee': '60',
              'Early fee': '0%',
              'Note': '',
            }}
            actions={{
              Review:
                isActionAllowed(status, 'review') &&
                ((values) =>
                  callBackOffice('reviewApplication', {
                    params: { id },
                    body: { note: values.Note },
                  })),
              Offer:
                isActionAllowed(status, 'offer') &&
                ((values) =>
                  callBackOffice('makeOffer', {
                    params: { id },
                    body: {
                      amount: parseMoney(values.Amount).value,
                      tenure: parseTenure(values.Tenure).value,
                      tenureUnit,
                      annualRate: parseRate(values.Rate).value,
                      lateFee: parseMoney(values['Late fee']).value,
                      earlyFeePct: parseRate(values['Early fee']).value,
                      note: values.Note,
                    },
                  })),
              Disburse:
                isActionAllowed(status, 'disburse') &&
                (() =>
                  callBackOffice('disburseLoan', {
                    params: { id },
                    body: { method: 'bank_transfer' },
                  })),
              Reject: (values) =>
                callBackOffice('rejectApplication', {
                  params: { id },
                  body: { note: values.Note },
                }),
            }}
          />
        )
      )}
    </section>
  );
}
