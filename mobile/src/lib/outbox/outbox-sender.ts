import { onlineManager } from '@tanstack/react-query';
import { postMessage } from '../api/mailbox';
import { hasErrorCode, isPermanentError } from '../api/request-error';
import { getMemberKey, queryClient } from '../query/query-client';
import { outbox, type OutboxEntry } from '../stores/outbox';
import { getSession, useSessionStore } from '../stores/session';
import { removeEntry } from './outbox-entries';
import { countFailedAttempt, findSendableEntry } from './outbox-rules';

const RETRY_DELAY_MS = 4000;

async function sendEntry(entry: OutboxEntry): Promise<void> {
  try {
    await postMessage(entry);
  } catch (error) {
    const isAttemptCounted = onlineManager.isOnline() && !hasErrorCode(error, 'signed_out');
    // A sign-out may have removed the entry during the request.
    if (isAttemptCounted && outbox.findEntry(entry.id)) {
      await outbox.saveEntry(countFailedAttempt(entry, isPermanentError(error)));
    }
    throw error;
  }
  // Refetching first keeps the message on screen while it moves from the outbox to the cache.
  await queryClient.invalidateQueries({ queryKey: getMemberKey(entry.userId, 'mailbox') });
  await removeEntry(entry);
}

/** Sends the signed-in member's queued messages, one at a time. Returns the stop function. */
export function startOutboxSender(): () => void {
  let isBusy = false;
  let isStopped = false;

  async function sendNextEntry(): Promise<void> {
    const session = getSession();
    const entry = session && findSendableEntry(outbox.getEntries(), session.userId);
    if (!entry || isBusy || isStopped || !onlineManager.isOnline()) return;
    isBusy = true;
    try {
      await sendEntry(entry);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
    isBusy = false;
    void sendNextEntry();
  }

  const unsubscribeFunctions = [
    outbox.subscribe(sendNextEntry),
    onlineManager.subscribe(sendNextEntry),
    useSessionStore.subscribe(sendNextEntry),
  ];
  void sendNextEntry();
  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
