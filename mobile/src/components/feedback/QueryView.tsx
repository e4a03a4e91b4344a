import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { CircleAlert, SearchX, WifiOff } from '@/components/ui/icons';
import { hasErrorCode } from '@/lib/api/request-error';
import { describeError } from '@/lib/format/error-text';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import type { QueryState } from '@/lib/query/query-state';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <StateMessage icon={SearchX} title={t('errors.goneTitle')} text={t('errors.goneText')} />
    );
  }
  if (!isOnline) {
    return <StateMessage icon={WifiOff} title={t('offline.title')} text={t('offline.text')} />;
  }
  if (!query.error || query.isFetching) return <Skeleton />;
  return (
    <StateMessage
      icon={CircleAlert}
      title={t('errors.loadTitle')}
      text={describeError(query.error)}
    >
      <Button variant="outline" label={t('common.tryAgain')} onPress={query.refetch} />
    </StateMessage>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found')) {
    return <QueryFallback query={query} />;
  }
  return children(query.data);
}
