import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { ComposeForm } from '@/components/mailbox/ComposeForm';
import { useChamber } from '@/lib/hooks/use-chamber';

export default function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const chamberQuery = useChamber();
  return (
    <StackScreen title={t('compose.title')} parentPath="/mailbox">
      <MemberGate feature="mailbox">
        {(userId) => (
          <ScrollBody>
            <QueryView query={chamberQuery}>
              {({ mailboxTopics }) => <ComposeForm userId={userId} topics={mailboxTopics} />}
            </QueryView>
          </ScrollBody>
        )}
      </MemberGate>
    </StackScreen>
  );
}
