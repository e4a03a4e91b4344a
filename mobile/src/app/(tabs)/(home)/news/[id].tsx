import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewsDetail } from '@/components/content/NewsDetail';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { useNewsItem } from '@/lib/hooks/use-content';

export default function NewsItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('news.title')} parentPath="/">
      <ScrollBody>
        <QueryView query={useNewsItem(id)}>{(item) => <NewsDetail item={item} />}</QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
