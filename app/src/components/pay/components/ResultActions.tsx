import type { Transaction } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan, useSharePdf } from '../../../hooks';
import type { StackNavigation } from '../../../navigation/types';
import { Button, Columns, ErrorNotice } from '../../ui';

interface ResultActionsProps {
  payment: Transaction;
}

export function ResultActions({ payment }: ResultActionsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { id, loanId, reference, status } = payment;
  const isOwed = Boolean(useLoan(loanId)?.state.nextInstalment);
  const receipt = useSharePdf(
    t('pay.result.receiptFile', { reference }),
    (api) => api.downloadReceipt(id)
  );

  if (status === 'failed' && isOwed) {
    return (
      <Button
        label={t('pay.result.payAgain')}
        variant="pay"
        onPress={() => navigation.replace('PayLoan', { loanId })}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={receipt.error} />
      <Columns>
        {status === 'succeeded' && (
          <Button
            label={t('pay.result.receipt')}
            icon={FileDown}
            variant="secondary"
            isBusy={receipt.isPending}
            onPress={receipt.mutate}
          />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Columns>
    </>
  );
}
