import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { createStylesHook, radii, space } from '@/theme';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const NARROW_PHONE_WIDTH = 360;

/** A narrow phone or large text needs the width for the text. */
export function useRowAvatarSize(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_PHONE_WIDTH ? 40 : 56;
}

interface RowCardProps {
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls beside the pressable area; a screen reader cannot reach nested ones. */
  actions?: ReactNode;
  isSelected?: boolean;
  children: ReactNode;
}

export function RowCard({
  onPress,
  leading,
  trailing,
  actions,
  isSelected,
  children,
}: RowCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.rowCard, isSelected && styles.selected]}>
      <Touchable
        role="button"
        onPress={onPress}
        style={[styles.body, actions ? styles.bodyBeforeActions : null]}
      >
        {leading}
        <Column fill style={styles.lines}>
          {children}
        </Column>
        {trailing}
      </Touchable>
      {actions && (
        <Column gap="xs" style={styles.actions}>
          {actions}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  rowCard: { flexDirection: 'row', padding: 0 },
  selected: { borderColor: colors.accent },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
  },
  bodyBeforeActions: { paddingRight: space.sm },
  lines: { gap: 2 },
  actions: { justifyContent: 'center', paddingVertical: space.md, paddingRight: space.md },
}));
