import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="rowTitle">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
