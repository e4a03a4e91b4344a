import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, useTheme } from '@/theme';
import type { Icon } from './icons';
import { Text } from './Text';

interface IconLineProps {
  icon: Icon;
  color?: keyof Colors;
  children: ReactNode;
}

/** One small fact on a card. */
export function IconLine({ icon: LineIcon, color = 'muted', children }: IconLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <LineIcon size={14} color={colors[color]} />
      </View>
      <Text variant="caption" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, marginTop: 2, maxWidth: '100%' },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
