import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequest, useProfile } from '../../hooks';
import { useServices } from '../../runtime';
import { SignOutRow } from '../account';
import { LenderCard } from '../lender';
import { ListCard, ListRow, Pill, Screen, Section, Text } from '../ui';

export function MoreScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const profile = useProfile().data;
  const deletionRequest = useDeletionRequest().data;

  return (
    <Screen isTab isRefreshable title={t('common.tabs.More')}>
      <ListCard>
        <ListRow
          icon={User}
          title={t('profile.title')}
          subtitle={profile?.email}
          trailing={
            profile?.complete === false && (
              <Pill tone="warning" label={t('more.profileIncomplete')} />
            )
          }
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={Bell}
          title={t('reminders.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
      <Section title={t('more.borrowing')}>
        <ListCard>
          <ListRow
            icon={Receipt}
            title={t('transactions.title')}
            onPress={() => navigation.navigate('Transactions')}
          />
          <ListRow
            icon={FileText}
            title={t('applications.title')}
            onPress={() => navigation.navigate('Applications')}
          />
          <ListRow
            icon={Calculator}
            title={t('calculator.title')}
            onPress={() => navigation.navigate('Calculator')}
          />
          <ListRow
            icon={ScrollText}
            title={t('terms.title')}
            onPress={() => navigation.navigate('LoanTerms')}
          />
        </ListCard>
      </Section>
      <Section title={t('more.lender')}>
        <LenderCard />
      </Section>
      <Section title={t('more.account')}>
        <ListCard>
          <SignOutRow />
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('account.deletion.title')}
            trailing={
              deletionRequest && (
                <Pill tone="warning" label={t('account.deletion.requested')} />
              )
            }
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      <Text variant="caption" color="muted" isCentered>
        {t('more.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
