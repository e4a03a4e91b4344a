import type { NewsItem } from '@chamberline/contract/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { Button, Column, Text } from '@/components/ui';
import { ExternalLink } from '@/components/ui/icons';
import { openWebPage } from '@/lib/actions/communication-actions';
import { LazyRichText } from './LazyRichText';
import { PublishDate } from './NewsRow';

export function NewsDetail({ item }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CachedDataBanner hasRefreshFailed={false} />
      <Column gap="sm">
        <Text variant="title" headingLevel={2}>
          {item.title}
        </Text>
        <PublishDate item={item} />
      </Column>
      <LazyRichText html={item.body} />
      {item.url !== '' && (
        <Button
          variant="outline"
          icon={ExternalLink}
          label={t('news.readArticle')}
          onPress={() => openWebPage(item.url)}
        />
      )}
    </>
  );
}
