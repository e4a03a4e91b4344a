import { z } from 'zod';
import { createCollection } from './collection';

const MAX_RECENT_SEARCH_COUNT = 6;

export const recentSearches = createCollection({
  name: 'recent-searches',
  version: 1,
  schema: z.object({ id: z.string(), text: z.string(), searchedAt: z.string() }),
  getId: (search) => search.id,
  compareEntries: (left, right) => right.searchedAt.localeCompare(left.searchedAt),
});

async function truncateRecentSearches(keptCount: number): Promise<void> {
  const excessSearches = recentSearches.getEntries().slice(keptCount);
  await Promise.all(excessSearches.map((search) => recentSearches.removeEntry(search.id)));
}

export async function addRecentSearch(text: string): Promise<void> {
  await recentSearches.saveEntry({
    id: text.toLowerCase(),
    text,
    searchedAt: new Date().toISOString(),
  });
  await truncateRecentSearches(MAX_RECENT_SEARCH_COUNT);
}

export function clearRecentSearches(): Promise<void> {
  return truncateRecentSearches(0);
}
