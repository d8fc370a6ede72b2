import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  isLarge,
}: IconTileProps): JSX.Element {
  const { background, foreground } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: background },
      ]}
    >
      <Icon size={isLarge ? sizes.iconHero : sizes.icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {
    width: sizes.iconTileHero,
    height: sizes.iconTileHero,
    borderRadius: radii.round,
  },
});
