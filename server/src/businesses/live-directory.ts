import type { BusinessQuery } from '@chamberline/contract/businesses';
import { PAGE_SIZE } from '@chamberline/contract/lists';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { type BusinessBatch, createBatchReader } from './business-queries';
import { readChangedSerialIds } from './change-log';
import { DirectoryIndex } from './search/directory-index';
import { loadIndex, updateIndex } from './search/refresh-index';
import { type IndexResult, searchIndex } from './search/search-index';

const MAX_CACHED_BYTES = 8 * 1024 * 1024;

interface SearchReply {
  revision: string;
  total: number;
  body: Buffer;
}

/** Splices PostgreSQL's JSON in, as parsing and serialising it takes longer than the search. */
function serialiseResult(
  { hits, ...summary }: IndexResult,
  { jsonBySerialId }: BusinessBatch,
): Buffer {
  const items = hits.map(
    ({ serialId, distanceKm }) =>
      `${jsonBySerialId.get(serialId)!.slice(0, -1)},"distanceKm":${distanceKm}}`,
  );
  return Buffer.from(`{"items":[${items.join(',')}],${JSON.stringify(summary).slice(1)}`);
}

/** Answers from an in-process index. A read includes every write that committed before it. */
export class LiveDirectory {
  private index = new DirectoryIndex();
  private queuedRefresh: Promise<void> | null = null;
  private readonly runExclusively = pLimit(1);
  private readonly repliesByQuery = new LRUCache<string, SearchReply>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (reply) => reply.body.length,
  });

  private readonly readBatch: (serialIds: number[]) => Promise<BusinessBatch>;

  constructor(private readonly context: Pick<ServerContext, 'database' | 'pool'>) {
    this.readBatch = createBatchReader(context.pool);
  }

  /** Callers share a refresh that has not started, as a running one may predate their write. */
  requestRefresh(): Promise<void> {
    this.queuedRefresh ??= this.runExclusively(async () => {
      this.queuedRefresh = null;
      if (await updateIndex(this.context.database, this.index)) return;
      // Frees the stale index before its replacement is allocated.
      this.index = new DirectoryIndex();
      this.index = await loadIndex(this.context.database);
    });
    return this.queuedRefresh;
  }

  async getCurrentIndex(): Promise<DirectoryIndex> {
    const { revision } = await this.readBatch([]);
    if (revision !== this.index.revision) await this.requestRefresh();
    return this.index;
  }

  /** Returns a BusinessResultList as JSON. */
  async searchBusinesses(query: BusinessQuery): Promise<Buffer> {
    const cacheKey = JSON.stringify(query);
    const cachedReply = this.repliesByQuery.get(cacheKey);
    if (cachedReply && cachedReply.revision === (await this.getCurrentIndex()).revision) {
      return cachedReply.body;
    }
    const reply = await this.runSearch(query);
    // Broad searches cost the most and are the fewest. A user's location is never kept.
    if (reply.total > PAGE_SIZE && !query.near) this.repliesByQuery.set(cacheKey, reply);
    return reply.body;
  }

  private async runSearch(query: BusinessQuery): Promise<SearchReply> {
    let hasRefreshed = false;
    while (true) {
      const { revision: indexRevision, lastChangeId } = this.index;
      const result = searchIndex(this.index, query);
      const serialIds = result.hits.map((hit) => hit.serialId);
      const batch = await this.readBatch(serialIds);

      // After a refresh, a newer write is concurrent with this request. It matters only if it
      // touched the page, so a stream of writes cannot starve the search.
      const isConsistent =
        batch.revision === indexRevision ||
        (hasRefreshed && (await this.areUnchangedSince(lastChangeId, serialIds)));
      if (isConsistent) {
        const body = serialiseResult(result, batch);
        return { revision: indexRevision, total: result.total, body };
      }
      await this.requestRefresh();
      hasRefreshed = true;
    }
  }

  private async areUnchangedSince(changeId: string | null, serialIds: number[]): Promise<boolean> {
    const changedIds = await readChangedSerialIds(this.context.database, changeId);
    return changedIds !== null && !changedIds.some((id) => serialIds.includes(id));
  }
}
