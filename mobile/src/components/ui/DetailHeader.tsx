import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column } from './Stack';
import { Text } from './Text';

interface DetailHeaderProps {
  avatar: ReactNode;
  name: string;
  subtitle: string;
  children?: ReactNode;
}

/** The centred head of a detail screen. */
export function DetailHeader({ avatar, name, subtitle, children }: DetailHeaderProps): ReactNode {
  return (
    <Column gap="xs" style={styles.header}>
      {avatar}
      <Text variant="title" headingLevel={2} isCentred style={styles.name}>
        {name}
      </Text>
      {subtitle !== '' && (
        <Text color="muted" isCentred>
          {subtitle}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  name: { marginTop: space.sm },
});
