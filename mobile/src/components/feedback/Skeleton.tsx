import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Row } from '@/components/ui';
import { createStylesHook, radii } from '@/theme';

const CARD_KEYS = [1, 2, 3];
const LINE_WIDTHS = ['55%', '80%', '40%'] as const;

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          <Row gap="md">
            <View style={styles.disc} />
            <Column gap="sm" fill>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: { width: 56, height: 56, borderRadius: radii.round, backgroundColor: colors.surface },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.surface },
}));
