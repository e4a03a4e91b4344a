import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { StackScreen } from '@/components/layout/StackScreen';
import { RecordSheetService } from '@/components/record-sheets/RecordSheetService';

export default function RecordSheetScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('recordSheets.title')} parentPath="/services">
      <MemberGate feature="recordSheets">
        {(userId) => <RecordSheetService userId={userId} />}
      </MemberGate>
    </StackScreen>
  );
}
