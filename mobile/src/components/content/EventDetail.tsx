import type { ChamberEvent } from '@chamberline/contract/content';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { Button, Column, ListRow, RowGroup, Text } from '@/components/ui';
import { CalendarPlus, Clock, ExternalLink, MapPin } from '@/components/ui/icons';
import { openWebPage } from '@/lib/actions/communication-actions';
import { saveEvent } from '@/lib/actions/event-actions';
import { formatTimeRange } from '@/lib/format/dates';

export function EventDetail({
  event,
  timeZone,
}: {
  event: ChamberEvent;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const calendarSave = useMutation({ mutationFn: () => saveEvent(event, timeZone) });
  const { title, startsAt, endsAt, venue, description, registrationUrl } = event;
  return (
    <>
      <CachedDataBanner hasRefreshFailed={false} />
      <Text variant="title" headingLevel={2}>
        {title}
      </Text>
      <RowGroup>
        <ListRow
          icon={Clock}
          label={t('events.when')}
          text={formatTimeRange(startsAt, endsAt, timeZone)}
        />
        {venue !== '' && <ListRow icon={MapPin} label={t('events.where')} text={venue} />}
      </RowGroup>
      {description !== '' && (
        <Text variant="body" selectable>
          {description}
        </Text>
      )}
      <Column gap="md">
        {registrationUrl !== null && (
          <Button
            icon={ExternalLink}
            label={t('events.register')}
            onPress={() => openWebPage(registrationUrl)}
          />
        )}
        <Button
          variant="outline"
          icon={CalendarPlus}
          label={t('events.addToCalendar')}
          isBusy={calendarSave.isPending}
          onPress={calendarSave.mutate}
        />
      </Column>
    </>
  );
}
