import type { LoanType, PaymentPreview, PaymentRequest } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfflineReason } from '../../../hooks';
import { useServices } from '../../../runtime';
import { joinDetails } from '../../../utils';
import { BigAmount, ConfirmSheet, Text } from '../../ui';
import type { PaymentSubmission } from '../hooks/usePaymentSubmission';
import { PreviewDetails } from './PreviewDetails';

/** A snapshot taken when the sheet opens, so that a refetch cannot change the amount. */
export interface PaymentReview {
  request: PaymentRequest;
  preview: PaymentPreview;
}

interface ReviewSheetProps extends PaymentReview {
  loanType: LoanType;
  start: PaymentSubmission['start'];
  isVisible: boolean;
  onClose: () => void;
}

export function ReviewSheet({
  request,
  preview,
  loanType,
  start,
  ...sheetProps
}: ReviewSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { wallet } = useServices();
  const offlineReason = useOfflineReason('pay');
  const isWallet = request.method === 'wallet';
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('pay.confirm.title')}
      message={isWallet ? undefined : t('pay.confirm.transferNote')}
      confirmLabel={
        isWallet
          ? t('pay.confirm.wallet', {
              wallet: t(`pay.wallet.${wallet.provider}`),
            })
          : t('pay.confirm.transfer')
      }
      confirmVariant="pay"
      disabledReason={offlineReason}
      action={start}
      onConfirm={() => start.mutate(request, { onSettled: sheetProps.onClose })}
    >
      <View accessible style={styles.amount}>
        <BigAmount amount={request.amount} />
        <Text color="secondary" isCentered>
          {joinDetails(
            t(`common.loanName.${loanType}`),
            t(`pay.option.${request.option}`)
          )}
        </Text>
      </View>
      <PreviewDetails preview={preview} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'center' } });
