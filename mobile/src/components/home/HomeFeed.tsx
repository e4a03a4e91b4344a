import type { ListPage } from '@chamberline/contract/lists';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '@/components/content/EventRow';
import { usePreloadRichText } from '@/components/content/LazyRichText';
import { NewsRow } from '@/components/content/NewsRow';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { QueryFallback, QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card, Section, Text } from '@/components/ui';
import { useChamber } from '@/lib/hooks/use-chamber';
import { useDepartments } from '@/lib/hooks/use-contacts';
import { useEvents, useNews } from '@/lib/hooks/use-content';
import type { QueryState } from '@/lib/query/query-state';
import { DepartmentStrip } from './DepartmentStrip';
import { SearchShortcut } from './SearchShortcut';

const PREVIEW_ITEM_COUNT = 5;

interface ContentPreviewProps<Item> {
  kind: 'events' | 'news';
  query: QueryState<ListPage<Item>>;
  renderRow: (item: Item) => ReactNode;
}

function ContentPreview<Item>({ kind, query, renderRow }: ContentPreviewProps<Item>): ReactNode {
  const { t } = useTranslation();
  const showAllAction = {
    label: t('common.showAll'),
    accessibleName: t(`${kind}.showAll`),
    onPress: () => router.push(`/${kind}`),
  };
  const emptyCard = (
    <Card>
      <Text color="muted">{t(`${kind}.empty`)}</Text>
    </Card>
  );
  return (
    <Section title={t(`${kind}.title`)} action={showAllAction}>
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? items.slice(0, PREVIEW_ITEM_COUNT).map(renderRow) : emptyCard
        }
      </QueryView>
    </Section>
  );
}

export function HomeFeed(): ReactNode {
  const events = useEvents();
  const news = useNews();
  const queries = [events, news, useDepartments(), useChamber()];
  const refetchAll = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()));
  const hasContent = events.data !== undefined || news.data !== undefined;
  usePreloadRichText(hasContent);
  return (
    <ScrollBody onRefresh={refetchAll}>
      <SearchShortcut />
      {hasContent ? (
        <>
          <CachedDataBanner hasRefreshFailed={Boolean(events.error ?? news.error)} />
          <DepartmentStrip />
          <ContentPreview
            kind="events"
            query={events}
            renderRow={(event) => <EventRow key={event.id} event={event} />}
          />
          <ContentPreview
            kind="news"
            query={news}
            renderRow={(item) => <NewsRow key={item.id} item={item} />}
          />
        </>
      ) : (
        <QueryFallback query={{ ...events, refetch: refetchAll }} />
      )}
    </ScrollBody>
  );
}
