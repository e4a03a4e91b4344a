import RenderHtml, { type RenderHTMLProps } from '@native-html/render';
import { openURL } from 'expo-linking';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { openWebPage } from '@/lib/actions/communication-actions';
import { showErrorToast } from '@/lib/toasts';
import { type Colors, fontFamilies, space, textStyles, useTheme } from '@/theme';

const SYSTEM_FONTS = Object.values(fontFamilies).flatMap((fontStack) => fontStack.split(', '));

function openLink(url: string): void {
  if (/^https?:/i.test(url)) void openWebPage(url);
  else if (/^(mailto|tel):/i.test(url)) openURL(url).catch(showErrorToast);
}

const RENDERER_PROPS: RenderHTMLProps['renderersProps'] = {
  a: { onPress: (_event, url) => openLink(url) },
};

function createHtmlStyles(colors: Colors): Pick<RenderHTMLProps, 'baseStyle' | 'tagsStyles'> {
  // Each weight is its own font family, so a bold fontWeight would fall back to the system font.
  const strong = { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } as const;
  const block = { marginTop: 0, marginBottom: space.md };
  const heading = { ...textStyles.section, ...strong, marginTop: space.md, marginBottom: space.sm };
  return {
    baseStyle: { ...textStyles.body, color: colors.text },
    tagsStyles: {
      ...Object.fromEntries(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((tag) => [tag, heading])),
      p: block,
      ul: block,
      ol: block,
      li: { paddingLeft: space.sm },
      strong,
      b: strong,
      a: { color: colors.accent, textDecorationColor: colors.accent },
    },
  };
}

export function RichText({ html }: { html: string }): ReactNode {
  const { colors } = useTheme();
  const htmlStyles = useMemo(() => createHtmlStyles(colors), [colors]);
  const source = useMemo(() => ({ html }), [html]);
  return (
    <RenderHtml
      source={source}
      contentWidth={useWindowDimensions().width}
      systemFonts={SYSTEM_FONTS}
      renderersProps={RENDERER_PROPS}
      {...htmlStyles}
    />
  );
}
