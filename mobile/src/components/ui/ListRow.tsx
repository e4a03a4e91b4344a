import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, space, useTheme } from '@/theme';
import { Card } from './Card';
import type { Icon } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  text: string;
  /** Names the value in `text`, which then becomes selectable. */
  label?: string;
  icon?: Icon;
  trailing?: ReactNode;
  isDestructive?: boolean;
  children?: ReactNode;
}

export function ListRow({
  text,
  label,
  icon: RowIcon,
  trailing,
  isDestructive,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.row}>
      {RowIcon && <RowIcon size={20} color={isDestructive ? colors.danger : colors.muted} />}
      <Column fill style={styles.lines}>
        {label !== undefined && (
          <Text variant="caption" color="muted">
            {label}
          </Text>
        )}
        <Text
          variant="body"
          color={isDestructive ? 'danger' : 'text'}
          selectable={label !== undefined}
          style={styles.text}
        >
          {text}
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: sizes.field, paddingVertical: space.md },
  lines: { gap: 2 },
  text: { fontSize: 15, lineHeight: 22 },
  group: { paddingVertical: space.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
