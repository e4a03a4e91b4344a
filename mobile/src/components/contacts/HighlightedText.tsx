import type { ContactMatch } from '@chamberline/contract/contacts';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { createStylesHook, fontFamilies } from '@/theme';

/** Belongs inside a Text, whose size and colour it inherits. */
export function HighlightedText({
  match: { text, highlights },
}: {
  match: ContactMatch;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text style={styles.highlight}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    color: colors.accent,
    backgroundColor: colors.tint,
    fontFamily: fontFamilies.semibold,
  },
}));
