import { z } from 'zod';
import { instantSchema } from './fields';
import { createListSchema, pageQuerySchema } from './lists';
import { weeklyHoursSchema } from './office-hours';
import { filterValueSchema, searchTextSchema } from './search';

export const namePartsSchema = z.object({
  prefix: z.string(),
  given: z.string(),
  family: z.string(),
  suffix: z.string(),
});
export type NameParts = z.infer<typeof namePartsSchema>;

export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameParts: namePartsSchema,
  role: z.string(),
  department: z.string(),
  topics: z.array(z.string()),
  keywords: z.array(z.string()),
  phone: z.string(),
  dial: z.string().nullable().describe('E.164, `,12` for an extension; null when not certain'),
  email: z.string(),
  officeHours: z.string(),
  weeklyHours: weeklyHoursSchema.nullable().describe('Null unless officeHours parses completely'),
  photoUrl: z.string().nullable(),
  updatedAt: instantSchema,
});
export type Contact = z.infer<typeof contactSchema>;

export const contactMatchSchema = z.object({
  field: z.enum(['name', 'topic', 'keyword', 'department', 'role']),
  text: z.string(),
  highlights: z
    .array(z.object({ start: z.int(), end: z.int() }))
    .describe('Sorted, disjoint UTF-16 ranges of text; end is exclusive'),
});
export type ContactMatch = z.infer<typeof contactMatchSchema>;

export const contactResultSchema = contactSchema.extend({ match: contactMatchSchema.nullable() });
export type ContactResult = z.infer<typeof contactResultSchema>;

export const contactQuerySchema = pageQuerySchema
  .extend({ q: searchTextSchema, department: filterValueSchema })
  .refine(({ q, department }) => q !== '' || department !== '', {
    path: ['q'],
    error: 'Either q or department is required',
  });
export type ContactQuery = z.infer<typeof contactQuerySchema>;

export const contactResultListSchema = createListSchema(contactResultSchema).extend({
  approximate: z.boolean().describe('True when only loose matches exist'),
});
export type ContactResultList = z.infer<typeof contactResultListSchema>;

export const contactListSchema = createListSchema(contactSchema);

export const departmentSchema = z.object({ name: z.string(), count: z.int() });
export type Department = z.infer<typeof departmentSchema>;
export const departmentListSchema = createListSchema(departmentSchema);
