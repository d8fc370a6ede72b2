import {
  formatMoney,
  getOptionAmount,
  type FixedPaymentOption,
  type LoanState,
} from '@lunas/core';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../locales/i18n';
import { spacing } from '../../../theme';
import { countInstalmentsWithStatus, listFixedOptions } from '../../loans';
import { ListCard, MoneyField, RadioRow, Text } from '../../ui';
import type { PaymentSelection } from '../hooks/usePaymentSelection';

interface PaymentOptionsProps {
  state: LoanState;
  selection: PaymentSelection;
}

function describeOption(
  state: LoanState,
  option: FixedPaymentOption
): string | undefined {
  const date = state.nextInstalment?.dueDate;
  switch (option) {
    case 'overdue_total':
      return t('pay.overdueCount', {
        count: countInstalmentsWithStatus(state, 'overdue'),
      });
    case 'next_instalment':
      return state.overdueTotal > 0
        ? t('pay.wasDue', { date })
        : t('pay.due', { date });
    case 'full_settlement':
      return undefined;
  }
}

export function PaymentOptions({
  state,
  selection,
}: PaymentOptionsProps): JSX.Element {
  const isCustom = selection.option === 'custom';
  const customRow = (
    <RadioRow
      title={t('pay.option.custom')}
      isSelected={isCustom}
      onSelect={() => selection.selectOption('custom')}
    />
  );
  return (
    <ListCard role="radiogroup" aria-label={t('pay.options')}>
      {listFixedOptions(state).map((option) => (
        <RadioRow
          key={option}
          title={t(`pay.option.${option}`)}
          subtitle={describeOption(state, option)}
          trailing={
            <Text isBold color={option === 'overdue_total' ? 'danger' : 'text'}>
              {formatMoney(getOptionAmount(state, option))}
            </Text>
          }
          isSelected={option === selection.option}
          onSelect={() => selection.selectOption(option)}
        />
      ))}
      <View style={styles.custom}>
        {isCustom ? (
          <MoneyField
            inlineLabel={customRow}
            label={t('pay.customAmount')}

            autoFocus
            value={selection.customText}
            error={selection.customError}
            onChange={selection.setCustomText}
          />
        ) : (
          customRow
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ custom: { paddingVertical: spacing.sm } });
