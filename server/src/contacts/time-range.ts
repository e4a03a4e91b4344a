/** Minutes since midnight; `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

interface ClockTime {
  minutes: number;
  /** False when the text allows a morning and an afternoon reading, as "5" does. */
  isCertain: boolean;
  isPostMeridiem: boolean;
}

const HOUR = 60;
const NOON = 12 * HOUR;
const END_OF_DAY = 24 * HOUR;
const EARLIEST_MORNING_OPENING = 6 * HOUR;
const LATEST_EVENING_CLOSING = 21 * HOUR;

export const TIME_PATTERN = String.raw`(\d{1,2})(?:[:.]([0-5]\d))?(?!\d) ?(?:(am|pm|uhr|hrs|h)\b)?`;
const TIME = new RegExp(TIME_PATTERN, 'g');

function parseClockTime([, hourText = '', minuteText, unit]: RegExpExecArray): ClockTime | null {
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const isPostMeridiem = unit === 'pm';
  if (unit === 'am' || unit === 'pm') {
    if (hour < 1 || hour > 12) return null;
    const minutes = (hour % 12) * HOUR + minute + (isPostMeridiem ? NOON : 0);
    return { minutes, isCertain: true, isPostMeridiem };
  }
  const isCertain = hour >= 12 || hourText.startsWith('0');
  return { minutes: hour * HOUR + minute, isCertain, isPostMeridiem };
}

function resolveStart(opening: ClockTime, closing: ClockTime): number | null {
  if (opening.isCertain) return opening.minutes;
  const afternoonStart = opening.minutes + NOON;
  if (closing.isPostMeridiem && afternoonStart < closing.minutes) {
    // "2-4pm" is one afternoon, but "8-9pm" may start in the morning.
    return opening.minutes < EARLIEST_MORNING_OPENING ? afternoonStart : null;
  }
  // "1-5"
  if (opening.minutes < EARLIEST_MORNING_OPENING) return closing.isCertain ? null : afternoonStart;
  // "6-8" is as likely in the evening as in the morning.
  const fitsEvening =
    opening.minutes < closing.minutes && closing.minutes + NOON <= LATEST_EVENING_CLOSING;
  return fitsEvening && !closing.isCertain ? null : opening.minutes;
}

function resolveEnd(start: number, closing: ClockTime): number {
  const afternoonEnd = closing.minutes + NOON;
  // "9-5"
  const isAfternoon =
    !closing.isCertain && closing.minutes <= start && afternoonEnd <= LATEST_EVENING_CLOSING;
  return isAfternoon ? afternoonEnd : closing.minutes;
}

/** Reads two lower-case times. Returns null if they are ambiguous, invalid or pass midnight. */
export function parseTimeRange(text: string): TimeRange | null {
  const [opening, closing] = [...text.matchAll(TIME)].map(parseClockTime);
  if (!opening || !closing) return null;
  const start = resolveStart(opening, closing);
  if (start === null) return null;
  const end = resolveEnd(start, closing);
  return start < end && end <= END_OF_DAY ? { start, end } : null;
}

export function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / HOUR), minutes % HOUR]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
