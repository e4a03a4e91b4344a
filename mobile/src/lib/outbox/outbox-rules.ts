import type { OutboxEntry } from '../stores/outbox';

const MAX_ATTEMPT_COUNT = 3;

/** A failed message blocks the later ones of its thread, which keeps their order. */
export function findSendableEntry(entries: OutboxEntry[], userId: string): OutboxEntry | undefined {
  const blockedThreadIds = new Set<string>();
  for (const entry of entries) {
    if (entry.userId !== userId) continue;
    if (entry.sendState === 'failed') blockedThreadIds.add(entry.threadId);
    if (!blockedThreadIds.has(entry.threadId)) return entry;
  }
  return undefined;
}

export function countFailedAttempt(entry: OutboxEntry, isRejected: boolean): OutboxEntry {
  const failedAttemptCount = entry.failedAttemptCount + 1;
  const hasFailed = isRejected || failedAttemptCount >= MAX_ATTEMPT_COUNT;
  return { ...entry, failedAttemptCount, isRejected, sendState: hasFailed ? 'failed' : 'queued' };
}
