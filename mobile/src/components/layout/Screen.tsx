import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme';

interface ScreenProps {
  /** False above the tabs, where the screen itself must clear the home bar. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ hasTabBar = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" enabled={useIsFocused()} style={styles.screen}>
      <View role="main" style={[styles.screen, insets]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
