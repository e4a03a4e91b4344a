import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and shows that it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  // Browsers activate only buttons with Space, and radios, tabs and switches need it too.
  function handleKeyDown(event: { key?: string; preventDefault: () => void }): void {
    if (event.key !== ' ' || pressableProps.role === 'button' || pressableProps.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...{ ...pressableProps, onKeyDown: handleKeyDown }}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
