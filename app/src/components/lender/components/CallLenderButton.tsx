import Phone from 'lucide-react-native/icons/phone';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLender } from '../../../hooks';
import { Button } from '../../ui';
import { dialPhone } from '../utils/dialPhone';

export function CallLenderButton(): JSX.Element | null {
  const { t } = useTranslation();
  const phone = useLender().data?.phone;
  return phone ? (
    <Button
      label={t('lender.call', { phone })}
      icon={Phone}
      variant="secondary"
      onPress={() => dialPhone(phone)}
    />
  ) : null;
}
