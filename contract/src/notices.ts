import { z } from 'zod';
import { allowBlank, createTextSchema, instantSchema, recordIdSchema, uuidSchema } from './fields';
import { createListSchema } from './lists';

export const MAX_REASON_LENGTH = 1000;

export const noticeKindSchema = z.enum(['dormancy', 'resumption']);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const noticeStatusSchema = z.enum(['submitted', 'accepted', 'rejected']);

export const newNoticeSchema = z.object({
  id: uuidSchema,
  firmId: recordIdSchema,
  kind: noticeKindSchema,
  effectiveDate: z.iso.date(),
  reason: allowBlank(createTextSchema(MAX_REASON_LENGTH), null),
});
export type NewNotice = z.infer<typeof newNoticeSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  firmId: z.string(),
  firmName: z.string(),
  kind: noticeKindSchema,
  effectiveDate: z.iso.date(),
  reason: z.string().nullable(),
  status: noticeStatusSchema,
  reference: z.string(),
  note: z.string().nullable().describe("The chamber's note on its decision"),
  submittedAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
export const noticeListSchema = createListSchema(noticeSchema);
