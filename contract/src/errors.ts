import { z } from 'zod';

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe('Message for each field path'),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
