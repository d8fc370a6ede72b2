import type { AppPaymentMethod, PaymentOption, Transaction } from '@lunas/core';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanWithState } from '../../../hooks';
import { useServices } from '../../../runtime';
import { Card, Screen, SegmentedControl } from '../../ui';
import { usePaymentMethods } from '../hooks/usePaymentMethods';
import { usePaymentSelection } from '../hooks/usePaymentSelection';
import { usePaymentSubmission } from '../hooks/usePaymentSubmission';
import { PaymentOptions } from './PaymentOptions';
import { PendingPaymentState } from './PendingPaymentState';
import { PreviewDetails } from './PreviewDetails';
import { RefusalNotice } from './RefusalNotice';
import { ReviewButton } from './ReviewButton';
import { UnansweredAttemptState } from './UnansweredAttemptState';

interface PaymentFormProps {
  loan: LoanWithState;
  initialOption: PaymentOption | undefined;
  isTab: boolean;
  loanSelector: ReactNode;
  onStarted: (payment: Transaction) => void;
}

export function PaymentForm({
  loan,
  initialOption,
  isTab,
  loanSelector,
  onStarted,
}: PaymentFormProps): JSX.Element {
  const { t } = useTranslation();
  const { wallet } = useServices();
  const selection = usePaymentSelection(loan, initialOption);
  const { start, retry, unansweredAttempt } = usePaymentSubmission(
    loan,
    onStarted
  );
  const methods = usePaymentMethods();
  const [chosenMethod, setChosenMethod] =
    useState<AppPaymentMethod>('bank_transfer');
  const screenProps = { title: t('pay.title'), isTab, isRefreshable: true };
  const refusalNotice = (
    <RefusalNotice
      error={retry.submittedAt > start.submittedAt ? retry.error : start.error}
    />
  );

  if (unansweredAttempt) {
    return (
      <Screen {...screenProps}>
        {loanSelector}
        <UnansweredAttemptState
          loan={loan}
          attempt={unansweredAttempt}
          retry={retry}
        />
      </Screen>
    );
  }
  if (loan.pendingPayment && !start.isPending) {
    return (
      <Screen {...screenProps}>
        {loanSelector}
        {refusalNotice}
        <PendingPaymentState payment={loan.pendingPayment} />
      </Screen>
    );
  }

  const { option, preview } = selection;
  const method = methods.includes(chosenMethod)
    ? chosenMethod
    : 'bank_transfer';
  const review = preview && {
    preview,
    request: {
      loanId: loan.id,
      option,
      method,
      amount: preview.payment.amount,
      paymentCount: loan.history.payments.length,
    },
  };
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {refusalNotice}
          <ReviewButton
            review={review}
            loanType={loan.loanType}
            start={start}
          />
        </>
      }
    >
      {loanSelector}
      <PaymentOptions state={loan.state} selection={selection} />
      {preview && (
        <Card>
          <PreviewDetails preview={preview} />
        </Card>
      )}
      {methods.length > 1 && (
        <SegmentedControl
          label={t('pay.method')}
          options={methods}
          getOptionLabel={(candidate) =>
            candidate === 'wallet'
              ? t(`pay.wallet.${wallet.provider}`)
              : t('transactions.method.bank_transfer')
          }
          value={method}
          onChange={setChosenMethod}
        />
      )}
    </Screen>
  );
}
