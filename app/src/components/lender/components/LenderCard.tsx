import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLender } from '../../../hooks';
import { ListCard, ListRow, QueryFallback } from '../../ui';
import { dialPhone } from '../utils/dialPhone';

export function LenderCard(): JSX.Element {
  const { t } = useTranslation();
  const lenderQuery = useLender();
  if (!lenderQuery.data) {
    return <QueryFallback query={lenderQuery} layout="list" />;
  }
  const { name, licence, address, phone } = lenderQuery.data;
  return (
    <ListCard>
      <ListRow
        icon={ShieldCheck}
        title={name}
        subtitle={t('lender.licence', { licence })}
      />
      <ListRow icon={MapPin} title={address} subtitle={t('lender.address')} />
      <ListRow
        icon={Phone}
        title={phone}
        subtitle={t('lender.phone')}
        onPress={() => dialPhone(phone)}
      />
    </ListCard>
  );
}
