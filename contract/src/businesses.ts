import { z } from 'zod';
import { allowBlank, instantSchema } from './fields';
import { createListSchema, pageQuerySchema } from './lists';
import { filterValueSchema, searchTextSchema } from './search';

export const firmStatusSchema = z.enum(['active', 'dormant']);
export type FirmStatus = z.infer<typeof firmStatusSchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  trades: z.array(z.string()),
  street: z.string(),
  postcode: z.string(),
  town: z.string(),
  district: z.string(),
  legalForm: z.string(),
  phone: z.string().nullable(),
  dial: z.string().nullable(),
  email: z.string().nullable(),
  website: z.string().nullable().describe('As staff typed it; the scheme may be missing'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  updatedAt: instantSchema,
});
export type Business = z.infer<typeof businessSchema>;

export const businessResultSchema = businessSchema.extend({ distanceKm: z.number().nullable() });
export type BusinessResult = z.infer<typeof businessResultSchema>;

export interface BusinessCriteria {
  trade: string;
  place: string;
  district: string;
  legalForm: string;
  hasWebsite: boolean;
  hasEmail: boolean;
  near: Coordinates | null;
}

/** A search needs trade and place, or one of them and a filter. */
export function getMissingCriteria(criteria: BusinessCriteria): ('trade' | 'place')[] {
  const { district, legalForm, hasWebsite, hasEmail, near } = criteria;
  const hasFilter = [district, legalForm, hasWebsite, hasEmail, near].some(Boolean);
  const emptyFields = (['trade', 'place'] as const).filter((field) => criteria[field] === '');
  return emptyFields.length === 1 && hasFilter ? [] : emptyFields;
}

const nearSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/, 'Must be lat,lng in decimal degrees')
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine((near) => coordinatesSchema.safeParse(near).success, 'lat or lng is out of range');

export const businessQuerySchema = pageQuerySchema
  .extend({
    trade: searchTextSchema,
    place: searchTextSchema,
    district: filterValueSchema,
    legalForm: filterValueSchema,
    hasWebsite: allowBlank(z.stringbool(), false),
    hasEmail: allowBlank(z.stringbool(), false),
    near: allowBlank(nearSchema, null),
  })
  .superRefine((criteria, context) => {
    for (const field of getMissingCriteria(criteria)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'Both trade and place are required, or one of them and a filter',
      });
    }
  });
export type BusinessQuery = z.infer<typeof businessQuerySchema>;

export const facetCountSchema = z.object({ value: z.string(), count: z.int() });
export type FacetCount = z.infer<typeof facetCountSchema>;

export const businessResultListSchema = createListSchema(businessResultSchema).extend({
  facets: z
    .object({ district: z.array(facetCountSchema), legalForm: z.array(facetCountSchema) })
    .describe('Each facet is counted under every filter but its own; largest count first'),
  corrections: z
    .object({ trade: z.string().nullable(), place: z.string().nullable() })
    .describe('The text that was searched in place of a typo'),
  placeDistricts: z.array(z.string()).describe('Districts of the matched place, largest first'),
});
export type BusinessResultList = z.infer<typeof businessResultListSchema>;

export const suggestionQuerySchema = pageQuerySchema.extend({ q: filterValueSchema });
export const suggestionSchema = z.object({
  name: z.string().describe('Usable as the trade or place parameter'),
  count: z.int(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
export const suggestionListSchema = createListSchema(suggestionSchema);
