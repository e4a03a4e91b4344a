import type { Account } from '@chamberline/contract/accounts';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchAccount, updatePushEnabled } from '../api/account';
import { getAppServices } from '../app-services';
import type { PushPermission } from '../device/push-service';
import { getMemberKey, queryClient } from '../query/query-client';
import { PERSISTED_QUERY } from '../query/query-persistence';
import { PUSH_PERMISSION_KEY, registerForPush } from '../session/push-registration';
import { showErrorToast } from '../toasts';

export function useAccount(userId: string | null): UseQueryResult<Account> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: getMemberKey(userId ?? '', 'account'),
    queryFn: userId ? () => fetchAccount(userId) : skipToken,
  });
}

export function useSetPushEnabled(userId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: async (pushEnabled) => {
      const account = await updatePushEnabled(userId, pushEnabled);
      queryClient.setQueryData(getMemberKey(userId, 'account'), account);
      if (pushEnabled) await registerForPush(userId);
    },
    onError: showErrorToast,
  });
}

export function usePushPermission(): PushPermission | undefined {
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => getAppServices().push.permissionState(),
    networkMode: 'always',
  }).data;
}
