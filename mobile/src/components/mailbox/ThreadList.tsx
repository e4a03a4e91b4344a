import type { Thread } from '@chamberline/contract/mailbox';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsOffNote } from '@/components/account/AlertsOffNote';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { QueryView } from '@/components/feedback/QueryView';
import { StateMessage } from '@/components/feedback/StateMessage';
import { CardList } from '@/components/layout/CardList';
import { Button } from '@/components/ui';
import { MessagesSquare, SquarePen } from '@/components/ui/icons';
import { useThreads, useUnsentMessages } from '@/lib/hooks/use-mailbox';
import type { Selection } from '@/lib/hooks/use-selection';
import type { OutboxEntry } from '@/lib/stores/outbox';
import { ThreadRow } from './ThreadRow';

/** Returns the threads that exist only in the outbox, newest first. */
function listUnsentThreads(entries: OutboxEntry[], sentThreads: Thread[]): Thread[] {
  return entries
    .flatMap(({ threadId: id, userId, newThread, body, queuedAt }): Thread[] => {
      if (!newThread || sentThreads.some((thread) => thread.id === id)) return [];
      return [
        {
          id,
          userId,
          ...newThread,
          snippet: body,
          lastMessageAt: queuedAt,
          unreadCount: 0,
          state: 'open',
        },
      ];
    })
    .reverse();
}

export function ThreadList({
  userId,
  selection,
}: {
  userId: string;
  selection: Selection;
}): ReactNode {
  const { t } = useTranslation();
  const query = useThreads(userId);
  const unsentMessages = useUnsentMessages(userId);
  const sentThreads = query.data?.items ?? [];
  return (
    <CardList
      query={query}
      items={[...listUnsentThreads(unsentMessages, sentThreads), ...sentThreads]}
      onRefresh={query.refetch}
      header={
        <>
          <Button
            icon={SquarePen}
            label={t('compose.title')}
            onPress={() => router.push('/mailbox/new')}
          />
          {query.data && <CachedDataBanner hasRefreshFailed={query.error !== null} />}
          <AlertsOffNote />
        </>
      }
      empty={
        <QueryView query={query}>
          {() => (
            <StateMessage
              icon={MessagesSquare}
              title={t('mailbox.emptyTitle')}
              text={t('mailbox.emptyText')}
            />
          )}
        </QueryView>
      }
      renderCard={(thread) => (
        <ThreadRow
          thread={thread}
          sendState={unsentMessages.find((entry) => entry.threadId === thread.id)?.sendState}
          isSelected={thread.id === selection.selectedId}
          onPress={() => selection.openRecord(thread.id)}
        />
      )}
    />
  );
}
