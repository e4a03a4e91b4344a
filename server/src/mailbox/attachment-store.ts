import { Readable } from 'node:stream';
import type { Attachment } from '@chamberline/contract/mailbox';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { NotFoundError } from '../http/api-error';
import { getDownloadName } from './file-names';
import { createAccessFilter, type Principal } from './thread-store';

const DOWNLOAD_CHUNK_BYTES = 512 * 1024;

export type MessageAttachment = Attachment & { messageId: string };

export interface AttachmentUpload extends Omit<Attachment, 'storagePath'> {
  sha256: string;
  readContent(): Promise<Buffer>;
}

export interface AttachmentDownload {
  /** Has no path separator, and an extension that matches `mimeType`. */
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  content: Readable;
}

export async function insertAttachments(
  transaction: DatabaseTransaction,
  messageId: string,
  uploads: AttachmentUpload[],
): Promise<void> {
  for (const [position, upload] of uploads.entries()) {
    const { name, mimeType, sizeBytes } = upload;
    const content = await upload.readContent();
    await transaction
      .insertInto('attachments')
      .values({ messageId, position, name, mimeType, sizeBytes, content })
      .execute();
  }
}

export async function listAttachments(
  database: Database,
  principal: Principal,
  messageIds: string[],
): Promise<MessageAttachment[]> {
  const rows = await database
    .selectFrom('attachments')
    .select(['id', 'messageId', 'name', 'mimeType', 'sizeBytes'])
    .where('messageId', '=', sql<string>`any(${messageIds})`)
    .orderBy('position')
    .execute();
  const route = principal === 'office' ? '/office/attachments' : '/attachments';
  return rows.map(({ id, ...attachment }) => ({ ...attachment, storagePath: `${route}/${id}` }));
}

/** A slow client holds one chunk in memory, and no database connection. */
async function* readChunks(
  database: Database,
  attachmentId: string,
  sizeBytes: number,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < sizeBytes; offset += DOWNLOAD_CHUNK_BYTES) {
    const { chunk } = await database
      .selectFrom('attachments')
      .select(sql<Buffer>`substring(content, ${offset + 1}, ${DOWNLOAD_CHUNK_BYTES})`.as('chunk'))
      .where('id', '=', attachmentId)
      .executeTakeFirstOrThrow();
    yield chunk;
  }
}

export async function openAttachment(
  database: Database,
  principal: Principal,
  attachmentId: string,
): Promise<AttachmentDownload> {
  const attachment = await database
    .selectFrom('attachments')
    .innerJoin('messages', 'messages.id', 'messageId')
    .innerJoin('threads', 'threads.id', 'threadId')
    .select(['name', 'mimeType', 'sizeBytes'])
    .where('attachments.id', '=', attachmentId)
    .where(createAccessFilter(principal))
    .executeTakeFirst();
  if (!attachment) throw new NotFoundError('Attachment');

  const { name, mimeType, sizeBytes } = attachment;
  const chunks = readChunks(database, attachmentId, sizeBytes);
  return {
    fileName: getDownloadName(name, mimeType),
    mimeType,
    sizeBytes,
    content: Readable.from(chunks, { objectMode: false }),
  };
}
