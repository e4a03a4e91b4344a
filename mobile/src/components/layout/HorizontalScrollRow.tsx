import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';

/** A row that scrolls horizontally through the screen's gutters. */
export function HorizontalScrollRow({
  gap,
  children,
}: {
  gap: keyof typeof space;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={{ gap: space[gap], paddingHorizontal: space.gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, marginHorizontal: -space.gutter } });
