import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { Icon } from '@/components/ui/icons';
import { useTheme } from '@/theme';
import { useFieldStyles } from './field-styles';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  accessibleName: string;
  ref?: Ref<TextInput>;
  icon?: Icon;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function TextBox({
  accessibleName,
  icon: BoxIcon,
  trailing,
  isInvalid,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {BoxIcon && (
        <View style={styles.icon}>
          <BoxIcon size={20} color={colors.muted} />
        </View>
      )}
      <TextInput
        aria-label={accessibleName}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}
