import { hash, randomUUID } from 'node:crypto';
import type { Message, NewMessage, NewThread } from '@chamberline/contract/mailbox';
import type {
  NewOfficeMessage,
  NewOfficeThread,
  OfficeThread,
} from '@chamberline/contract/office/mailbox';
import pLimit from 'p-limit';
import { findMemberIdByEmail } from '../accounts/account-store';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/connection';
import { ApiError, ValidationError } from '../http/api-error';
import type { JobQueue } from '../jobs/job-queue';
import { enqueueStaffAlert } from '../mail/mail-queue';
import { enqueuePush } from '../push/push-queue';
import { type AttachmentUpload, insertAttachments } from './attachment-store';
import { getMessage, insertMessage, lockMessageId } from './message-store';
import { getThread, lockThread, type Principal } from './thread-store';

type MailboxContext = Pick<ServerContext, 'database' | 'jobs'>;

interface MessageInput extends NewMessage {
  sender: Message['sender'];
  attachments: AttachmentUpload[];
}

/** Only a thread's first message has a subject and a topic. */
type AddressedMessage = MessageInput & Partial<NewThread> & { memberId: string; threadId: string };

// Each of these transactions holds a file in memory and a pooled connection that searches need.
const limitUploadTransactions = pLimit(2);

function runTransaction<Result>(
  database: Database,
  { attachments }: MessageInput,
  runQueries: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  const execute = (): Promise<Result> => database.transaction().execute(runQueries);
  return attachments.length > 0 ? limitUploadTransactions(execute) : execute();
}

function hashContent(message: AddressedMessage): string {
  const { memberId, threadId, sender, subject, topic, body } = message;
  const files = message.attachments.map(({ name, sha256 }) => [name, sha256]);
  return hash('sha256', JSON.stringify([memberId, threadId, sender, subject, topic, body, files]));
}

/** Returns false if this very message is stored already, and throws if another one has its id. */
async function claimMessageId(
  transaction: DatabaseTransaction,
  message: AddressedMessage,
): Promise<boolean> {
  const storedHash = await lockMessageId(transaction, message.id);
  if (storedHash === undefined) return true;
  if (storedHash === hashContent(message)) return false;
  throw new ApiError(409, 'id_conflict', 'A different message has this id', {
    id: 'Already in use',
  });
}

async function deliverMessage(
  jobs: JobQueue,
  transaction: DatabaseTransaction,
  message: AddressedMessage,
): Promise<void> {
  const { id, threadId, memberId, sender, body } = message;
  const contentHash = hashContent(message);
  await insertMessage(transaction, { id, threadId, sender, body, contentHash });
  await insertAttachments(transaction, id, message.attachments);

  if (sender === 'member') {
    const { displayName, topic } = await getThread(transaction, 'office', threadId);
    await enqueueStaffAlert(jobs, transaction, {
      subject: `New mailbox message: ${topic}`,
      text: `A message from ${displayName} is waiting for an answer.\n\nThread: ${threadId}\n`,
    });
  } else {
    await enqueuePush(jobs, transaction, memberId, { type: 'thread', id: threadId });
  }
}

/** `isNew` is false when the request repeats an earlier one. */
export function startThread(
  { database, jobs }: MailboxContext,
  memberId: string,
  input: MessageInput & NewThread,
  allowedTopics: string[],
): Promise<{ thread: OfficeThread; isNew: boolean }> {
  const { id, subject, topic } = input;
  const message = { ...input, memberId, threadId: id };
  return runTransaction(database, input, async (transaction) => {
    const isNew = await claimMessageId(transaction, message);
    if (isNew) {
      if (!allowedTopics.includes(topic)) {
        throw new ValidationError({ topic: `Must be one of: ${allowedTopics.join(', ')}` });
      }
      await transaction.insertInto('threads').values({ id, memberId, subject, topic }).execute();
      await deliverMessage(jobs, transaction, message);
    }
    return { thread: await getThread(transaction, { memberId }, id), isNew };
  });
}

/** `isNew` is false when the request repeats an earlier one, even if the thread has closed since. */
export function sendReply(
  { database, jobs }: MailboxContext,
  principal: Principal,
  threadId: string,
  input: MessageInput,
): Promise<{ message: Message; isNew: boolean }> {
  return runTransaction(database, input, async (transaction) => {
    const { memberId, state, memberRemovedAt } = await lockThread(transaction, principal, threadId);
    const message = { ...input, memberId, threadId };
    const isNew = await claimMessageId(transaction, message);
    if (isNew) {
      if (state === 'closed') throw new ApiError(409, 'thread_closed', 'The thread is closed');
      if (memberRemovedAt) throw new ApiError(409, 'member_removed', 'The member was removed');
      await deliverMessage(jobs, transaction, message);
    }
    return { message: await getMessage(transaction, principal, input.id), isNew };
  });
}

export async function startOfficeThread(
  context: MailboxContext,
  { id = randomUUID(), email, ...content }: NewOfficeThread,
  allowedTopics: string[],
): ReturnType<typeof startThread> {
  const memberId = await findMemberIdByEmail(context.database, email);
  if (!memberId) throw new ValidationError({ email: 'No member has this address' });
  return startThread(context, memberId, { ...content, id, attachments: [] }, allowedTopics);
}

export function sendOfficeReply(
  context: MailboxContext,
  threadId: string,
  { id = randomUUID(), sender, body }: NewOfficeMessage,
): ReturnType<typeof sendReply> {
  return sendReply(context, 'office', threadId, { id, sender, body, attachments: [] });
}
