import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode, isPermanentError } from '../api/request-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount < 1 && !isPermanentError(error) && !hasErrorCode(error, 'timeout'),
    },
    // Offline, an action fails at once with a message; it must not run later unannounced.
    mutations: { networkMode: 'always' },
  },
});

/** Every member query starts with this key and the member's id. */
export const MEMBER_QUERY_ROOT = 'member';

export function getMemberKey(userId: string, ...keyParts: string[]): string[] {
  return [MEMBER_QUERY_ROOT, userId, ...keyParts];
}
