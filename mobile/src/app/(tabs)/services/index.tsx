import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Headers';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { NoticeHistory } from '@/components/notices/NoticeHistory';
import { ServiceTiles } from '@/components/services/ServiceTiles';
import { useRefreshMemberDataOnFocus } from '@/lib/hooks/use-refresh-member-data';
import { useUserId } from '@/lib/stores/session';

export default function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  useRefreshMemberDataOnFocus();
  return (
    <Screen>
      <TabHeader title={t('tabs.services')} />
      <ScrollBody>
        <ServiceTiles />
        {userId && <NoticeHistory userId={userId} />}
      </ScrollBody>
    </Screen>
  );
}
