import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../../navigation/types';
import { useAppointmentLists } from '../../appointments';
import { Button } from '../../ui';

export function SigningVisitButton(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isBooked = useAppointmentLists().upcoming.some(
    ({ purpose }) => purpose === 'document_signing'
  );
  return isBooked ? (
    <Button
      label={t('applications.viewSigning')}
      icon={Calendar}
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', { screen: 'Appointments' })}
    />
  ) : (
    <Button
      label={t('applications.bookSigning')}
      icon={Calendar}
      onPress={() =>
        navigation.navigate('BookAppointment', { purpose: 'document_signing' })
      }
    />
  );
}
