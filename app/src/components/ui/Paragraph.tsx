import type { JSX } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface ParagraphProps {
  title: string;
  text: string;
}

export function Paragraph({ title, text }: ParagraphProps): JSX.Element {
  return (
    <Stack gap="xxs">
      <Text role="heading" isBold>
        {title}
      </Text>
      <Text variant="small" color="secondary">
        {text}
      </Text>
    </Stack>
  );
}
