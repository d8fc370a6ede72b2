import {
  isConfirmationDelayed,
  toSingaporeDate,
  type Transaction,
  type TransferInstructions,
} from '@lunas/core';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../../runtime';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  BigAmount,
  Button,
  Columns,
  ErrorNotice,
  HeroCard,
  ListCard,
  Notice,
  Pill,
  Text,
} from '../../ui';
import { useTransferSharing } from '../hooks/useTransferSharing';
import { CancelTransfer } from './CancelTransfer';
import { CopyRow } from './CopyRow';

interface PendingTransferProps {
  payment: Transaction;
  instructions: TransferInstructions;
  now: Date;
}

export function PendingTransfer({
  payment,
  instructions,
  now,
}: PendingTransferProps): JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const sharing = useTransferSharing(payment.amount, instructions);
  const { payNowPayload, payBy, reference, uen, bankName, bankAccount } =
    instructions;
  const isExpired = payBy < toSingaporeDate(now);
  const isPayable = !isExpired && !device.isCompromised;

  return (
    <>
      {isConfirmationDelayed(payment.createdAt, now) && (
        <Notice
          icon={Clock}
          title={t('pay.result.delayed')}
          message={t('pay.result.delayedTransferMessage')}
        />
      )}
      <HeroCard>
        <Pill tone="warning" label={t('pay.transfer.waiting')} />
        <BigAmount amount={payment.amount} variant="figure" />
        {isPayable && payNowPayload ? (
          <View
            accessible
            role="img"
            aria-label={t('pay.transfer.qrCode')}
            style={styles.qrCode}
          >
            <QRCode
              value={payNowPayload}
              size={sizes.qrCode}
              quietZone={spacing.lg}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
              getRef={sharing.setQrCodeRef}
            />
          </View>
        ) : null}
        {isPayable && (
          <Text variant="small" color="muted" isCentered>
            {payNowPayload ? t('pay.transfer.qrHint') : t('pay.transfer.noQr')}
            {'\n'}
            {t('pay.transfer.payBy', { date: payBy })}
          </Text>
        )}
      </HeroCard>
      {isExpired && (
        <Notice
          tone="warning"
          message={t('pay.transfer.expired', { date: payBy })}
        />
      )}
      {device.isCompromised && (
        <Notice
          tone="danger"
          title={t('pay.compromised.title')}
          message={t('pay.compromised.message')}
        />
      )}
      <ListCard>
        <CopyRow label={t('transactions.reference')} value={reference} />
        {isPayable && payNowPayload ? (
          <CopyRow label={t('pay.transfer.uen')} value={uen} />
        ) : null}
        {isPayable && (
          <CopyRow
            label={t('pay.transfer.account', { bankName })}
            value={bankAccount}
          />
        )}
      </ListCard>
      <ErrorNotice error={sharing.error} />
      {isPayable && (
        <Columns>
          {payNowPayload ? (
            <Button
              label={t('pay.transfer.saveCode')}
              icon={Download}
              onPress={sharing.saveQrCode}
            />
          ) : null}
          <Button
            label={t('pay.transfer.share')}
            icon={Share2}
            variant="secondary"
            onPress={sharing.shareDetails}
          />
        </Columns>
      )}
      <CancelTransfer payment={payment} />
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: radii.card, overflow: 'hidden' },
});
