import { formatMoney, type LoanState } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, tones } from '../../../theme';
import { Button, ListRow, Text } from '../../ui';
import type { ScheduleItem } from '../utils/scheduleItems';
import { InstalmentRow } from './InstalmentRow';

interface ScheduleItemRowProps {
  item: ScheduleItem;
  state: LoanState;
  onShowEarlier: () => void;
  onSelectInstalment: (seq: number) => void;
}

export function ScheduleItemRow({
  item,
  state,
  onShowEarlier,
  onSelectInstalment,
}: ScheduleItemRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (item.kind) {
    case 'earlier':
      return (
        <Button
          label={t('loans.showEarlier', { count: item.hiddenCount })}
          variant="link"
          onPress={onShowEarlier}
        />
      );
    case 'extra':
      return (
        <ListRow
          leading={
            <TrendingDown
              size={sizes.iconLarge}
              color={tones.success.foreground}
            />
          }
          title={t('loans.extraPrincipal')}
          subtitle={t('loans.extraPrincipalHint', { date: item.extra.date })}
          trailing={
            <Text isBold color="success">
              {formatMoney(item.extra.amount)}
            </Text>
          }
          onPress={() =>
            navigation.navigate('Payment', {
              transactionId: item.extra.paymentId,
            })
          }
        />
      );
    case 'instalment':
      return (
        <InstalmentRow
          instalment={item.instalment}
          state={state}
          onPress={() => onSelectInstalment(item.instalment.seq)}
        />
      );
  }
}
