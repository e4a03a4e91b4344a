import {
  MAX_CERTIFIED_TEXT_LENGTH,
  newCertificateSchema,
} from '@chamberline/contract/certificates';
import { z } from 'zod';
import type { PickedFile } from '@/lib/device/file-types';

const fileSchema = z.custom<PickedFile | null>();
// The text is neither trimmed nor normalised, because that would change its hash.
const fields = { file: fileSchema, text: z.string(), label: newCertificateSchema.shape.label };

/** Only the field of the selected source is checked; the other keeps its value. */
export const certifyFormSchema = z.discriminatedUnion('source', [
  z.object({ ...fields, source: z.literal('file'), file: fileSchema.refine(Boolean) }),
  z.object({
    ...fields,
    source: z.literal('text'),
    text: z.string().min(1).max(MAX_CERTIFIED_TEXT_LENGTH),
  }),
]);
