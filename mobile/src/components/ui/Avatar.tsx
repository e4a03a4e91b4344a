import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';
import { getToneForName } from '@/theme/name-tone';
import { Text } from './Text';

interface AvatarProps {
  /** Without titles, because its first and last word give the initials. */
  name: string;
  photoUrl?: string | null;
  size: number;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The initials stay below the photo, so they show while it loads and when it fails. */
export function Avatar({ name, photoUrl, size }: AvatarProps): ReactNode {
  const { background, foreground } = useTheme().tones[getToneForName(name)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant="section"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size / 3, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? <Image source={photoUrl} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
