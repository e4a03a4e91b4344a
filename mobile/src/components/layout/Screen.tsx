import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme';

export interface ScreenProps {
  /** False above the tabs, where the screen itself must clear the home bar. */
  hasTabBar?: boolean;
  /** True when a field sits at the bottom, outside any scroll view. */
  hasPinnedInput?: boolean;
  children: ReactNode;
}

export function Screen({
  hasTabBar = true,
  hasPinnedInput = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  // iOS scroll views make room for the keyboard themselves; edge-to-edge Android never does.
  const needsKeyboardPadding = hasPinnedInput || Platform.OS === 'android';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={useIsFocused() && needsKeyboardPadding}
      style={styles.screen}
    >
      <View role="main" style={[styles.screen, insets]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
