import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { StackScreen } from '@/components/layout/StackScreen';
import { Conversation } from '@/components/mailbox/Conversation';

export default function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('mailbox.threadTitle')} parentPath="/mailbox" hasPinnedInput>
      <MemberGate feature="mailbox">
        {(userId) => <Conversation key={id} userId={userId} threadId={id} />}
      </MemberGate>
    </StackScreen>
  );
}
