import {
  createListPage,
  getPageOffset,
  type ListPage,
  PAGE_SIZE,
} from '@chamberline/contract/lists';
import type { Message, messageQuerySchema } from '@chamberline/contract/mailbox';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { z } from 'zod';
import type { Database, DatabaseTransaction } from '../database/connection';
import { NotFoundError } from '../http/api-error';
import { listAttachments, type MessageAttachment } from './attachment-store';
import { createSnippet } from './snippet';
import type { MailboxTables } from './tables';
import { createAccessFilter, type Principal } from './thread-store';

function convertToMessage(
  { id, threadId, sender, body, sentAt, readAt }: Selectable<MailboxTables['messages']>,
  attachments: MessageAttachment[],
): Message {
  return {
    id,
    threadId,
    sender,
    body,
    attachments: attachments
      .filter(({ messageId }) => messageId === id)
      .map(({ messageId, ...attachment }) => attachment),
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
    sendState: 'sent',
  };
}

export async function listMessages(
  database: Database,
  principal: Principal,
  threadId: string,
  { page, order }: z.infer<typeof messageQuerySchema>,
): Promise<ListPage<Message>> {
  const thread = await database
    .selectFrom('threads')
    .select(sql<number>`(select count(*) from messages where thread_id = ${threadId})`.as('total'))
    .where('id', '=', threadId)
    .where(createAccessFilter(principal))
    .executeTakeFirst();
  if (!thread) throw new NotFoundError('Thread');

  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .orderBy('sequenceNumber', order === 'newest' ? 'desc' : 'asc')
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
    .execute();
  const messageIds = rows.map(({ id }) => id);
  const attachments = await listAttachments(database, principal, messageIds);
  const messages = rows.map((row) => convertToMessage(row, attachments));
  return createListPage(messages, page, thread.total);
}

/** The caller has checked that `principal` may access the message's thread. */
export async function getMessage(
  database: Database,
  principal: Principal,
  messageId: string,
): Promise<Message> {
  const row = await database
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  return convertToMessage(row, await listAttachments(database, principal, [messageId]));
}

/** Locks the id until the transaction ends, and returns the content hash stored under it. */
export async function lockMessageId(
  transaction: DatabaseTransaction,
  messageId: string,
): Promise<string | undefined> {
  const lockName = `message:${messageId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
  const message = await transaction
    .selectFrom('messages')
    .select('contentHash')
    .where('id', '=', messageId)
    .executeTakeFirst();
  return message?.contentHash;
}

/** Also updates the summary of the thread, which the caller has locked. */
export async function insertMessage(
  transaction: DatabaseTransaction,
  message: Insertable<MailboxTables['messages']>,
): Promise<void> {
  const isFromOffice = message.sender !== 'member';
  await transaction
    .with('inserted', (query) => query.insertInto('messages').values(message).returning('sentAt'))
    .updateTable('threads')
    .set((expression) => ({
      lastMessageAt: expression.selectFrom('inserted').select('sentAt'),
      snippet: createSnippet(message.body),
      isAnswered: isFromOffice,
      unreadCount: expression('unreadCount', '+', isFromOffice ? 1 : 0),
    }))
    .where('id', '=', message.threadId)
    .execute();
}
