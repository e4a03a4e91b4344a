import type { BusinessQuery, BusinessResultList } from '@chamberline/contract/businesses';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { readBusinessPage } from './business-queries';
import { readChangedSerialIds } from './change-log';
import { DirectoryIndex } from './search/directory-index';
import { refreshIndex } from './search/refresh-index';
import { searchIndex } from './search/search-index';

/** Answers from an in-process index. A read includes every write that committed before it. */
export class LiveDirectory {
  private index = new DirectoryIndex();
  private queuedRefresh: Promise<void> | null = null;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly context: Pick<ServerContext, 'database' | 'pool'>) {}

  /** Callers share a refresh that has not started, as a running one may predate their write. */
  requestRefresh(): Promise<void> {
    this.queuedRefresh ??= this.runExclusively(async () => {
      this.queuedRefresh = null;
      this.index = await refreshIndex(this.context.database, this.index);
    });
    return this.queuedRefresh;
  }

  async getCurrentIndex(): Promise<DirectoryIndex> {
    const { revision } = await readBusinessPage(this.context.pool, []);
    if (revision !== this.index.revision) await this.requestRefresh();
    return this.index;
  }

  async searchBusinesses(query: BusinessQuery): Promise<BusinessResultList> {
    let hasRefreshed = false;
    while (true) {
      const { revision: indexRevision, lastChangeId } = this.index;
      const { hits, ...summary } = searchIndex(this.index, query);
      const serialIds = hits.map((hit) => hit.serialId);
      const { revision, businesses } = await readBusinessPage(this.context.pool, serialIds);

      // After a refresh, a newer write is concurrent with this request. It matters only if it
      // touched the page, so a stream of writes cannot starve the search.
      const isConsistent =
        revision === indexRevision ||
        (hasRefreshed && (await this.areUnchangedSince(lastChangeId, serialIds)));
      if (isConsistent) {
        const items = hits.map(({ distanceKm }, rank) => ({ ...businesses[rank]!, distanceKm }));
        return { items, ...summary };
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
