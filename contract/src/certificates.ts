import { z } from 'zod';
import { allowBlank, createSingleLineSchema, instantSchema } from './fields';
import { createListSchema } from './lists';

export const MAX_CERTIFIED_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_CERTIFIED_TEXT_LENGTH = 100_000;
export const MAX_LABEL_LENGTH = 255;

const sha256Schema = z
  .string()
  .regex(/^[0-9a-fA-F]{64}$/, 'Must be 64 hexadecimal digits')
  .toLowerCase();

export const newCertificateSchema = z.object({
  sha256: sha256Schema,
  label: allowBlank(createSingleLineSchema(MAX_LABEL_LENGTH), ''),
});
export type NewCertificate = z.infer<typeof newCertificateSchema>;

export const certificateQuerySchema = z.object({ sha256: sha256Schema });

export const certificateSchema = z.object({
  id: z.string(),
  label: z.string().describe('The label of this POST request; empty in every GET reply'),
  sha256: z.string(),
  certifiedAt: instantSchema,
  txRef: z.string().nullable(),
  status: z.enum(['pending', 'confirmed', 'failed']),
  proof: z
    .object({
      chainId: z.int(),
      blockNumber: z.int(),
      merkleRoot: z.string(),
      merklePath: z.array(z.string()),
    })
    .nullable(),
});
export type Certificate = z.infer<typeof certificateSchema>;
export const certificateListSchema = createListSchema(certificateSchema);
