import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row gap="md">
        <Text variant="section" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button variant="plain" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -space.md, maxWidth: '50%' },
});
