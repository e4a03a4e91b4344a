import type { ListPage } from '@chamberline/contract/lists';
import type { Attachment, Message, Thread, ThreadList } from '@chamberline/contract/mailbox';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  downloadAttachment,
  fetchNewestMessages,
  fetchThread,
  fetchThreads,
  markThreadRead,
} from '../api/mailbox';
import { openFile } from '../device/file-export';
import { mergePages, PAGED_QUERY, type PagedQuery } from '../query/paged-query';
import { getMemberKey, queryClient } from '../query/query-client';
import { PERSISTED_QUERY } from '../query/query-persistence';
import { outbox, type OutboxEntry } from '../stores/outbox';
import { useUserId } from '../stores/session';
import { showErrorToast } from '../toasts';

// Without push permission, polling is how a new message shows.
const MAILBOX_QUERY = { ...PERSISTED_QUERY, refetchInterval: 60_000 };

export function useThreads(userId: string | null): PagedQuery<ThreadList> {
  return useInfiniteQuery({
    ...PAGED_QUERY,
    ...MAILBOX_QUERY,
    queryKey: getMemberKey(userId ?? '', 'mailbox', 'threads'),
    queryFn: userId ? ({ pageParam }) => fetchThreads(userId, pageParam) : skipToken,
    select: mergePages<ThreadList>,
  });
}

export function useUnreadCount(): number {
  return useThreads(useUserId()).data?.unreadTotal ?? 0;
}

export function useUnsentMessages(userId: string): OutboxEntry[] {
  return outbox.useEntries().filter((entry) => entry.userId === userId);
}

export interface Conversation {
  thread: Pick<Thread, 'subject' | 'topic' | 'state'> | undefined;
  /** Newest first. */
  messages: PagedQuery<ListPage<Message>>;
  /** Oldest first, without those that the server already lists. */
  unsentMessages: OutboxEntry[];
}

/** Loads a thread, and marks it as read while its screen is focused. */
export function useConversation(userId: string, threadId: string): Conversation {
  const entries = useUnsentMessages(userId).filter((entry) => entry.threadId === threadId);
  const unsentThread = entries[0]?.newThread;
  const enabled = useIsFocused() && !unsentThread;
  const { data: thread, dataUpdatedAt } = useQuery({
    ...MAILBOX_QUERY,
    queryKey: getMemberKey(userId, 'mailbox', 'threads', threadId),
    queryFn: () => fetchThread(userId, threadId),
    enabled,
  });
  const messages = useInfiniteQuery({
    ...PAGED_QUERY,
    ...MAILBOX_QUERY,
    queryKey: getMemberKey(userId, 'mailbox', 'messages', threadId),
    queryFn: ({ pageParam }) => fetchNewestMessages(userId, threadId, pageParam),
    enabled,
    select: mergePages<ListPage<Message>>,
  });

  const shouldMarkRead = enabled && messages.isSuccess && Boolean(thread?.unreadCount);
  const { mutate: markRead } = useMutation({
    mutationFn: () => markThreadRead(userId, threadId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getMemberKey(userId, 'mailbox') }),
  });
  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [shouldMarkRead, dataUpdatedAt, markRead]);

  const sentIds = new Set(messages.data?.items.map((message) => message.id));
  return {
    thread: unsentThread ? { ...unsentThread, state: 'open' } : thread,
    messages,
    unsentMessages: entries.filter((entry) => !sentIds.has(entry.id)),
  };
}

export function useOpenAttachment(userId: string): UseMutationResult<void, Error, Attachment> {
  return useMutation({
    mutationFn: async (attachment) =>
      openFile({ ...attachment, content: await downloadAttachment(userId, attachment) }),
    onError: showErrorToast,
  });
}
