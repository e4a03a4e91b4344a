import { randomUUID } from 'expo-crypto';
import { deleteStoredFile, readPickedFile, writeStoredFile } from '../device/file-storage';
import type { PickedFile, StoredFile } from '../device/file-types';
import { outbox, type OutboxEntry } from '../stores/outbox';

type MessageDraft = Pick<OutboxEntry, 'userId' | 'threadId' | 'newThread' | 'body'> & {
  attachments: PickedFile[];
};

/** The picker's copy is temporary, so the outbox keeps its own. */
async function storeAttachment(file: PickedFile): Promise<StoredFile> {
  const localPath = `outbox/${randomUUID()}`;
  await writeStoredFile(localPath, await readPickedFile(file));
  return { name: file.name, mimeType: file.mimeType, sizeBytes: file.sizeBytes, localPath };
}

export async function queueMessage(draft: MessageDraft): Promise<void> {
  const attachments = await Promise.all(draft.attachments.map(storeAttachment));
  await outbox.saveEntry({
    ...draft,
    id: draft.newThread ? draft.threadId : randomUUID(),
    attachments,
    sequenceNumber: (outbox.getEntries().at(-1)?.sequenceNumber ?? 0) + 1,
    queuedAt: new Date().toISOString(),
    sendState: 'queued',
    failedAttemptCount: 0,
    isRejected: false,
  });
}

export function retryEntry(entry: OutboxEntry): Promise<void> {
  return outbox.saveEntry({
    ...entry,
    sendState: 'queued',
    failedAttemptCount: 0,
    isRejected: false,
  });
}

export async function removeEntry(entry: OutboxEntry): Promise<void> {
  await outbox.removeEntry(entry.id);
  await Promise.all(entry.attachments.map(({ localPath }) => deleteStoredFile(localPath)));
}

/** If the entry would have created its thread, the next message of that thread does so instead. */
export async function discardEntry(entry: OutboxEntry): Promise<void> {
  const nextEntry = outbox
    .getEntries()
    .find(({ id, threadId }) => threadId === entry.threadId && id !== entry.id);
  if (entry.newThread && nextEntry)
    await outbox.saveEntry({ ...nextEntry, newThread: entry.newThread });
  await removeEntry(entry);
}

export async function clearOutbox(userId: string): Promise<void> {
  const entries = outbox.getEntries().filter((entry) => entry.userId === userId);
  await Promise.all(entries.map(removeEntry));
}
