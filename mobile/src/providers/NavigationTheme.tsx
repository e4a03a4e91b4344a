import { DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useTheme } from '@/theme';

/** Colours what shows behind the screens during a transition or a rotation. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const background = useTheme().colors.page;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
