import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { StackScreen } from '@/components/layout/StackScreen';
import { NoticeDetail } from '@/components/notices/NoticeDetail';

export default function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('notices.detailTitle')} parentPath="/services">
      <MemberGate feature="notices">
        {(userId) => <NoticeDetail userId={userId} id={id} />}
      </MemberGate>
    </StackScreen>
  );
}
