import { queryOptions, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { queryClient } from '@/lib/query/query-client';

const PRELOAD_DELAY_MS = 1500;

// A browser downloads the HTML renderer separately; as a query, that has offline and error states.
// On a phone it is part of the bundle and resolves at once.
const rendererQuery = queryOptions({
  queryKey: ['rich-text-renderer'],
  queryFn: async () => (await import('./RichText')).RichText,
  networkMode: 'offlineFirst',
  staleTime: Infinity,
});

/** Loads the renderer after the first screen, so that cached news stays readable offline. */
export function usePreloadRichText(isFirstScreenReady: boolean): void {
  useEffect(() => {
    if (!isFirstScreenReady) return;
    const timer = setTimeout(() => queryClient.prefetchQuery(rendererQuery), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFirstScreenReady]);
}

export function LazyRichText({ html }: { html: string }): ReactNode {
  return (
    <QueryView query={useQuery(rendererQuery)}>{(RichText) => <RichText html={html} />}</QueryView>
  );
}
