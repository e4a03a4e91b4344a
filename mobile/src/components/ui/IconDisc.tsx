import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type ToneName, useTheme } from '@/theme';
import type { Icon } from './icons';

export interface IconDiscProps {
  icon: Icon;
  /** `solid` marks the main action, and `bare` has no disc. */
  tone?: ToneName | 'solid' | 'bare';
  size?: number;
  isIconFilled?: boolean;
}

export function IconDisc({
  icon: DiscIcon,
  tone = 'accent',
  size = sizes.touchTarget,
  isIconFilled = false,
}: IconDiscProps): ReactNode {
  const { colors, tones } = useTheme();
  const { background, foreground } = {
    ...tones,
    solid: { background: colors.accent, foreground: colors.onAccent },
    bare: { background: 'transparent', foreground: tones.neutral.foreground },
  }[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: background }]}
    >
      <DiscIcon
        size={Math.round(size * 0.46)}
        color={foreground}
        fill={isIconFilled ? foreground : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
