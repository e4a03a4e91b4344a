import { z } from 'zod';
import { coordinatesSchema, firmStatusSchema } from '../businesses';
import { allowBlank, createSingleLineSchema, emailSchema, recordIdSchema } from '../fields';
import { parseWebsiteUrl } from '../website-url';

const websiteSchema = createSingleLineSchema(2000).refine(
  (website) => parseWebsiteUrl(website) !== null,
  'Must be a host name or an http or https URL',
);

export const businessRecordSchema = z
  .object({
    id: recordIdSchema,
    name: createSingleLineSchema(300).min(1),
    trades: z.array(createSingleLineSchema(200).min(1)).max(100).default([]),
    street: allowBlank(createSingleLineSchema(200), ''),
    postcode: allowBlank(createSingleLineSchema(20), ''),
    town: createSingleLineSchema(200).min(1),
    district: allowBlank(createSingleLineSchema(200), ''),
    legalForm: allowBlank(createSingleLineSchema(200), ''),
    phone: allowBlank(createSingleLineSchema(200), null),
    email: allowBlank(emailSchema, null),
    website: allowBlank(websiteSchema, null),
    lat: allowBlank(coordinatesSchema.shape.lat, null),
    lng: allowBlank(coordinatesSchema.shape.lng, null),
    status: firmStatusSchema.optional().describe('When absent, the stored value stays'),
    listed: z.boolean().optional().describe('When absent, the stored value stays'),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'lat and lng must be given together',
  });
export type BusinessRecord = z.infer<typeof businessRecordSchema>;
