import type { ScheduleRow } from '@lunas/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, sizes } from '../../../theme';
import { CardSegment, ListRow, Touchable } from '../../ui';
import { SchedulePage } from './SchedulePage';

interface ExpandableScheduleProps {
  rows: readonly ScheduleRow[];
}

/** The schedule of a loan that has no dates yet. */
export function ExpandableSchedule({
  rows,
}: ExpandableScheduleProps): JSX.Element {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The rows render after the keystroke that changed them has painted.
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
      {isExpanded && <SchedulePage rows={deferredRows} />}
    </View>
  );
}
