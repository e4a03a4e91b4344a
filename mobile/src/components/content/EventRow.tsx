import type { ChamberEvent } from '@chamberline/contract/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconLine, RowCard, Text } from '@/components/ui';
import { Clock, MapPin } from '@/components/ui/icons';
import { formatInstant, formatTimeRange } from '@/lib/format/dates';
import { useChamber } from '@/lib/hooks/use-chamber';
import { getEventPath } from '@/lib/paths';
import { createStylesHook, radii, space } from '@/theme';

export function EventRow({ event }: { event: ChamberEvent }): ReactNode {
  const styles = useStyles();
  const timeZone = useChamber().data?.timeZone;
  const dateBlock = timeZone && (
    <View aria-hidden style={styles.dateBlock}>
      <Text variant="title" color="accent">
        {formatInstant(event.startsAt, 'day', timeZone)}
      </Text>
      <Text variant="label" color="accent">
        {formatInstant(event.startsAt, 'month', timeZone)}
      </Text>
    </View>
  );
  return (
    <RowCard leading={dateBlock} onPress={() => router.push(getEventPath(event.id))}>
      <Text variant="rowTitle">{event.title}</Text>
      {timeZone && (
        <IconLine icon={Clock}>{formatTimeRange(event.startsAt, event.endsAt, timeZone)}</IconLine>
      )}
      {event.venue !== '' && <IconLine icon={MapPin}>{event.venue}</IconLine>}
    </RowCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  dateBlock: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    minWidth: 56,
    padding: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
}));
