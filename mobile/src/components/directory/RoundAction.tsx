import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type IconButtonProps, IconDisc, Text, Touchable } from '@/components/ui';
import { radii } from '@/theme';

export function RoundAction({
  label,
  accessibleName,
  onPress,
  ...discProps
}: Omit<IconButtonProps, 'isBusy'> & { label: string }): ReactNode {
  return (
    <Touchable role="button" aria-label={accessibleName} onPress={onPress} style={styles.action}>
      <IconDisc size={52} {...discProps} />
      <Text variant="label" isCentred maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 6, maxWidth: 104, borderRadius: radii.control },
});
