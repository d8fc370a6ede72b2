import type { JSX } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  isCentered?: boolean;
}

export function Stat({ label, value, isCentered }: StatProps): JSX.Element {
  return (
    <View accessible>
      <Text variant="caption" color="muted" isCentered={isCentered}>
        {label}
      </Text>
      <Text isBold isCentered={isCentered}>
        {value}
      </Text>
    </View>
  );
}
