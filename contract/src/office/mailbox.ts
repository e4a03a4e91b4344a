import { z } from 'zod';
import { emailSchema, uuidSchema } from '../fields';
import { createListSchema, pageQuerySchema } from '../lists';
import { newMessageSchema, newThreadSchema, threadSchema, threadStateSchema } from '../mailbox';

export const officeThreadSchema = threadSchema.extend({
  email: z.string(),
  displayName: z.string(),
  memberRemoved: z.boolean(),
  unanswered: z.boolean().describe('The thread is open and the member wrote last'),
});
export type OfficeThread = z.infer<typeof officeThreadSchema>;
export const officeThreadListSchema = createListSchema(officeThreadSchema);

export const officeThreadQuerySchema = pageQuerySchema.extend({
  unanswered: z.stringbool().default(false),
});
export type OfficeThreadQuery = z.infer<typeof officeThreadQuerySchema>;

const officeMessageShape = {
  id: uuidSchema.optional().describe('Makes the request safe to repeat'),
  sender: z.enum(['chamber', 'portal']).default('chamber'),
};

export const newOfficeMessageSchema = newMessageSchema.extend(officeMessageShape);
export type NewOfficeMessage = z.infer<typeof newOfficeMessageSchema>;

export const newOfficeThreadSchema = newThreadSchema.extend({
  ...officeMessageShape,
  email: emailSchema.toLowerCase(),
});
export type NewOfficeThread = z.infer<typeof newOfficeThreadSchema>;

export const threadUpdateSchema = z.object({ state: threadStateSchema });
