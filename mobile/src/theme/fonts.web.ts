import regularLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semiboldLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldLatin from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import semiboldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import boldExtended from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';

export const fontFamilies = {
  regular: 'InterRegular, sans-serif',
  semibold: 'InterSemibold, sans-serif',
  bold: 'InterBold, sans-serif',
};

const ALL_CHARACTERS = 'U+0-10FFFF';
const EXTENDED_LATIN = 'U+100-2FF, U+1E00-1EFF';

const FONT_FILES = [
  ['InterRegular', regularLatin, ALL_CHARACTERS],
  ['InterRegular', regularExtended, EXTENDED_LATIN],
  ['InterSemibold', semiboldLatin, ALL_CHARACTERS],
  ['InterSemibold', semiboldExtended, EXTENDED_LATIN],
  ['InterBold', boldLatin, ALL_CHARACTERS],
  ['InterBold', boldExtended, EXTENDED_LATIN],
] as const;

/** The browser downloads a subset only when the page uses one of its characters. */
export async function loadFonts(): Promise<void> {
  for (const [family, url, unicodeRange] of FONT_FILES) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' }));
  }
}
