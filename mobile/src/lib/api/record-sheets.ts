import type { FileBytes } from '../device/file-types';
import { bytesReplySchema } from './http-client';
import { sendMemberRequest } from './member-client';

const GENERATION_TIMEOUT_MS = 30_000;

export function generateRecordSheet(
  userId: string,
  firmId: string,
  language: string,
): Promise<FileBytes> {
  return sendMemberRequest(userId, bytesReplySchema, {
    method: 'POST',
    url: '/record-sheets',
    data: { firmId },
    headers: { 'Accept-Language': language },
    responseType: 'arraybuffer',
    timeout: GENERATION_TIMEOUT_MS,
  });
}
