import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Skeleton } from '../../src/services/native/Skeleton';
import { colors, radii, spacing } from '../../src/theme';

jest.useFakeTimers();

function getStyle(node) {
  return StyleSheet.flatten(node.props.style);
}

test('the skeleton is a spaced column of rounded blocks', () => {
  render(<Skeleton blockHeights={[168, 72]} />);

  const column = screen.toJSON().children[0].children[0];
  const block = { backgroundColor: colors.card, borderRadius: radii.card };
  expect(getStyle(column).gap).toBe(spacing.lg);
  expect(column.children.map(getStyle)).toMatchObject([
    { ...block, height: 168 },
    { ...block, height: 72 },
  ]);
});

test('the shimmer fills the skeleton', () => {
  render(<Skeleton blockHeights={[168]} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 350, height: 168 } },
  });
  expect(getStyle(screen.UNSAFE_getByType(LinearGradient))).toMatchObject(
    StyleSheet.absoluteFill
  );
});
