import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoans, useProfile } from '../../hooks';
import { sizes } from '../../theme';
import { ListCard, ListRow, Logo, QueryFallback, Screen } from '../ui';
import { Alerts } from './components/Alerts';
import { NextInstalment } from './components/NextInstalment';
import { Overview } from './components/Overview';

export function HomeScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loansQuery = useLoans();
  const loans = loansQuery.data;
  const name = useProfile().data?.fullName;

  return (
    <Screen
      isTab
      isRefreshable
      title={name ? t('home.greetingWithName', { name }) : t('home.greeting')}
      headerAction={<Logo size={sizes.logoSmall} />}
    >
      {loans ? (
        <>
          <Alerts loans={loans} />
          <NextInstalment loans={loans} />
          <Overview loans={loans} />
          <ListCard>
            <ListRow
              icon={Receipt}
              tone="neutral"
              title={t('transactions.title')}
              subtitle={t('home.transactionsHint')}
              onPress={() => navigation.navigate('Transactions')}
            />
            <ListRow
              icon={FileText}
              tone="neutral"
              title={t('applications.title')}
              subtitle={t('home.applicationsHint')}
              onPress={() => navigation.navigate('Applications')}
            />
          </ListCard>
        </>
      ) : (
        <QueryFallback query={loansQuery} />
      )}
    </Screen>
  );
}
