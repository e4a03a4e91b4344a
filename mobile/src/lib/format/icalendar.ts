import type { ChamberEvent } from '@chamberline/contract/content';
import ICAL from 'ical.js';
import type { ExportedFile } from '../device/file-types';

export function formatEventNotes({ description, registrationUrl }: ChamberEvent): string {
  return [description, registrationUrl].filter(Boolean).join('\n\n');
}

function formatUtcTime(instant: string | number): string {
  return ICAL.Time.fromJSDate(new Date(instant), true).toString();
}

export function createICalendarFile(event: ChamberEvent): ExportedFile {
  // jCal (RFC 7265): each property is [name, parameters, type, value].
  const calendarProperties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', 'Chamberline'],
  ];
  const eventProperties = [
    ['uid', {}, 'text', `${event.id}@chamberline`],
    ['dtstamp', {}, 'date-time', formatUtcTime(Date.now())],
    ['dtstart', {}, 'date-time', formatUtcTime(event.startsAt)],
    ['dtend', {}, 'date-time', formatUtcTime(event.endsAt)],
    ['summary', {}, 'text', event.title],
    ['location', {}, 'text', event.venue],
    ['description', {}, 'text', formatEventNotes(event)],
  ];
  const content = ICAL.stringify([
    'vcalendar',
    calendarProperties,
    [['vevent', eventProperties, []]],
  ]);
  return { name: `${event.title}.ics`, mimeType: 'text/calendar', content };
}
