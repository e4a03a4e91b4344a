import type { Chamber } from '@chamberline/contract/chamber';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchChamber } from '../api/chamber';
import { PERSISTED_QUERY } from '../query/query-persistence';

const CHAMBER_STALE_TIME_MS = 5 * 60_000;

export function useChamber(): UseQueryResult<Chamber> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['chamber'],
    queryFn: fetchChamber,
    staleTime: CHAMBER_STALE_TIME_MS,
  });
}
