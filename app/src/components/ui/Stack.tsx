import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme';

interface StackProps {
  children: ReactNode;
  gap?: keyof typeof spacing;
}

export function Stack({ children, gap = 'lg' }: StackProps): JSX.Element {
  return <View style={{ gap: spacing[gap] }}>{children}</View>;
}
