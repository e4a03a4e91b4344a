import type { ListPage } from '@chamberline/contract/lists';
import type { NewNotice, Notice } from '@chamberline/contract/notices';
import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchNotice, fetchNotices, postNotice } from '../api/notices';
import { mergePages, PAGED_QUERY, type PagedQuery } from '../query/paged-query';
import { getMemberKey, queryClient } from '../query/query-client';

export function useNotices(userId: string): PagedQuery<ListPage<Notice>> {
  return useInfiniteQuery({
    ...PAGED_QUERY,
    queryKey: getMemberKey(userId, 'notices'),
    queryFn: ({ pageParam }) => fetchNotices(userId, pageParam),
    select: mergePages<ListPage<Notice>>,
  });
}

export function useNotice(userId: string, id: string): UseQueryResult<Notice> {
  return useQuery({
    queryKey: getMemberKey(userId, 'notices', id),
    queryFn: () => fetchNotice(userId, id),
  });
}

export function useFileNotice(userId: string): UseMutationResult<Notice, Error, NewNotice> {
  return useMutation({
    mutationFn: (notice) => postNotice(userId, notice),
    onSuccess: (notice) =>
      queryClient.setQueryData(getMemberKey(userId, 'notices', notice.id), notice),
    // A refusal means that the cached rights or firm status are outdated.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getMemberKey(userId) }),
  });
}
