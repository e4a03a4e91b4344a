import type { ChamberEvent } from '@chamberline/contract/content';
import { t } from 'i18next';
import { addToCalendar } from '../device/calendar';
import { shareFile } from '../device/file-export';
import { createICalendarFile } from '../format/icalendar';
import { showErrorToast, showToast } from '../toasts';

export async function saveEvent(event: ChamberEvent, timeZone: string): Promise<void> {
  const isAdded = await addToCalendar(event, timeZone).catch(() => false);
  if (isAdded) showToast(t('events.added'));
  else await shareFile(createICalendarFile(event)).catch(showErrorToast);
}
