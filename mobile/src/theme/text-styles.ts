import { fontFamilies } from './fonts';

export const textStyles = {
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
};

export type TextStyleName = keyof typeof textStyles;
