import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconDisc, Text } from '@/components/ui';
import type { Icon } from '@/components/ui/icons';
import { space } from '@/theme';

interface StateMessageProps {
  icon: Icon;
  title: string;
  text?: string;
  /** The way forward, usually a button. */
  children?: ReactNode;
}

export function StateMessage({ icon, title, text, children }: StateMessageProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm" role="status" style={styles.message}>
        <IconDisc icon={icon} size={64} />
        <Text variant="section" isCentred style={styles.title}>
          {title}
        </Text>
        {text !== undefined && (
          <Text color="muted" isCentred>
            {text}
          </Text>
        )}
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 380, paddingVertical: space.section },
  message: { alignItems: 'center' },
  title: { marginTop: space.sm },
});
