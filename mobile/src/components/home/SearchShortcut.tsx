import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '@/components/ui';
import { Search } from '@/components/ui/icons';
import { useOpenContactSearch } from '@/lib/hooks/use-open-contact-search';
import { createStylesHook, radii, sizes, space, useTheme } from '@/theme';

export function SearchShortcut(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openContactSearch = useOpenContactSearch();
  return (
    <Touchable
      role="button"
      onPress={() => openContactSearch({ shouldFocusField: true })}
      style={styles.bar}
    >
      <Search size={20} color={useTheme().colors.accent} />
      <Text variant="body" color="muted" style={styles.text}>
        {t('home.searchPrompt')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.field,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
