import type { NewsItem } from '@chamberline/contract/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconDisc, RowCard, Text } from '@/components/ui';
import { Newspaper } from '@/components/ui/icons';
import { formatInstant } from '@/lib/format/dates';
import { useChamber } from '@/lib/hooks/use-chamber';
import { getNewsItemPath } from '@/lib/paths';

export function PublishDate({ item }: { item: NewsItem }): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {formatInstant(item.publishedAt, 'date', useChamber().data?.timeZone)}
    </Text>
  );
}

export function NewsRow({ item }: { item: NewsItem }): ReactNode {
  return (
    <RowCard
      leading={<IconDisc icon={Newspaper} tone="blue" />}
      onPress={() => router.push(getNewsItemPath(item.id))}
    >
      <Text variant="rowTitle">{item.title}</Text>
      <PublishDate item={item} />
    </RowCard>
  );
}
