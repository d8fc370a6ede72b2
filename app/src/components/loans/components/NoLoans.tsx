import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Landmark from 'lucide-react-native/icons/landmark';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, EmptyState } from '../../ui';

interface NoLoansProps {
  /** Which list is empty; `none` when the borrower has never had a loan. */
  scope: 'none' | 'active' | 'closed';
}

export function NoLoans({ scope }: NoLoansProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Landmark}
      title={t(`loans.empty.${scope}.title`)}
      message={t(`loans.empty.${scope}.message`)}
    >
      {scope !== 'closed' && (
        <Columns>
          <Button
            label={t('calculator.title')}
            icon={Calculator}
            onPress={() => navigation.navigate('Calculator')}
          />
          <Button
            label={t('loans.apply')}
            icon={FilePenLine}
            variant="secondary"
            onPress={() => navigation.navigate('Apply')}
          />
        </Columns>
      )}
    </EmptyState>
  );
}
