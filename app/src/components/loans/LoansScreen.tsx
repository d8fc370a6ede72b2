import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoans } from '../../hooks';
import {
  Button,
  IconButton,
  ListScreen,
  QueryFallback,
  SegmentedControl,
  useHasLargeText,
} from '../ui';
import { LoanCard } from './components/LoanCard';
import { NoLoans } from './components/NoLoans';
import { isLoanOpen, listPayableLoans } from './utils/selectors';

const TABS = ['active', 'closed'] as const;

export function LoansScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loansQuery = useLoans();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const hasLargeText = useHasLargeText();
  const transactionsLink = {
    label: t('transactions.title'),
    onPress: () => navigation.navigate('Transactions'),
  };
  const allLoans = loansQuery.data ?? [];
  const loans =
    tab === 'active'
      ? listPayableLoans(allLoans).filter(isLoanOpen)
      : allLoans.filter((loan) => !isLoanOpen(loan));

  return (
    <ListScreen
      isTab
      title={t('common.tabs.Loans')}
      headerAction={
        hasLargeText ? (
          <IconButton {...transactionsLink} icon={Receipt} />
        ) : (
          <Button {...transactionsLink} variant="link" />
        )
      }
      list={{
        data: loans,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <LoanCard loan={item} />,
      }}
    >
      <SegmentedControl
        label={t('loans.filter')}
        options={TABS}
        getOptionLabel={(option) => t(`loans.tab.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {!loansQuery.data && <QueryFallback query={loansQuery} layout="list" />}
      {loansQuery.data && loans.length === 0 && (
        <NoLoans scope={allLoans.length === 0 ? 'none' : tab} />
      )}
    </ListScreen>
  );
}
