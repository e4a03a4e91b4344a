import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkTheme, lightTheme, type Theme } from './colors';

export type { Colors, ToneName } from './colors';
export { fontFamilies } from './fonts';
export { radii, sizes, space } from './metrics';
export { type TextStyleName, textStyles } from './text-styles';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each colour scheme once, and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
