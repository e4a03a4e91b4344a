import { z } from 'zod';
import { createCollection } from './collection';

const outboxEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  threadId: z.string(),
  /** Set on the message that creates its thread. */
  newThread: z.object({ subject: z.string(), topic: z.string() }).nullable(),
  body: z.string(),
  attachments: z.array(
    z.object({ name: z.string(), mimeType: z.string(), sizeBytes: z.int(), localPath: z.string() }),
  ),
  /** The send order; the device's clock can move backwards. */
  sequenceNumber: z.int(),
  queuedAt: z.string(),
  sendState: z.enum(['queued', 'failed']),
  failedAttemptCount: z.int(),
  /** True when the server rejected the message itself. */
  isRejected: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export const outbox = createCollection({
  name: 'outbox',
  version: 1,
  schema: outboxEntrySchema,
  getId: (entry) => entry.id,
  compareEntries: (left, right) => left.sequenceNumber - right.sequenceNumber,
});
