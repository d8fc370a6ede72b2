import {
  formatMoney,
  formatPlainAmount,
  parseMoney,
  toSingaporeDate,
  toSingaporeInstant,
  type IsoDate,
  type Timestamp,
} from '@lunas/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { JSX } from 'react';
import { PAYMENT_MODES, type PaymentMode } from '../backOffice/panelState';
import { ActionForm } from './ActionForm';
import {
  callBackOffice,
  setPaymentMode,
  useBackOffice,
  usePanelState,
} from './panelApi';

const MODE_LABELS: Record<PaymentMode, string> = {
  confirm: 'Confirm after a few seconds',
  hold: 'Hold',
  fail: 'Fail',
};

function toPaidAt(date: IsoDate): Timestamp {
  const now = new Date();
  return (
    date === toSingaporeDate(now) ? now : toSingaporeInstant(date, '12:00')
  ).toISOString();
}

export function PaymentsSection(): JSX.Element {
  const queryClient = useQueryClient();
  const currentMode = usePanelState()?.paymentMode;
  const modeChange = useMutation({
    mutationFn: setPaymentMode,
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const payments = useBackOffice('listTransactions', {
    query: { type: 'payment', limit: 5 },
  })?.items;

  return (
    <section aria-label="Payments">
      <h2>Payments</h2>
      <div className="actions">
        {PAYMENT_MODES.map((mode) => (
          <button
            key={mode}
            aria-pressed={mode === currentMode}
            onClick={() => modeChange.mutate(mode)}
          >
            {MODE_LABELS[mode]}
          </button>
        ))}
      </div>
      {payments?.map(
        ({ id, amount, reference, status, failureKind, createdAt }) => (
          <ActionForm<'Amount' | 'Date' | 'Reason'>
            key={id}
            title={`${formatMoney(amount)} · ${reference}`}
            status={failureKind ?? status}
            isOpen={status === 'pending'}
            fields={{
              Amount: formatPlainAmount(amount),
              Date: toSingaporeDate(createdAt),
              Reason: 'The bank returned the transfer.',
            }}
            actions={{
              'Confirm it':
                (status === 'pending' || failureKind === 'cancelled') &&
                ((values) =>
                  callBackOffice('confirmPayment', {
                    params: { id },
                    body: {
                      amount: parseMoney(values.Amount).value,
                      paidAt: toPaidAt(values.Date),
                    },
                  })),
              'Fail it':
                status === 'pending' &&
                ((values) =>
                  callBackOffice('failPayment', {
                    params: { id },
                    body: { reason: values.Reason },
                  })),
              'Reverse it':
                status === 'succeeded' &&
                ((values) =>
                  callBackOffice('reversePayment', {
                    params: { id },
                    body: { reason: values.Reason },
                  })),
            }}
          />
        )
      )}
    </section>
  );
}
