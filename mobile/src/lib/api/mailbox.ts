import type { ListPage } from '@chamberline/contract/lists';
import {
  type Attachment,
  type Message,
  messageListSchema,
  messageSchema,
  type Thread,
  type ThreadList,
  threadListSchema,
  threadSchema,
} from '@chamberline/contract/mailbox';
import { appendStoredFile } from '../device/file-storage';
import type { FileBytes } from '../device/file-types';
import type { OutboxEntry } from '../stores/outbox';
import { bytesReplySchema, emptyReplySchema, getTransferTimeout } from './http-client';
import { sendMemberRequest } from './member-client';

function getThreadUrl(threadId: string): string {
  return `/threads/${encodeURIComponent(threadId)}`;
}

export function fetchThreads(userId: string, page: number): Promise<ThreadList> {
  return sendMemberRequest(userId, threadListSchema, { url: '/threads', params: { page } });
}

export function fetchThread(userId: string, threadId: string): Promise<Thread> {
  return sendMemberRequest(userId, threadSchema, { url: getThreadUrl(threadId) });
}

export function fetchNewestMessages(
  userId: string,
  threadId: string,
  page: number,
): Promise<ListPage<Message>> {
  const url = `${getThreadUrl(threadId)}/messages`;
  return sendMemberRequest(userId, messageListSchema, { url, params: { page, order: 'newest' } });
}

export function markThreadRead(userId: string, threadId: string): Promise<void> {
  const url = `${getThreadUrl(threadId)}/read`;
  return sendMemberRequest(userId, emptyReplySchema, { method: 'POST', url, data: {} });
}

export function downloadAttachment(userId: string, attachment: Attachment): Promise<FileBytes> {
  return sendMemberRequest(userId, bytesReplySchema, {
    url: attachment.storagePath,
    responseType: 'arraybuffer',
    timeout: getTransferTimeout(attachment.sizeBytes),
  });
}

/** Idempotent: the server stores a message once for each id. */
export async function postMessage(entry: OutboxEntry): Promise<void> {
  const { id, userId, threadId, newThread, body, attachments } = entry;
  const fields = newThread ? { id: threadId, ...newThread, body } : { id, body };
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  for (const attachment of attachments) await appendStoredFile(data, 'attachments', attachment);

  const config = {
    method: 'POST',
    data,
    timeout: getTransferTimeout(attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)),
  };
  if (newThread) {
    await sendMemberRequest(userId, threadSchema, { ...config, url: '/threads' });
  } else {
    const url = `${getThreadUrl(threadId)}/messages`;
    await sendMemberRequest(userId, messageSchema, { ...config, url });
  }
}
