import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseWeeklyHours } from './weekly-hours';

/** "13 09:00-12:00" stands for that interval on weekdays 1 and 3. */
function createWeeklyHours(...rules: string[]) {
  return rules
    .flatMap((rule) => {
      const [weekdays, opensAt, closesAt] = rule.split(/[ -]/);
      return [...weekdays].map((weekday) => ({ weekday: Number(weekday), opensAt, closesAt }));
    })
    .sort((left, right) => left.weekday - right.weekday);
}

describe('parseWeeklyHours', () => {
  it.each([
    ['Mon–Fri 8:30–17:00', ['12345 08:30-17:00']],
    ['Tuesday to Thursday, from 9 a.m. until noon', ['234 09:00-12:00']],
    ['Mon & Wed 8.15am-4.45pm', ['13 08:15-16:45']],
    ['Mon/Wed 2-4pm', ['13 14:00-16:00']],
    ['Fridays 10-2pm', ['5 10:00-14:00']],
    ['Weekdays 8-4', ['12345 08:00-16:00']],
    ['Mon 9-12, 1-5', ['1 09:00-12:00', '1 13:00-17:00']],
    ['9am-5pm Mon-Thu, 9am-1pm Fri', ['1234 09:00-17:00', '5 09:00-13:00']],
    ['Dienstag bis Freitag von 7.30 bis 13 Uhr', ['2345 07:30-13:00']],
    ['Mo. + Mi.: 8-12 u. 14-16h', ['13 08:00-12:00', '13 14:00-16:00']],
    ['Mo-Do 8-16 Uhr\r\nFr 8-12 Uhr', ['1234 08:00-16:00', '5 08:00-12:00']],
    ['Mo-Mi 8-12, Di 14-18', ['123 08:00-12:00', '2 14:00-18:00']],
    ['Mo-Fr 09:00-17:00; We off', ['1245 09:00-17:00']],
    ['Mo geschlossen, Di 9-12', ['2 09:00-12:00']],
    ['Sat-Mon 10:00-24:00', ['167 10:00-24:00']],
    ['Mon 08:00-12:00, 12:00-15:00', ['1 08:00-15:00']],
    ['Do 9-12 Uhr und nach Vereinbarung', ['4 09:00-12:00']],
  ])('reads %j', (text, rules) => {
    expect(parseWeeklyHours(text)).toEqual(createWeeklyHours(...rules));
  });

  it.each([
    ['no text', ''],
    ['no times', 'By appointment'],
    ['no times', 'Di, Do nachmittags'],
    ['no days', '9:00-17:00'],
    ['unclear days', 'Daily 9-17'],
    ['no open day', 'Mon closed'],
    ['a condition', 'Mon-Fri 9-17 by appointment'],
    ['an exception', 'Mon-Fri 9-17 (not Wed)'],
    ['a break', 'Mon-Fri 9-17, closed 12-13'],
    ['a break', 'Mo-Fr 9-17, Mi 12-13 geschlossen'],
    ['a season', 'May-Sep Mo-Fr 09:00-12:00'],
    ['a holiday rule', 'Mo-Fr 09:00-12:00; PH off'],
    ['a monthly rule', '1. Mo 9-12'],
    ['an open end', 'Mo 09:00-12:00+'],
    ['an open end', 'Mo 09:00-12:00+ Tu 09:00-12:00'],
    ['hours past midnight', 'Fr 11:00-02:00'],
    ['morning or evening', 'Thu 6-8'],
    ['morning or evening', 'Thu 8-9pm'],
    ['an invalid time', 'Mon 9:00-25:00'],
    ['an invalid time', 'Mon 9am-13pm'],
    ['overlapping rules', 'Mon-Fri 8-16, Fri 8-12'],
    ['a rule that may add or replace', 'Mo-Fr 08:00-12:00; Mo 14:00-16:00'],
    ['a day without times', 'Mon-Thu 8-16, Fri'],
  ])('returns null for %s: %j', (_reason, text) => {
    expect(parseWeeklyHours(text)).toBeNull();
  });
});

describe('parseWeeklyHours properties', () => {
  const DAY_NAMES = [
    ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    ['Mo.', 'Di.', 'Mi.', 'Do.', 'Fr.', 'Sa.', 'So.'],
  ];
  const formatPadded = (hour: number) => `${String(hour).padStart(2, '0')}:30`;
  const TIME_FORMATS = [
    formatPadded,
    (hour: number) => `${hour}.30 Uhr`,
    (hour: number) => `${hour % 12 || 12}:30${hour < 12 ? 'am' : 'pm'}`,
  ];
  const schedule = fc
    .record({
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      start: fc.integer({ min: 6, max: 14 }),
      duration: fc.integer({ min: 4, max: 9 }),
      dayNames: fc.constantFrom(...DAY_NAMES),
      formatTime: fc.constantFrom(...TIME_FORMATS),
      dash: fc.constantFrom('-', ' – ', ' to ', ' bis '),
    })
    .map(({ weekdays, start, duration, dayNames, formatTime, dash }) => {
      const days = weekdays.map((weekday) => dayNames[weekday - 1]).join(', ');
      const hours = [start, start + duration];
      return {
        text: `${days} ${hours.map(formatTime).join(dash)}`,
        expected: createWeeklyHours(`${weekdays.join('')} ${hours.map(formatPadded).join('-')}`),
      };
    });

  it('reads a schedule in any notation', () => {
    fc.assert(
      fc.property(schedule, ({ text, expected }) => {
        expect(parseWeeklyHours(text)).toEqual(expected);
      }),
    );
  });

  it('returns null when an unknown word is inserted anywhere', () => {
    const unknownWord = fc.constantFrom('except', 'nicht', 'August', 'PH', 'only', '14-tägig');
    fc.assert(
      fc.property(schedule, unknownWord, fc.nat(15), ({ text }, word, index) => {
        expect(parseWeeklyHours(text.split(' ').toSpliced(index, 0, word).join(' '))).toBeNull();
      }),
    );
  });
});
