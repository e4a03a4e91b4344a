import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value: selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selectedValue && styles.selected]}
        >
          <Text variant="rowTitle" color={value === selectedValue ? 'accent' : 'muted'} isCentred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
