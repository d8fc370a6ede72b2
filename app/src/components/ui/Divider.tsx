import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';

export function Divider(): JSX.Element {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    height: sizes.border,
    backgroundColor: colors.line,
  },
});
