import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/lib/hooks/use-reduced-motion';
import { useIsTwoPane } from '@/lib/hooks/use-selection';
import { createStylesHook, radii, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useIsTwoPane();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.backdrop,
          isDialog && styles.centred,
          { paddingTop: insets.top + space.section },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isDialog ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text variant="section" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} accessibleName={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  centred: { justifyContent: 'center', paddingBottom: space.section },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheet,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
  dialog: { borderRadius: radii.card },
  header: { paddingVertical: space.sm, paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.gutter, paddingHorizontal: space.gutter },
  footer: { padding: space.gutter },
}));
