import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventDetail } from '@/components/content/EventDetail';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { useChamber } from '@/lib/hooks/use-chamber';
import { useEvent } from '@/lib/hooks/use-content';

export default function EventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const chamberQuery = useChamber();
  return (
    <StackScreen title={t('events.detailTitle')} parentPath="/">
      <ScrollBody>
        <QueryView query={useEvent(id)}>
          {(event) => (
            <QueryView query={chamberQuery}>
              {({ timeZone }) => <EventDetail event={event} timeZone={timeZone} />}
            </QueryView>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
