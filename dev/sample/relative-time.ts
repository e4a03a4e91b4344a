import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { parse } from 'date-fns/parse';
import { SAMPLE_CHAMBER_ENVIRONMENT } from './chamber';

/** The instant of `time` (HH:mm, chamber time) on the weekday `weekdayOffset` weekdays from today. */
export function getRelativeInstant(weekdayOffset: number, time: string): string {
  const today = TZDate.tz(SAMPLE_CHAMBER_ENVIRONMENT.CHAMBER_TIME_ZONE);
  const localTime = parse(time, 'HH:mm', addBusinessDays(today, weekdayOffset));
  return new Date(localTime).toISOString();
}
