import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getOfficeState } from './office-hours';

const MONDAY_HOURS = [
  { weekday: 1, opensAt: '08:00', closesAt: '12:00' },
  { weekday: 1, opensAt: '13:00', closesAt: '16:30' },
];

test.each([
  ['2027-03-01T07:59:00+01:00', { isOpen: false, opensAt: '08:00', opensToday: true }],
  ['2027-03-01T08:00:00+01:00', { isOpen: true, closesAt: '12:00' }],
  ['2027-03-01T12:00:00+01:00', { isOpen: false, opensAt: '13:00', opensToday: true }],
  ['2027-03-01T16:30:00+01:00', { isOpen: false, opensAt: '08:00', opensToday: false }],
  ['2027-07-05T08:00:00+02:00', { isOpen: true, closesAt: '12:00' }],
])('at %s the state is %o', (instant, expectedState) => {
  expect(getOfficeState(MONDAY_HOURS, new Date(instant), 'Europe/Vienna')).toMatchObject(
    expectedState,
  );
});

test('unparsed hours have no state', () => {
  expect(getOfficeState(null, new Date(), 'Europe/Vienna')).toBeNull();
});

test('the office is open exactly when the local time is inside an interval', () => {
  const instants = fc.date({ min: new Date('2020'), max: new Date('2035'), noInvalidDate: true });
  const timeZones = fc.constantFrom('Europe/Vienna', 'America/St_Johns', 'Pacific/Auckland');
  const weekendHours = [6, 7].map((weekday) => ({ weekday, opensAt: '09:00', closesAt: '24:00' }));
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const localDate = new TZDate(instant, timeZone);
      const isOpen = [6, 0].includes(localDate.getDay()) && localDate.getHours() >= 9;
      expect(getOfficeState(weekendHours, instant, timeZone).isOpen).toBe(isOpen);
    }),
  );
});
