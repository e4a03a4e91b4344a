import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column {...stackProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
