import { z } from 'zod';
import { createCollection } from './collection';

const recordSheetSchema = z.object({
  id: z.string(),
  userId: z.string(),
  firmId: z.string(),
  firmName: z.string(),
  generatedAt: z.string(),
  localPath: z.string(),
});
export type RecordSheet = z.infer<typeof recordSheetSchema>;

export const recordSheets = createCollection({
  name: 'record-sheets',
  version: 1,
  schema: recordSheetSchema,
  getId: (sheet) => sheet.id,
  compareEntries: (left, right) => right.generatedAt.localeCompare(left.generatedAt),
});
