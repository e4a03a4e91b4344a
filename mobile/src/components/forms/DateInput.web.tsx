import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { radii, space, textStyles, useTheme } from '@/theme';
import type { DateInputProps } from './date-input-props';
import { useFieldStyles } from './field-styles';

export function DateInput({
  accessibleName,
  value,
  minDate,
  maxDate,
  onChange,
}: DateInputProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const colorScheme = useColorScheme();
  return (
    <View style={styles.frame}>
      <input
        type="date"
        aria-label={accessibleName}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          paddingInline: space.lg,
          border: 0,
          borderRadius: radii.control,
          outlineColor: colors.accent,
          background: 'none',
          color: colors.text,
          colorScheme,
          fontFamily: textStyles.body.fontFamily,
          fontSize: textStyles.body.fontSize,
        }}
      />
    </View>
  );
}
