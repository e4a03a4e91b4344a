import { z } from 'zod';
import { firmStatusSchema } from '../businesses';
import { instantSchema, recordIdSchema } from '../fields';

export const recordSheetParamsSchema = z.object({ reference: recordIdSchema.toUpperCase() });

/** What a sheet stated when it was issued. */
export const recordSheetSchema = z.object({
  reference: z.string(),
  issuedAt: instantSchema,
  userId: z.string(),
  memberName: z.string(),
  membershipNo: z.string(),
  firmId: z.string(),
  firmName: z.string(),
  legalForm: z.string(),
  street: z.string(),
  postcode: z.string(),
  town: z.string(),
  trades: z.array(z.string()),
  status: firmStatusSchema,
  statusSince: z.iso.date().nullable(),
});
export type RecordSheet = z.infer<typeof recordSheetSchema>;
