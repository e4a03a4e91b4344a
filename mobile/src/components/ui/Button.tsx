import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStylesHook, radii, sizes, space, useTheme } from '@/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  outline: 'accent',
  plain: 'accent',
  danger: 'page',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: Icon;
  /** Replaces `label` for screen readers where it would be ambiguous. */
  accessibleName?: string;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  accessibleName = label,
  isBusy = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colorName = CONTENT_COLORS[variant];
  const color = useTheme().colors[colorName];
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && ButtonIcon && <ButtonIcon size={18} color={color} />}
      <Text variant="rowTitle" color={colorName} isCentred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1.5, borderColor: colors.hairline },
  plain: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  danger: { backgroundColor: colors.danger },
}));
