import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useCallback, useState } from 'react';
import { Platform, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { CalendarDays } from '@/components/ui/icons';
import { formatPlainDate } from '@/lib/format/dates';
import { useTheme } from '@/theme';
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
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // Android's dialog jumps back to `value` whenever one of its callbacks changes.
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      setIsPickerOpen(false);
      // The local calendar day that the picker showed; toISOString would give the day in UTC.
      onChange(formatISO(date, { representation: 'date' }));
    },
    [onChange],
  );

  return (
    <>
      <Touchable
        role="button"
        aria-label={`${accessibleName}: ${formatPlainDate(value)}`}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={styles.frame}
      >
        <View style={styles.icon}>
          <CalendarDays size={20} color={colors.muted} />
        </View>
        <Text style={styles.input}>{formatPlainDate(value)}</Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={colors.accent}
          value={parseISO(value)}
          minimumDate={parseISO(minDate)}
          maximumDate={parseISO(maxDate)}
          onValueChange={handleValueChange}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
