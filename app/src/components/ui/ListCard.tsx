import { Children, isValidElement, type JSX } from 'react';
import { View, type ViewProps } from 'react-native';
import { CardSegment } from './CardSegment';

/** A card of rows with lines between them. */
export function ListCard({
  children,
  ...props
}: ViewProps): JSX.Element | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
