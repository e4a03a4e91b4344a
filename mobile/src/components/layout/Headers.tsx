import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { ArrowLeft, UserRound } from '@/components/ui/icons';
import { goBack } from '@/lib/actions/navigation-actions';
import { sizes, space } from '@/theme';
import { columnStyles } from './column-styles';

export function TabHeader({ title, greeting }: { title: string; greeting?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={[columnStyles.column, styles.tabHeader]}>
      <Column fill>
        {greeting !== undefined && <Text color="muted">{greeting}</Text>}
        <Text variant="title" headingLevel={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Column>
      <IconButton
        icon={UserRound}
        tone="neutral"
        accessibleName={t('profile.title')}
        onPress={() => router.push('/profile')}
      />
    </Row>
  );
}

export interface BackHeaderProps {
  title: string;
  /** Where Back leads when the screen was opened by a deep link. */
  parentPath: Href;
}

export function BackHeader({ title, parentPath }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={[columnStyles.column, styles.backHeader]}>
      <IconButton
        icon={ArrowLeft}
        accessibleName={t('common.back')}
        onPress={() => goBack(parentPath)}
      />
      <Text
        variant="section"
        headingLevel={1}
        isCentred
        maxFontSizeMultiplier={1.5}
        style={styles.backTitle}
      >
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingTop: space.lg, paddingBottom: space.md },
  backHeader: { paddingVertical: space.sm, paddingHorizontal: space.sm },
  backTitle: { flex: 1, marginRight: sizes.touchTarget },
});
