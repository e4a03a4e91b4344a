import { z } from 'zod';
import {
  allowBlank,
  createSingleLineSchema,
  createTextSchema,
  httpUrlSchema,
  instantSchema,
  recordIdSchema,
} from '../fields';

const storedInstantSchema = instantSchema.regex(/^[12]/, 'Must be in the years 1000 to 2999');
const titleSchema = createSingleLineSchema(300).min(1);

export const eventRecordSchema = z
  .object({
    id: recordIdSchema,
    title: titleSchema,
    startsAt: storedInstantSchema,
    endsAt: storedInstantSchema,
    venue: allowBlank(createTextSchema(500), ''),
    description: allowBlank(createTextSchema(20_000), ''),
    registrationUrl: allowBlank(httpUrlSchema, null),
  })
  .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) < Date.parse(startsAt)), {
    path: ['endsAt'],
    error: 'Must not be before startsAt',
  });
export type EventRecord = z.infer<typeof eventRecordSchema>;

export const newsRecordSchema = z.object({
  id: recordIdSchema,
  title: titleSchema,
  publishedAt: storedInstantSchema,
  body: allowBlank(createTextSchema(100_000), ''),
  url: allowBlank(httpUrlSchema, ''),
});
export type NewsRecord = z.infer<typeof newsRecordSchema>;
