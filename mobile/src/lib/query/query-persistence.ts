import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { queryClient } from './query-client';

const CACHE_VERSION = '1';
// Android cannot read back an AsyncStorage value of more than 2 MB.
const MAX_CACHE_LENGTH = 900_000;

/** Spread into the options of a query that must be readable offline after a restart. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

/** Omits the largest queries when the cache would exceed MAX_CACHE_LENGTH. */
function serialiseCache(client: PersistedClient): string {
  const smallestFirst = client.clientState.queries
    .map((query) => ({ query, length: JSON.stringify(query).length }))
    .sort((left, right) => left.length - right.length);
  const queries = [];
  let totalLength = 0;
  for (const { query, length } of smallestFirst) {
    totalLength += length;
    if (totalLength <= MAX_CACHE_LENGTH) queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function createPersistOptions(): PersistQueryClientOptions {
  return {
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'chamberline/query-cache',
      throttleTime: 250,
      serialize: serialiseCache,
    }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY.gcTime } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

export async function restoreQueryCache(): Promise<void> {
  // The library deletes an unreadable cache before it rethrows, and all of it can be refetched.
  await persistQueryClientRestore(createPersistOptions()).catch(() => {});
}

export function startQueryPersistence(): () => void {
  return persistQueryClientSubscribe(createPersistOptions());
}
