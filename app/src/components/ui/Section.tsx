import type { JSX, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): JSX.Element {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
