import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 30_000;

/** Caches a pure function, so that reloading after an edit repeats only the work that changed. */
export function memoiseByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  // LRUCache cannot hold null, so each result is wrapped. Unlike max, maxSize allocates on demand.
  const cache = new LRUCache<string, { result: Result }>({
    maxSize: MAX_ENTRY_COUNT,
    sizeCalculation: () => 1,
    memoMethod: (text) => ({ result: compute(text) }),
  });
  return (text) => cache.memo(text).result;
}
