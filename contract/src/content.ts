import { z } from 'zod';
import { instantSchema } from './fields';
import { createListSchema } from './lists';

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  venue: z.string(),
  description: z.string(),
  registrationUrl: z.string().nullable(),
});
export type ChamberEvent = z.infer<typeof eventSchema>;
export const eventListSchema = createListSchema(eventSchema);

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  publishedAt: instantSchema,
  body: z.string().describe('Sanitised HTML'),
  url: z.string(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;
export const newsListSchema = createListSchema(newsItemSchema);
