import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui';
import { SearchX } from '@/components/ui/icons';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('notFound.header')} parentPath="/" hasTabBar={false}>
      <ScrollBody>
        <StateMessage icon={SearchX} title={t('notFound.title')} text={t('notFound.text')}>
          <Button label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
        </StateMessage>
      </ScrollBody>
    </StackScreen>
  );
}
