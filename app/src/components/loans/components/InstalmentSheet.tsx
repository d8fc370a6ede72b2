import { formatMoney, splitPaidAmount, type Instalment } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanWithState } from '../../../hooks';
import { Divider, FigureRow, Sheet, Stack, Text } from '../../ui';
import { describeInterest } from '../utils/describeInterest';

interface InstalmentSheetProps {
  loan: LoanWithState;
  instalment: Instalment;
  isVisible: boolean;
  onClose: () => void;
}

/** The calculation and the paid amount of one instalment. */
export function InstalmentSheet({
  loan,
  instalment,
  ...sheetProps
}: InstalmentSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { state } = loan;
  const { seq, paidAmount } = instalment;
  const fee = state.fees.find(
    (candidate) => candidate.seq === seq && !candidate.isWaived
  );
  const isLast = seq === state.instalments.length;

  return (
    <Sheet
      {...sheetProps}
      title={t('loans.instalment.title', {
        seq,
        count: state.instalments.length,
      })}
    >
      <Stack gap="md">
        <Text color="secondary">
          {t('loans.instalment.due', { date: instalment.dueDate })}
        </Text>
        <FigureRow
          label={t('loans.instalment.balance')}
          value={formatMoney(instalment.openingBalance)}
          hint={t('loans.instalment.balanceHint', {
            date: instalment.periodStartDate,
          })}
        />
        <Divider />
        <FigureRow
          label={t('common.interest')}
          value={formatMoney(instalment.interestPart)}
          hint={describeInterest(loan, instalment)}
        />
        <FigureRow
          label={t('common.principal')}
          value={formatMoney(instalment.principalPart)}
          hint={
            isLast
              ? t('loans.instalment.principalLastHint')
              : t('loans.instalment.principalHint', {
                  amount: instalment.amount,
                })
          }
        />
        {fee && (
          <FigureRow
            label={t(`loans.fees.kind.${fee.kind}`)}
            value={formatMoney(fee.amount)}
            hint={t('loans.fees.chargedOn', { date: fee.chargedOn })}
          />
        )}
        <FigureRow
          label={t('common.total')}
          value={formatMoney(instalment.totalDue)}
          isTotal
        />
        <Divider />
        <FigureRow
          label={t('loans.instalment.paid')}
          value={formatMoney(paidAmount)}
          hint={
            paidAmount > 0
              ? t(
                  'loans.instalment.paidHint',
                  splitPaidAmount(state, instalment)
                )
              : undefined
          }
        />
        <FigureRow
          label={t('loans.instalment.unpaid')}
          value={formatMoney(instalment.unpaidAmount)}
          isTotal
        />
      </Stack>
    </Sheet>
  );
}
