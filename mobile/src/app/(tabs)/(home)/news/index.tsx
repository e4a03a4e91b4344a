import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentList } from '@/components/content/ContentList';
import { NewsRow } from '@/components/content/NewsRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { Newspaper } from '@/components/ui/icons';
import { useNews } from '@/lib/hooks/use-content';

export default function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('news.title')} parentPath="/">
      <ContentList
        query={useNews()}
        emptyState={{ icon: Newspaper, title: t('news.empty') }}
        renderCard={(item) => <NewsRow item={item} />}
      />
    </StackScreen>
  );
}
