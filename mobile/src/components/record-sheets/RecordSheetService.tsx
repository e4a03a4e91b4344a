import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section, Text } from '@/components/ui';
import { useAccount } from '@/lib/hooks/use-account';
import { useRecordSheets } from '@/lib/hooks/use-record-sheets';
import { RecordSheetCard } from './RecordSheetCard';
import { RecordSheetForm } from './RecordSheetForm';

export function RecordSheetService({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const sheets = useRecordSheets(userId);
  return (
    <ScrollBody>
      <Text color="muted">{t('recordSheets.intro')}</Text>
      <QueryView query={useAccount(userId)}>
        {({ memberships }) => <RecordSheetForm memberships={memberships} />}
      </QueryView>
      <Section title={t('recordSheets.history')}>
        {sheets.length === 0 && <Text color="muted">{t('recordSheets.noSheets')}</Text>}
        {sheets.map((sheet) => (
          <RecordSheetCard key={sheet.id} sheet={sheet} />
        ))}
      </Section>
    </ScrollBody>
  );
}
