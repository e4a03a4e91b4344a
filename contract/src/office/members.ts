import { z } from 'zod';
import { createSingleLineSchema, emailSchema, recordIdSchema } from '../fields';

export const membershipRecordSchema = z.object({
  firmId: recordIdSchema,
  membershipNo: createSingleLineSchema(100).min(1),
  canFile: z.boolean().default(false),
});

export const memberRecordSchema = z.object({
  id: recordIdSchema,
  email: emailSchema.toLowerCase(),
  displayName: createSingleLineSchema(200).min(1),
  memberships: z.array(membershipRecordSchema).max(1000),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;
