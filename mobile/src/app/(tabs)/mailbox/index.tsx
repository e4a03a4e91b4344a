import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { TabHeader } from '@/components/layout/Headers';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { Conversation } from '@/components/mailbox/Conversation';
import { ThreadList } from '@/components/mailbox/ThreadList';
import { MessagesSquare } from '@/components/ui/icons';
import { useSelection } from '@/lib/hooks/use-selection';
import { getThreadPath } from '@/lib/paths';

export default function MailboxScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useSelection(getThreadPath);
  const { selectedId } = selection;
  const header = <TabHeader title={t('tabs.mailbox')} />;
  return (
    <Screen hasPinnedInput>
      <MemberGate feature="mailbox" guestHeader={header}>
        {(userId) => (
          <SplitView
            detail={
              selectedId && <Conversation key={selectedId} userId={userId} threadId={selectedId} />
            }
            emptyDetail={{ icon: MessagesSquare, title: t('mailbox.selectOne') }}
          >
            {header}
            <ThreadList userId={userId} selection={selection} />
          </SplitView>
        )}
      </MemberGate>
    </Screen>
  );
}
