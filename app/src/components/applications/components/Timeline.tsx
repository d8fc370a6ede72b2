import type { Application } from '@lunas/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, sizes, tones } from '../../../theme';
import { ListCard, ListRow, Section } from '../../ui';
import { describeStatus } from '../utils/describeStatus';

interface TimelineProps {
  history: Application['history'];
}

export function Timeline({ history }: TimelineProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Section title={t('applications.timeline')}>
      <ListCard>
        {[...history].reverse().map(({ status, at, note }, index) => {
          const { label, tone } = describeStatus(status);
          const time = t('common.dateAndTime', { at });
          return (
            <ListRow
              key={history.length - index}
              leading={
                index === 0 ? (
                  <CircleDot
                    size={sizes.iconLarge}
                    color={tones[tone].foreground}
                  />
                ) : (
                  <CircleCheck size={sizes.iconLarge} color={colors.success} />
                )
              }
              title={label}
              subtitle={note ? `${time}\n${note}` : time}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
