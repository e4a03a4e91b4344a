import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLocalTime } from './local-time';
import { getEffectiveDateRange, isDateInRange } from './notice-rules';

test.each([
  ['2027-01-29', false],
  ['2027-01-30', true],
  ['2028-03-01', true],
  ['2028-03-02', false],
])('at 00:30 on 1 March 2027 in Vienna, %s is allowed: %s', (date, isAllowed) => {
  const range = getEffectiveDateRange(new Date('2027-02-28T23:30:00Z'), 'Europe/Vienna');
  expect(isDateInRange(date, range)).toBe(isAllowed);
});

test("the range always starts 30 days before the chamber's date", () => {
  const instants = fc.date({ min: new Date('2020'), max: new Date('2035'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (now) => {
      const today = Date.parse(getLocalTime(now, 'Europe/Vienna').date);
      const { minDate } = getEffectiveDateRange(now, 'Europe/Vienna');
      expect(today - Date.parse(minDate)).toBe(30 * 86_400_000);
    }),
  );
});
