import { z } from 'zod';
import { createSingleLineSchema, uuidSchema } from './fields';

export const MAX_PUSH_TOKEN_LENGTH = 512;

export const pushTokenSchema = z.object({
  token: createSingleLineSchema(MAX_PUSH_TOKEN_LENGTH).min(1),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The data payload of a push: the record that a tap opens. */
export const pushTargetSchema = z.object({ type: z.enum(['thread', 'notice']), id: uuidSchema });
export type PushTarget = z.infer<typeof pushTargetSchema>;
