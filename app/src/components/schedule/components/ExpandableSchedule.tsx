import { formatMoney, type ScheduleRow } from '@lunas/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useDeferredValue, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, sizes } from '../../../theme';
import { CardSegment, ListRow, Text, Touchable } from '../../ui';

interface ScheduleProps {
  rows: readonly ScheduleRow[];
}

const ScheduleRows = memo(({ rows }: ScheduleProps) => {
  const { t } = useTranslation();
  return rows.map(
    ({ seq, amount, principalPart, interestPart, closingBalance }) => (
      <CardSegment key={seq} isFirst={false} isLast={seq === rows.length}>
        <ListRow
          title={
            rows.length === 1
              ? t('schedule.onlyInstalment')
              : t('schedule.month', { seq })
          }
          subtitle={t('schedule.split', {
            principal: principalPart,
            interest: interestPart,
          })}
          trailing={
            <>
              <Text isBold>{formatMoney(amount)}</Text>
              <Text variant="caption" color="muted">
                {t('schedule.balance', { amount: closingBalance })}
              </Text>
            </>
          }
        />
      </CardSegment>
    )
  );
});

/** The schedule of a loan that has no dates yet. */
export function ExpandableSchedule({ rows }: ScheduleProps): JSX.Element {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Up to 120 rows render after the keystroke that changed them has painted.
  const deferredRows = useDeferredValue(rows);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <CardSegment isFirst isLast={!isExpanded}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <ListRow
            title={t('schedule.toggle', { count: rows.length })}
            trailing={<Chevron size={sizes.icon} color={colors.muted} />}
          />
        </Touchable>
      </CardSegment>
      {isExpanded && <ScheduleRows rows={deferredRows} />}
    </View>
  );
}
