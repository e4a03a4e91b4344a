import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Colors, type TextStyleName, textStyles, useTheme } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextStyleName;
  color?: keyof Colors;
  isCentred?: boolean;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = 'detail',
  color = 'text',
  isCentred = false,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], maxWidth: '100%' },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
