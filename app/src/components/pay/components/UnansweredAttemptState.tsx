import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason, useLoans, type LoanWithState } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import type { PaymentAttempt } from '../../../stores/paymentsStore';
import { Button, EmptyState, ErrorNotice } from '../../ui';
import type { PaymentSubmission } from '../hooks/usePaymentSubmission';
import { hasAttemptArrived } from '../utils/paymentAttempts';

interface UnansweredAttemptStateProps {
  loan: LoanWithState;
  attempt: PaymentAttempt;
  retry: PaymentSubmission['retry'];
}

/** Either button sends the same idempotency key, so the server answers with the first result. */
export function UnansweredAttemptState({
  loan,
  attempt,
  retry,
}: UnansweredAttemptStateProps): JSX.Element {
  const { t } = useTranslation();
  const { paymentsStore } = useRuntime();
  const offlineReason = useOfflineReason();
  const loansQuery = useLoans();
  const { amount } = attempt.request;
  const retryProps = {
    isBusy: retry.isPending,
    disabledReason: offlineReason,
    onPress: () => retry.mutate(attempt),
  };

  if (hasAttemptArrived(attempt, loan)) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('pay.unanswered.arrivedTitle')}
        message={t('pay.unanswered.arrivedMessage', { amount })}
      >
        <ErrorNotice error={retry.error} />
        <Button label={t('pay.unanswered.view')} {...retryProps} />
      </EmptyState>
    );
  }

  // Discarding needs fresh data without the payment. If the request arrives
  // later, `paymentCount` lets only one of it and its replacement succeed.
  const canDiscard =
    loansQuery.isSuccess &&
    !loansQuery.isFetching &&
    !offlineReason &&
    !retry.isPending;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('pay.unanswered.title')}
      message={t('pay.unanswered.message', { amount })}
    >
      <ErrorNotice error={retry.error} />
      <Button label={t('common.retry')} {...retryProps} />
      {canDiscard && (
        <Button
          label={t('pay.unanswered.discard')}
          variant="link"
          onPress={() => paymentsStore.getState().removeAttempt(loan.id)}
        />
      )}
    </EmptyState>
  );
}
