import { z } from 'zod';
import {
  allowBlank,
  createSingleLineSchema,
  createTextSchema,
  emailSchema,
  httpUrlSchema,
  recordIdSchema,
} from '../fields';

const optionalLineSchema = allowBlank(createSingleLineSchema(200), '');
const termListSchema = z.array(createSingleLineSchema(200).min(1)).max(200).default([]);

export const contactRecordSchema = z.object({
  id: recordIdSchema,
  name: createSingleLineSchema(200).min(1),
  role: optionalLineSchema,
  department: optionalLineSchema,
  topics: termListSchema,
  keywords: termListSchema,
  phone: optionalLineSchema,
  email: allowBlank(emailSchema, ''),
  officeHours: allowBlank(createTextSchema(1000), ''),
  photoUrl: allowBlank(httpUrlSchema, null),
  givenName: optionalLineSchema.describe('Overrides the given name parsed from name'),
  familyName: optionalLineSchema.describe('Overrides the family name parsed from name'),
});
export type ContactRecord = z.infer<typeof contactRecordSchema>;
