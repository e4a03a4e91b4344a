import { loadAsync } from 'expo-font';
// build/subset-fonts.js writes these files whenever Metro starts.
import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export function loadFonts(): Promise<void> {
  return loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
}
