import { formatMoney, parseMoney } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../stores/draftStore';
import { joinDetails } from '../../../utils';
import { ListRow, Text } from '../../ui';

interface DraftRowProps {
  draft: Draft;
}

export function DraftRow({ draft: { values } }: DraftRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = parseMoney(values.amount);
  return (
    <ListRow
      icon={FilePenLine}
      title={t('apply.draft.title')}
      subtitle={joinDetails(
        t(`common.loanName.${values.loanType}`),
        !amount.error && formatMoney(amount.value)
      )}
      trailing={<Text color="accent">{t('apply.draft.resume')}</Text>}
      onPress={() => navigation.navigate('Apply')}
    />
  );
}
