import type { Cents } from '@lunas/core';
import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import type { Tone } from '../../../theme';
import { BigAmount, HeroCard, IconTile, Text, useAnnouncement } from '../../ui';

export interface ResultCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  amount: Cents;
  message: string | undefined;
}

export function ResultCard({
  icon,
  tone,
  title,
  amount,
  message,
}: ResultCardProps): JSX.Element {
  useAnnouncement(title);
  return (
    <HeroCard>
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <BigAmount amount={amount} />
      {message ? (
        <Text color="secondary" isCentered>
          {message}
        </Text>
      ) : null}
    </HeroCard>
  );
}
