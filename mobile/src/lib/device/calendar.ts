import type { ChamberEvent } from '@chamberline/contract/content';
import {
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { formatEventNotes } from '../format/icalendar';

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  // Only iOS has a default calendar, and it is available with write-only access.
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

/** Resolves to false when permission is denied or no calendar is writable. */
export async function addToCalendar(event: ChamberEvent, timeZone: string): Promise<boolean> {
  const isWriteOnly = true;
  const { granted } = await requestCalendarPermissions(isWriteOnly);
  const calendar = granted ? await findWritableCalendar() : undefined;
  if (!calendar) return false;
  await calendar.createEvent({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone,
    location: event.venue,
    notes: formatEventNotes(event),
  });
  return true;
}
