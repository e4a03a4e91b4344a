import { z } from 'zod';
import { allowBlank, createTextSchema, instantSchema } from '../fields';
import { createListSchema, pageQuerySchema } from '../lists';
import { noticeSchema, noticeStatusSchema } from '../notices';

const MAX_NOTE_LENGTH = 2000;

export const officeNoticeSchema = noticeSchema.extend({
  memberName: z.string(),
  memberEmail: z.string(),
  decidedAt: instantSchema.nullable(),
});
export type OfficeNotice = z.infer<typeof officeNoticeSchema>;
export const officeNoticeListSchema = createListSchema(officeNoticeSchema);

export const officeNoticeQuerySchema = pageQuerySchema.extend({
  status: noticeStatusSchema.optional(),
});
export type OfficeNoticeQuery = z.infer<typeof officeNoticeQuerySchema>;

export const noticeDecisionSchema = z.object({
  status: noticeStatusSchema.exclude(['submitted']),
  note: allowBlank(createTextSchema(MAX_NOTE_LENGTH), null),
});
export type NoticeDecision = z.infer<typeof noticeDecisionSchema>;
