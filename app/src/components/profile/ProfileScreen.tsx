import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { Button, Notice, QueryFallback, Screen } from '../ui';
import { IncomeFields } from './components/IncomeFields';
import { PersonalFields } from './components/PersonalFields';
import { ProfileChangesGuard } from './components/ProfileChangesGuard';
import { ProfileForm } from './components/ProfileForm';
import { ProfileSubmitButton } from './components/ProfileSubmitButton';

export function ProfileScreen({
  route,
  navigation,
}: ScreenProps<'Profile'>): JSX.Element {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const reason = route.params?.reason;

  if (!profile) {
    return (
      <Screen title={t('profile.title')}>
        <QueryFallback query={profileQuery} layout="list" />
      </Screen>
    );
  }
  return (
    <ProfileForm profile={profile}>
      <ProfileChangesGuard />
      <Screen
        title={profile.complete ? t('profile.title') : t('profile.setupTitle')}
        headerAction={
          reason === 'firstSignIn' && (
            <Button
              label={t('profile.later')}
              variant="link"
              onPress={navigation.goBack}
            />
          )
        }
        footer={
          <ProfileSubmitButton
            label={t('profile.save')}
            onSaved={
              reason === 'apply'
                ? () => navigation.replace('Apply')
                : navigation.goBack
            }
          />
        }
      >
        {reason && <Notice message={t(`profile.intro.${reason}`)} />}
        <PersonalFields />
        <IncomeFields />
      </Screen>
    </ProfileForm>
  );
}
