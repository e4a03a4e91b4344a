import { stat, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';
import { uuidParamsSchema } from '@chamberline/contract/fields';
import { getNextPage, pageQuerySchema } from '@chamberline/contract/lists';
import type { Message, Thread } from '@chamberline/contract/mailbox';
import {
  newOfficeMessageSchema,
  newOfficeThreadSchema,
  type OfficeThread,
} from '@chamberline/contract/office/mailbox';
import type { Database } from '../../database/connection';
import { openAttachment } from '../../mailbox/attachment-store';
import { listMessages } from '../../mailbox/message-store';
import { sendOfficeReply, startOfficeThread } from '../../mailbox/send-message';
import { getThread, listOfficeThreads, setThreadState } from '../../mailbox/thread-store';
import type { CommandContext } from '../command-context';
import { CommandError } from '../command-error';
import { withJobSession, withSession } from '../session';
import { formatListPage, formatLocalTime, printLines, quoteLines } from '../terminal';
import { parseInput } from '../validation';

function parseUuid(id: string): string {
  return parseInput(uuidParamsSchema, { id }).id;
}

function formatState({ state, unanswered }: OfficeThread): string {
  return unanswered ? 'unanswered' : state;
}

function formatMember({ displayName, email, memberRemoved }: OfficeThread): string {
  return memberRemoved ? `${displayName} (removed)` : `${displayName} <${email}>`;
}

function formatMessage({ sender, sentAt, body, attachments }: Message, timeZone: string): string[] {
  return [
    '',
    `${formatLocalTime(sentAt, timeZone)}, from the ${sender}:`,
    ...quoteLines(body),
    ...attachments.map(
      ({ storagePath, name, mimeType, sizeBytes }) =>
        `  Attachment ${basename(storagePath)}: ${name} (${mimeType}, ${sizeBytes} bytes)`,
    ),
  ];
}

async function readAllMessages(database: Database, threadId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let page: number | undefined = 1;
  while (page !== undefined) {
    const listPage = await listMessages(database, 'office', threadId, { page, order: 'oldest' });
    messages.push(...listPage.items);
    page = getNextPage(listPage);
  }
  return messages;
}

function readBody({ stdin, stderr }: CommandContext): Promise<string> {
  if (stdin.isTTY) printLines(stderr, ['Type the message. Ctrl+D on an empty line sends it.']);
  return readText(stdin);
}

export async function printThreads(
  context: CommandContext,
  options: { unanswered: boolean; page: string },
): Promise<void> {
  const query = { ...options, ...parseInput(pageQuerySchema, options) };
  await withSession(context, async ({ database, profile }) => {
    const lines = formatListPage(await listOfficeThreads(database, query), {
      ID: ({ id }) => id,
      'LAST MESSAGE': ({ lastMessageAt }) =>
        formatLocalTime(lastMessageAt, profile.CHAMBER_TIME_ZONE),
      STATE: formatState,
      MEMBER: ({ displayName }) => displayName,
      SUBJECT: ({ subject }) => subject,
    });
    printLines(context.stdout, lines);
  });
}

export async function printThread(context: CommandContext, id: string): Promise<void> {
  const threadId = parseUuid(id);
  await withSession(context, async ({ database, profile }) => {
    const thread = await getThread(database, 'office', threadId);
    const messages = await readAllMessages(database, threadId);
    printLines(context.stdout, [
      `Subject: ${thread.subject}`,
      `Topic:   ${thread.topic}`,
      `Member:  ${formatMember(thread)}`,
      `State:   ${formatState(thread)}`,
      ...messages.flatMap((message) => formatMessage(message, profile.CHAMBER_TIME_ZONE)),
    ]);
  });
}

export async function replyToThread(
  context: CommandContext,
  id: string,
  input: { sender: string; body?: string },
): Promise<void> {
  const threadId = parseUuid(id);
  const body = input.body ?? (await readBody(context));
  const message = parseInput(newOfficeMessageSchema, { ...input, body });
  await withJobSession(context, (session) => sendOfficeReply(session, threadId, message));
  printLines(context.stdout, [`Answered thread ${threadId}.`]);
}

export async function startThread(
  context: CommandContext,
  input: { email: string; sender: string; subject: string; topic: string; body?: string },
): Promise<void> {
  const body = input.body ?? (await readBody(context));
  const newThread = parseInput(newOfficeThreadSchema, { ...input, body });
  const { thread } = await withJobSession(context, (session) =>
    startOfficeThread(session, newThread, session.profile.MAILBOX_TOPICS),
  );
  printLines(context.stdout, [`Started thread ${thread.id}.`]);
}

export async function changeThreadState(
  context: CommandContext,
  id: string,
  state: Thread['state'],
): Promise<void> {
  const threadId = parseUuid(id);
  await withSession(context, ({ database }) => setThreadState(database, threadId, state));
  printLines(context.stdout, [`Thread ${threadId} is ${state}.`]);
}

export async function saveAttachment(
  context: CommandContext,
  id: string,
  path: string,
): Promise<void> {
  const attachmentId = parseUuid(id);
  const targetPath = resolve(context.workingDirectory, path);
  const isDirectory = (await stat(targetPath).catch(() => null))?.isDirectory();
  await withSession(context, async ({ database }) => {
    const { fileName, content } = await openAttachment(database, 'office', attachmentId);
    const filePath = isDirectory ? join(targetPath, fileName) : targetPath;
    // Read in full first, so that a lost connection leaves no partial file.
    await writeFile(filePath, await readBuffer(content), { flag: 'wx' }).catch(
      ({ code, message }: NodeJS.ErrnoException) => {
        const reason = code === 'EEXIST' ? 'it exists already. Name another file' : message;
        throw new CommandError(`Cannot write ${filePath}: ${reason}.`);
      },
    );
    printLines(context.stdout, [`Saved ${filePath}`]);
  });
}
