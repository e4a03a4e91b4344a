import type { ListPage } from '@chamberline/contract/lists';
import type { ReactElement, ReactNode } from 'react';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { QueryView } from '@/components/feedback/QueryView';
import { StateMessage } from '@/components/feedback/StateMessage';
import { CardList } from '@/components/layout/CardList';
import type { Icon } from '@/components/ui/icons';
import type { PagedQuery } from '@/lib/query/paged-query';

interface ContentListProps<Item> {
  query: PagedQuery<ListPage<Item>>;
  emptyState: { icon: Icon; title: string };
  renderCard: (item: Item) => ReactElement;
}

export function ContentList<Item>({
  query,
  emptyState,
  renderCard,
}: ContentListProps<Item>): ReactNode {
  return (
    <CardList
      query={query}
      items={query.data?.items ?? []}
      header={query.data && <CachedDataBanner hasRefreshFailed={query.error !== null} />}
      empty={<QueryView query={query}>{() => <StateMessage {...emptyState} />}</QueryView>}
      renderCard={renderCard}
      onRefresh={query.refetch}
    />
  );
}
