import type { Transaction } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton } from '../../ui';
import { useCancelTransfer } from '../hooks/useCancelTransfer';

interface CancelTransferProps {
  payment: Transaction;
}

export function CancelTransfer({ payment }: CancelTransferProps): JSX.Element {
  const { t } = useTranslation();
  const cancellation = useCancelTransfer(payment.id);
  return (
    <ConfirmedButton
      label={t('pay.transfer.notSent')}
      variant="link"
      title={t('pay.transfer.cancelTitle')}
      message={t('pay.transfer.cancelMessage', { amount: payment.amount })}
      confirmLabel={t('pay.transfer.cancel')}
      cancelLabel={t('common.keepIt')}
      action={cancellation}
    />
  );
}
