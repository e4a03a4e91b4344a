import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, space, useTheme } from '@/theme';
import { type Icon, X } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Partial<Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'>> {
  label: string;
  onPress: () => void;
  icon?: Icon;
  isActive?: boolean;
  isRemovable?: boolean;
}

export function Pill({
  label,
  icon: PillIcon,
  isActive,
  isRemovable,
  ...touchableProps
}: PillProps): ReactNode {
  const styles = useStyles();
  const colorName = isActive ? 'accent' : 'text';
  const color = useTheme().colors[colorName];
  return (
    <Touchable role="button" {...touchableProps} style={styles.target}>
      <Row style={[styles.pill, isActive && styles.active]}>
        {PillIcon && (
          <View>
            <PillIcon size={15} color={color} />
          </View>
        )}
        <Text variant="label" color={colorName} style={styles.label}>
          {label}
        </Text>
        {isRemovable && (
          <View>
            <X size={15} color={color} />
          </View>
        )}
      </Row>
    </Touchable>
  );
}

/** A pill's touch target is taller than its outline, which spaces the rows. */
export function PillGroup({
  children,
  radioLabel,
}: {
  children: ReactNode;
  radioLabel?: string;
}): ReactNode {
  return (
    <Row
      wrap
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      style={{ columnGap: space.sm }}
    >
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
  pill: {
    gap: 6,
    minHeight: sizes.touchTarget - 2 * space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
