import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';

interface NothingToPayStateProps {
  hasOtherLoans: boolean;
  onPayOtherLoan: () => void;
}

export function NothingToPayState({
  hasOtherLoans,
  onPayOtherLoan,
}: NothingToPayStateProps): JSX.Element {
  const { t } = useTranslation();
  const textKey = hasOtherLoans ? 'settled' : 'empty';
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t(`pay.${textKey}.title`)}
      message={t(`pay.${textKey}.message`)}
    >
      {hasOtherLoans && (
        <Button label={t('pay.settled.other')} onPress={onPayOtherLoan} />
      )}
    </EmptyState>
  );
}
