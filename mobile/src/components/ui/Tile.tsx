import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, space, type ToneName } from '@/theme';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import type { Icon } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export interface TileSymbol {
  icon: Icon;
  tone: ToneName;
}

interface TileProps extends TileSymbol {
  title: string;
  caption: string;
  onPress: () => void;
  isCompact?: boolean;
  cornerIcon?: Icon;
}

export function Tile({
  icon,
  tone,
  title,
  caption,
  onPress,
  isCompact,
  cornerIcon,
}: TileProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable role="button" onPress={onPress} style={styles.tile}>
        <IconDisc icon={icon} tone={tone} size={isCompact ? 48 : 56} />
        <Column gap="xs" style={styles.texts}>
          <Text variant={isCompact ? 'label' : 'rowTitle'} isCentred>
            {title}
          </Text>
          <Text variant="caption" color="muted" isCentred>
            {caption}
          </Text>
        </Column>
        {cornerIcon && (
          <View style={styles.corner}>
            <IconDisc icon={cornerIcon} tone="neutral" size={30} />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radii.card,
  },
  texts: { alignSelf: 'stretch' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
