import { useFocusEffect } from 'expo-router';
import { MEMBER_QUERY_ROOT, queryClient } from '../query/query-client';

export function refreshMemberData(): void {
  void queryClient.invalidateQueries({ queryKey: [MEMBER_QUERY_ROOT] });
}

/** Tab screens stay mounted, so returning to one would not refetch by itself. */
export function useRefreshMemberDataOnFocus(): void {
  useFocusEffect(refreshMemberData);
}
