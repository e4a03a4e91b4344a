import {
  type Business,
  type BusinessCriteria,
  type BusinessResultList,
  getMissingCriteria,
  type Suggestion,
} from '@chamberline/contract/businesses';
import type { ListPage } from '@chamberline/contract/lists';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type BusinessTextField,
  fetchBusiness,
  fetchSuggestions,
  searchBusinesses,
} from '../api/businesses';
import { mergePages, PAGED_QUERY, type PagedQuery } from '../query/paged-query';

export function useBusinessSearch(criteria: BusinessCriteria): PagedQuery<BusinessResultList> {
  const isComplete = getMissingCriteria(criteria).length === 0;
  return useInfiniteQuery({
    ...PAGED_QUERY,
    queryKey: ['business-search', criteria],
    queryFn: ({ pageParam, signal }) => searchBusinesses({ ...criteria, page: pageParam }, signal),
    enabled: isComplete,
    placeholderData: isComplete ? keepPreviousData : undefined,
    select: mergePages<BusinessResultList>,
  });
}

export function useBusiness(id: string): UseQueryResult<Business> {
  return useQuery({ queryKey: ['business', id], queryFn: () => fetchBusiness(id) });
}

export function useSuggestions(
  field: BusinessTextField,
  text: string,
): UseQueryResult<ListPage<Suggestion>> {
  return useQuery({
    queryKey: ['suggestions', field, text],
    queryFn: ({ signal }) => fetchSuggestions(field, text, signal),
    placeholderData: keepPreviousData,
  });
}
