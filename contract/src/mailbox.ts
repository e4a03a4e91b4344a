import { z } from 'zod';
import { createSingleLineSchema, createTextSchema, instantSchema, uuidSchema } from './fields';
import { createListSchema, pageQuerySchema } from './lists';

export const MIN_SUBJECT_LENGTH = 3;
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
export const MAX_ATTACHMENT_COUNT = 3;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const ATTACHMENT_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heic',
  'image/heif',
  'image/avif',
  'image/tiff',
  'image/bmp',
];

export const attachmentSchema = z.object({
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  storagePath: z.string().describe('The download route'),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const threadStateSchema = z.enum(['open', 'closed']);

export const threadSchema = z.object({
  id: z.string(),
  userId: z.string(),
  subject: z.string(),
  topic: z.string(),
  lastMessageAt: instantSchema,
  snippet: z.string().describe('The start of the last message'),
  unreadCount: z.int(),
  state: threadStateSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadListSchema = createListSchema(threadSchema).extend({
  unreadTotal: z.int().describe('Unread messages in all threads'),
});
export type ThreadList = z.infer<typeof threadListSchema>;

export const messageSchema = z.object({
  id: z.string().describe("The first message has its thread's id"),
  threadId: z.string(),
  sender: z.enum(['member', 'chamber', 'portal']),
  body: z.string(),
  attachments: z.array(attachmentSchema),
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
  sendState: z.enum(['queued', 'sent', 'failed']),
});
export type Message = z.infer<typeof messageSchema>;
export const messageListSchema = createListSchema(messageSchema);

export const messageQuerySchema = pageQuerySchema.extend({
  order: z.enum(['oldest', 'newest']).default('oldest'),
});

export const newMessageSchema = z.object({
  id: uuidSchema,
  body: createTextSchema(MAX_BODY_LENGTH).min(1),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const newThreadSchema = newMessageSchema.extend({
  subject: createSingleLineSchema(MAX_SUBJECT_LENGTH).min(MIN_SUBJECT_LENGTH),
  topic: createSingleLineSchema(120).min(1),
});
export type NewThread = z.infer<typeof newThreadSchema>;
