import { z } from 'zod';
import { createSingleLineSchema, createTextSchema } from './fields';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** An empty parameter counts as absent, as in `?trade=joiner&place=&hasWebsite=true`. */
export const searchTextSchema = createTextSchema(MAX_QUERY_LENGTH)
  .refine(
    (text) => text === '' || text.length >= MIN_QUERY_LENGTH,
    `Must have at least ${MIN_QUERY_LENGTH} characters`,
  )
  .default('');

export const filterValueSchema = createTextSchema(MAX_QUERY_LENGTH).default('');

export const synonymKindSchema = z.enum(['topics', 'trades']);
export type SynonymKind = z.infer<typeof synonymKindSchema>;

export const synonymGroupsSchema = z
  .array(z.array(createSingleLineSchema(100).min(1)).min(2).max(100))
  .max(5000);
export type SynonymGroups = z.infer<typeof synonymGroupsSchema>;
