import { newThreadSchema } from '@chamberline/contract/mailbox';
import { z } from 'zod';
import type { PickedFile } from '@/lib/device/file-types';

export const composeFormSchema = newThreadSchema
  .omit({ id: true })
  .extend({ attachments: z.custom<PickedFile[]>() });

export const replyFormSchema = composeFormSchema.pick({ body: true, attachments: true });
