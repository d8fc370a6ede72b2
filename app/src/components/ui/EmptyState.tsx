import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import type { Tone } from '../../theme';
import { HeroCard } from './HeroCard';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): JSX.Element {
  return (
    <Stack>
      <HeroCard>
        <IconTile icon={icon} tone={tone} isLarge />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </HeroCard>
      {children}
    </Stack>
  );
}
