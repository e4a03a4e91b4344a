import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/feedback/DeleteButton';
import { RowCard, Section, StatusBadge, Text } from '@/components/ui';
import { formatTimestamp } from '@/lib/format/dates';
import { getReceiptPath } from '@/lib/paths';
import { receipts } from '@/lib/stores/receipts';

export function ReceiptHistory(): ReactNode {
  const { t } = useTranslation();
  const entries = receipts.useEntries();
  return (
    <Section title={t('certify.receipts')}>
      {entries.length === 0 && <Text color="muted">{t('certify.noReceipts')}</Text>}
      {entries.map(({ id, label, certifiedAt, status }) => (
        <RowCard
          key={id}
          actions={
            <DeleteButton
              area="certify"
              itemName={label}
              onDelete={() => receipts.removeEntry(id)}
            />
          }
          onPress={() => router.push(getReceiptPath(id))}
        >
          <Text variant="rowTitle">{label}</Text>
          <Text color="muted">{formatTimestamp(certifiedAt)}</Text>
          <StatusBadge status={status} />
        </RowCard>
      ))}
    </Section>
  );
}
