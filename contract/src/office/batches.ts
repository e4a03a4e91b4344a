import { z } from 'zod';

export const MAX_BATCH_SIZE = 1000;

export function createBatchSchema<StaffRecord extends { id: string }>(
  recordSchema: z.ZodType<StaffRecord>,
): z.ZodType<StaffRecord[]> {
  return z
    .array(recordSchema)
    .max(MAX_BATCH_SIZE)
    .superRefine((records, context) => {
      const seenIds = new Set<string>();
      for (const [index, { id }] of records.entries()) {
        if (seenIds.has(id)) {
          context.addIssue({
            code: 'custom',
            path: [index, 'id'],
            message: `Duplicate id "${id}"`,
          });
        }
        seenIds.add(id);
      }
    });
}

export const upsertCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type UpsertCounts = z.infer<typeof upsertCountsSchema>;
