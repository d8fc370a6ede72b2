import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason, useToday, type LoanWithState } from '../../../hooks';
import { describeRelativeDate } from '../../../utils';
import { NoLoans, isLoanOpen, listPayableLoans } from '../../loans';
import {
  BigAmount,
  Button,
  Columns,
  HeroCard,
  Text,
  Touchable,
} from '../../ui';

interface NextInstalmentProps {
  loans: LoanWithState[];
}

export function NextInstalment({
  loans,
}: NextInstalmentProps): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const offlineReason = useOfflineReason('pay');
  const payableLoans = listPayableLoans(loans);
  const openLoans = payableLoans.filter(isLoanOpen);
  // An overdue loan has its own alert, so it is shown here only when there is no other.
  const loan =
    openLoans.find(({ state }) => state.status === 'active') ?? openLoans[0];

  if (!loan?.state.nextInstalment) {
    // A borrower who owes on a closed loan is not invited to apply.
    return payableLoans.length > 0 ? null : (
      <NoLoans scope={loans.length === 0 ? 'none' : 'active'} />
    );
  }
  const { pendingPayment } = loan;
  const date = loan.state.nextInstalment.dueDate;
  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
      >
        <HeroCard>
          <Text color="muted">
            {loan.state.status === 'overdue'
              ? t('home.oldestUnpaid')
              : t('home.nextInstalment')}
          </Text>
          <BigAmount amount={loan.state.nextInstalmentAmount} />
          <Text color="secondary" isCentered>
            {t('home.nextDue', {
              loanName: t(`common.loanName.${loan.loanType}`),
              date,
              relativeDate: describeRelativeDate(date, today),
            })}
          </Text>
        </HeroCard>
      </Touchable>
      {offlineReason ? (
        <Text variant="small" color="secondary" isCentered>
          {offlineReason}
        </Text>
      ) : null}
      <Columns>
        {pendingPayment ? (
          <Button
            label={t('home.pending')}
            icon={Clock}
            onPress={() =>
              navigation.navigate('Payment', {
                transactionId: pendingPayment.id,
              })
            }
          />
        ) : (
          <Button
            label={t('pay.title')}
            icon={Wallet}
            variant="pay"
            isDisabled={offlineReason !== undefined}
            onPress={() =>
              navigation.navigate('PayLoan', {
                loanId: loan.id,
                option: 'next_instalment',
              })
            }
          />
        )}
        <Button
          label={t('calculator.title')}
          icon={Calculator}
          variant="secondary"
          onPress={() => navigation.navigate('Calculator')}
        />
      </Columns>
    </>
  );
}
