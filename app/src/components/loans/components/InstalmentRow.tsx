import {
  formatDate,
  formatMoney,
  type Instalment,
  type InstalmentStatus,
  type LoanState,
} from '@lunas/core';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, tones, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils';
import { ListRow, Pill, Text } from '../../ui';

type RowStatus = InstalmentStatus | 'next' | 'stopped';

const APPEARANCES: Record<RowStatus, { Icon: LucideIcon; tone: Tone }> = {
  paid: { Icon: CircleCheck, tone: 'success' },
  overdue: { Icon: CircleAlert, tone: 'danger' },
  partial: { Icon: CircleDashed, tone: 'warning' },
  due: { Icon: CircleDot, tone: 'warning' },
  next: { Icon: CircleDot, tone: 'accent' },
  stopped: { Icon: Circle, tone: 'neutral' },
  upcoming: { Icon: Circle, tone: 'neutral' },
};

interface InstalmentRowProps {
  instalment: Instalment;
  state: LoanState;
  onPress: () => void;
}

function getRowStatus(
  { seq, status }: Instalment,
  { closedOn, nextInstalment }: LoanState
): RowStatus {
  if (closedOn && (status === 'upcoming' || status === 'due')) {
    return 'stopped';
  }
  return status === 'upcoming' && seq === nextInstalment?.seq ? 'next' : status;
}

export function InstalmentRow({
  instalment,
  state,
  onPress,
}: InstalmentRowProps): JSX.Element {
  const { t } = useTranslation();
  const { principalPart, interestPart, feesDue, paidAmount, unpaidAmount } =
    instalment;
  const status = getRowStatus(instalment, state);
  const { Icon, tone } = APPEARANCES[status];
  return (
    <ListRow
      leading={<Icon size={sizes.iconLarge} color={tones[tone].foreground} />}
      title={formatDate(instalment.dueDate)}
      subtitle={joinDetails(
        t('schedule.split', {
          principal: principalPart,
          interest: interestPart,
        }),
        feesDue > 0 && t('loans.rowFee', { amount: feesDue }),
        paidAmount > 0 &&
          unpaidAmount > 0 &&
          t('loans.rowUnpaid', { amount: unpaidAmount })
      )}
      trailing={
        <>
          <Text isBold>{formatMoney(instalment.totalDue)}</Text>
          <Pill label={t(`loans.instalmentStatus.${status}`)} tone={tone} />
        </>
      }
      onPress={onPress}
    />
  );
}
