import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentList } from '@/components/content/ContentList';
import { EventRow } from '@/components/content/EventRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { CalendarDays } from '@/components/ui/icons';
import { useEvents } from '@/lib/hooks/use-content';

export default function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('events.title')} parentPath="/">
      <ContentList
        query={useEvents()}
        emptyState={{ icon: CalendarDays, title: t('events.empty') }}
        renderCard={(event) => <EventRow event={event} />}
      />
    </StackScreen>
  );
}
