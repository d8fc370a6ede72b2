import {
  DEFAULT_EARLY_FEE_FREE_DAYS,
  LOAN_TYPES,
  MAX_LATE_FEE,
  MAX_LOAN_AMOUNT,
  MIN_LOAN_AMOUNT,
  RATE_CAP,
  estimateLoan,
  formatMoney,
  getDefaultRate,
  type LoanTerms,
} from '@lunas/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { describeTenure } from '../../utils';
import { CostRows, PricingRows } from '../schedule';
import {
  Button,
  Card,
  FigureRow,
  ListCard,
  Notice,
  Paragraph,
  Screen,
  Section,
  Text,
} from '../ui';
import { LoanTypeRow } from './components/LoanTypeRow';

const EXAMPLE_TERMS: Omit<LoanTerms, 'startDate'> = {
  loanType: 'personal',
  principal: 10_000_00,
  annualRate: getDefaultRate('personal'),
  tenure: 24,
  tenureUnit: 'month',
  lateFee: MAX_LATE_FEE,
  earlyFeePct: 2_00,
  earlyFeeFreeDays: DEFAULT_EARLY_FEE_FREE_DAYS,
};

const RULES = ['interest', 'order', 'late', 'early', 'ceiling'] as const;

export function LoanTermsScreen({
  navigation,
}: ScreenProps<'LoanTerms'>): JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen title={t('terms.title')} isLocal>
      <Notice
        icon={ShieldCheck}
        title={t('terms.capTitle', { cap: RATE_CAP })}
        message={t('terms.capMessage', { cap: RATE_CAP })}
      />
      <Section title={t('terms.types')}>
        <ListCard>
          {LOAN_TYPES.map((loanType) => (
            <LoanTypeRow key={loanType} loanType={loanType} />
          ))}
        </ListCard>
        <Text variant="small" color="muted">
          {t('terms.amounts', { min: MIN_LOAN_AMOUNT, max: MAX_LOAN_AMOUNT })}
        </Text>
      </Section>
      <Section title={t('terms.example')}>
        <Card>
          <FigureRow
            label={t('common.loanName.personal')}
            value={formatMoney(EXAMPLE_TERMS.principal)}
            hint={t('terms.exampleHint', {
              tenure: describeTenure(EXAMPLE_TERMS),
            })}
          />
          <PricingRows terms={EXAMPLE_TERMS} />
          <CostRows estimate={estimateLoan(EXAMPLE_TERMS)} />
        </Card>
        <Button
          label={t('terms.tryOwnFigures')}
          variant="link"
          onPress={() => navigation.navigate('Calculator')}
        />
      </Section>
      <Section title={t('terms.rules')}>
        <Card>
          {RULES.map((rule) => (
            <Paragraph
              key={rule}
              title={t(`terms.rule.${rule}.title`)}
              text={t(`terms.rule.${rule}.text`, {
                maxLateFee: MAX_LATE_FEE,
                freeDays: DEFAULT_EARLY_FEE_FREE_DAYS,
              })}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
