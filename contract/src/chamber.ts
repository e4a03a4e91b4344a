import { z } from 'zod';

export const chamberSchema = z.object({
  name: z.string(),
  phone: z.string(),
  dial: z.string().nullable(),
  email: z.string(),
  timeZone: z.string(),
  mailboxTopics: z.array(z.string()),
  services: z.object({ certification: z.boolean(), push: z.boolean() }),
});
export type Chamber = z.infer<typeof chamberSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });
