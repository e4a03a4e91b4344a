import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@chamberline/contract/mailbox';
import multipart, { type MultipartValue } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../context';
import { ApiError, ValidationError } from '../http/api-error';
import { AttachmentTooLargeError, UploadedFile } from './uploaded-file';

const MAX_FIELD_BYTES = 64 * 1024;
const MAX_PART_COUNT = 16;
const MAX_FORM_BYTES =
  MAX_ATTACHMENT_COUNT * MAX_ATTACHMENT_BYTES + MAX_PART_COUNT * MAX_FIELD_BYTES;

export const uploadedFilesSchema = z
  .array(z.instanceof(UploadedFile).meta({ type: 'string', format: 'binary' }))
  .max(MAX_ATTACHMENT_COUNT)
  .default([]);

function parseField({ fieldname, value, valueTruncated }: MultipartValue): string {
  if (fieldname === 'attachments') throw new ValidationError({ attachments: 'Must be a file' });
  if (typeof value !== 'string') throw new ValidationError({ [fieldname]: 'Must be text' });
  if (valueTruncated) throw new ValidationError({ [fieldname]: 'Too long' });
  // Browsers send each line break of a form field as CRLF.
  return value.replaceAll('\r\n', '\n');
}

/** Adds each file to `files` as it arrives, so that the caller can close them after a failure. */
async function readForm(request: FastifyRequest, files: UploadedFile[]): Promise<object> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw new AttachmentTooLargeError();
  }
  const fields = new Map<string, string>();
  for await (const part of request.parts()) {
    const { fieldname } = part;
    if (part.type === 'field') {
      if (fields.has(fieldname)) throw new ValidationError({ [fieldname]: 'Must not be repeated' });
      fields.set(fieldname, parseField(part));
    } else if (fieldname !== 'attachments') {
      throw new ValidationError({ [fieldname]: 'Only the field "attachments" takes files' });
    } else if (files.length === MAX_ATTACHMENT_COUNT) {
      throw new ValidationError({ attachments: `Must be at most ${MAX_ATTACHMENT_COUNT} files` });
    } else {
      files.push(await UploadedFile.receive(part));
    }
  }
  return { ...Object.fromEntries(fields), attachments: files };
}

/** The parser throws plain errors for malformed input. Only a failed system call is our fault. */
function convertFormError(error: NodeJS.ErrnoException): Error {
  if (error instanceof ApiError || error.syscall) return error;
  return new ApiError(400, 'invalid_multipart', `Invalid multipart body: ${error.message}`);
}

/** Parses multipart bodies in `scope` into `request.body`, where a route's schema checks them. */
export async function registerMessageFormParser(scope: App): Promise<void> {
  await scope.register(multipart, {
    limits: { fileSize: MAX_ATTACHMENT_BYTES, fieldSize: MAX_FIELD_BYTES, parts: MAX_PART_COUNT },
  });
  const filesByRequest = new WeakMap<FastifyRequest, UploadedFile[]>();

  scope.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    const files: UploadedFile[] = [];
    filesByRequest.set(request, files);
    try {
      request.body = await readForm(request, files);
    } catch (error) {
      // Discards the rest of the body: many clients read no reply until they have sent it all.
      request.raw.unpipe().resume();
      throw convertFormError(error as Error);
    }
  });

  scope.addHook('onSend', async (request) => {
    for (const file of filesByRequest.get(request) ?? []) await file.close();
  });
}
