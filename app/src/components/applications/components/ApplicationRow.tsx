import { formatMoney, type Application } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTenure, joinDetails } from '../../../utils';
import { ListRow, Pill } from '../../ui';
import { describeStatus } from '../utils/describeStatus';
import { getValidOffer } from '../utils/getValidOffer';

interface ApplicationRowProps {
  application: Application;
}

export function ApplicationRow({
  application,
}: ApplicationRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = describeStatus(application.status);
  const terms = getValidOffer(application) ?? application;
  return (
    <ListRow
      icon={FileText}
      tone={status.tone}
      title={t('applications.rowTitle', {
        loanName: t(`common.loanName.${application.loanType}`),
      })}
      subtitle={joinDetails(formatMoney(terms.amount), describeTenure(terms))}
      trailing={<Pill {...status} />}
      onPress={() =>
        navigation.navigate('ApplicationDetail', {
          applicationId: application.id,
        })
      }
    />
  );
}
