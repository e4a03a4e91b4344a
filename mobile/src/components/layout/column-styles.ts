import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

const column = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.column,
  paddingHorizontal: space.gutter,
} as const;

/** The centred column that headers, fixed controls and scrolling content share. */
export const columnStyles = StyleSheet.create({
  column,
  scrollContent: { ...column, paddingTop: space.sm, paddingBottom: space.section },
});
