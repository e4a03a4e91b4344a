import { createHash, randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ATTACHMENT_MIME_TYPES, MAX_ATTACHMENT_BYTES } from '@chamberline/contract/mailbox';
import type { MultipartFile } from '@fastify/multipart';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError, ValidationError } from '../http/api-error';
import type { AttachmentUpload } from './attachment-store';
import { parseFileName } from './file-names';

const TYPE_DETECTION_BYTES = 4100;
const MAX_FILE_NAME_LENGTH = 255;

export class AttachmentTooLargeError extends ApiError {
  constructor() {
    const message = `Each file must have at most ${MAX_ATTACHMENT_BYTES} bytes`;
    super(413, 'attachment_too_large', `attachments: ${message}`, { attachments: message });
  }
}

/** The file is unlinked at once, so not even a killed process leaves it behind. */
async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `chamberline-upload-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  await unlink(path);
  return handle;
}

async function readFileStart(handle: FileHandle, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(byteCount), 0, byteCount, 0);
  return buffer.subarray(0, bytesRead);
}

async function detectMimeType(handle: FileHandle, name: string): Promise<string> {
  const fileStart = await readFileStart(handle, TYPE_DETECTION_BYTES);
  // The detector throws on some truncated files of other types.
  const fileType = await fileTypeFromBuffer(fileStart).catch(() => undefined);
  if (!fileType || !ATTACHMENT_MIME_TYPES.includes(fileType.mime)) {
    throw new ValidationError({ attachments: `"${name}" is neither a PDF nor a supported image` });
  }
  return fileType.mime;
}

/** A validated attachment in a temporary file, so that concurrent uploads take no memory. */
export class UploadedFile implements AttachmentUpload {
  constructor(
    private readonly handle: FileHandle,
    readonly name: string,
    readonly mimeType: string,
    readonly sizeBytes: number,
    readonly sha256: string,
  ) {}

  static async receive({ file, filename = '' }: MultipartFile): Promise<UploadedFile> {
    const name = parseFileName(filename);
    if (name.length > MAX_FILE_NAME_LENGTH) {
      throw new ValidationError({
        attachments: `A file name must have at most ${MAX_FILE_NAME_LENGTH} characters`,
      });
    }
    const handle = await openTemporaryFile();
    try {
      const hash = createHash('sha256');
      let sizeBytes = 0;
      for await (const chunk of file as AsyncIterable<Buffer>) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        await handle.appendFile(chunk);
        if (file.truncated) break;
      }
      if (file.truncated) throw new AttachmentTooLargeError();
      const mimeType = await detectMimeType(handle, name);
      return new UploadedFile(handle, name, mimeType, sizeBytes, hash.digest('hex'));
    } catch (error) {
      await handle.close();
      throw error;
    }
  }

  readContent(): Promise<Buffer> {
    return readFileStart(this.handle, this.sizeBytes);
  }

  close(): Promise<void> {
    return this.handle.close();
  }
}
