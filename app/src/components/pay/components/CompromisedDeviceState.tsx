import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLender, type LoanWithState } from '../../../hooks';
import { LenderCard } from '../../lender';
import { Card, EmptyState, FigureRow, Section, Text } from '../../ui';

interface CompromisedDeviceStateProps {
  loans: LoanWithState[];
}

export function CompromisedDeviceState({
  loans,
}: CompromisedDeviceStateProps): JSX.Element {
  const { t } = useTranslation();
  const lender = useLender().data;
  return (
    <EmptyState
      icon={ShieldAlert}
      tone="danger"
      title={t('pay.compromised.title')}
      message={t('pay.compromised.message')}
    >
      {lender && (
        <Section title={t('pay.compromised.alternatives')}>
          <Card>
            <Text color="secondary">
              {t('pay.compromised.instructions', { ...lender })}
            </Text>
            {loans.map(
              ({ id, loanType, accountNumber, principal, startDate }) => (
                <FigureRow
                  key={id}
                  label={t(`common.loanName.${loanType}`)}
                  value={accountNumber}
                  hint={t('loans.borrowed', {
                    amount: principal,
                    date: startDate,
                  })}
                />
              )
            )}
          </Card>
        </Section>
      )}
      <LenderCard />
    </EmptyState>
  );
}
