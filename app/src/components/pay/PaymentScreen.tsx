import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallback, Screen } from '../ui';
import { Confetti } from './components/Confetti';
import { FailedPayment } from './components/FailedPayment';
import { PendingPayment } from './components/PendingPayment';
import { ResultActions } from './components/ResultActions';
import { SucceededPayment } from './components/SucceededPayment';
import { usePaymentResult } from './hooks/usePaymentResult';

/** One payment, from its transfer instructions through to its receipt. */
export function PaymentScreen({ route }: ScreenProps<'Payment'>): JSX.Element {
  const { t } = useTranslation();
  const { paymentQuery, outcome, isFirstView } = usePaymentResult(
    route.params.transactionId
  );
  const payment = paymentQuery.data;
  const hasSettledLoan =
    payment?.status === 'succeeded' && outcome?.stateAfter.status === 'settled';

  return (
    <>
      <Screen
        title={
          payment?.instructions
            ? t('transactions.method.bank_transfer')
            : t('pay.result.title')
        }
        isRefreshable
        footer={
          payment &&
          payment.status !== 'pending' && <ResultActions payment={payment} />
        }
      >
        {!payment && <QueryFallback query={paymentQuery} />}
        {payment?.status === 'pending' && <PendingPayment payment={payment} />}
        {payment?.status === 'succeeded' && (
          <SucceededPayment payment={payment} outcome={outcome} />
        )}
        {payment?.status === 'failed' && <FailedPayment payment={payment} />}
      </Screen>
      {hasSettledLoan && isFirstView && <Confetti />}
    </>
  );
}
