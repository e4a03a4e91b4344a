import { certificateSchema } from '@chamberline/contract/certificates';
import { createCollection } from './collection';

export const receipts = createCollection({
  name: 'receipts',
  version: 1,
  schema: certificateSchema,
  getId: (receipt) => receipt.id,
  compareEntries: (left, right) => right.certifiedAt.localeCompare(left.certifiedAt),
});
