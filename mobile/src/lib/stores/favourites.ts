import { type Contact, contactSchema } from '@chamberline/contract/contacts';
import { z } from 'zod';
import { createCollection } from './collection';

const favouriteSchema = z.object({
  contactId: z.string(),
  snapshot: contactSchema,
  addedAt: z.string(),
  isListed: z.boolean(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const favourites = createCollection({
  name: 'favourites',
  version: 1,
  schema: favouriteSchema,
  getId: (favourite) => favourite.contactId,
  compareEntries: (left, right) => right.addedAt.localeCompare(left.addedAt),
});

export function useFavourite(contactId: string): Favourite | undefined {
  return favourites.useEntries().find((favourite) => favourite.contactId === contactId);
}

export function addFavourite(contact: Contact): Promise<void> {
  return favourites.saveEntry({
    contactId: contact.id,
    // Parsing drops the `match` of a search result.
    snapshot: contactSchema.parse(contact),
    addedAt: new Date().toISOString(),
    isListed: true,
  });
}

export async function updateFavourite(
  contactId: string,
  changes: Partial<Pick<Favourite, 'snapshot' | 'isListed'>>,
): Promise<void> {
  const favourite = favourites.findEntry(contactId);
  if (favourite) await favourites.saveEntry({ ...favourite, ...changes });
}
