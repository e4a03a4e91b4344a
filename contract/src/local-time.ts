export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  weekday: number;
}

// Constructing a formatter costs far more than using one, and lists format once for each row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const date = `${year}-${month}-${day}`;
  return { date, time: `${hour}:${minute}`, weekday: new Date(date).getUTCDay() || 7 };
}
