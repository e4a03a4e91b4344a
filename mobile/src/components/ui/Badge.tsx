import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, type ToneName, useTheme } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: ToneName }): ReactNode {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <Row style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        <Text variant="label" style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radii.badge,
  },
});
