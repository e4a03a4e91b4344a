import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/feedback/QueryView';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Button, Text } from '@/components/ui';
import { Star, WifiOff } from '@/components/ui/icons';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { QueryState } from '@/lib/query/query-state';
import { ServiceDeskCard } from './ServiceDeskCard';

export function SearchOffline(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage icon={WifiOff} title={t('search.offlineTitle')} text={t('search.offlineText')}>
      <ServiceDeskCard />
      <Button
        variant="outline"
        icon={Star}
        label={t('search.openFavourites')}
        onPress={() => router.navigate('/favourites')}
      />
    </StateMessage>
  );
}

export function SearchFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <>
      <QueryFallback query={query} />
      {query.error && <ServiceDeskCard />}
    </>
  );
}

export function ResultCount({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Text role="status" variant="label" color="muted">
      {text}
    </Text>
  );
}
