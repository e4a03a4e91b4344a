import { getLocalTime } from '@chamberline/contract/local-time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CellError } from './cell-error';
import { formatInstant, parseInstant, parseRangeEnd } from './instant';

const VIENNA = 'Europe/Vienna';
const timeZones = fc.constantFrom(
  VIENNA,
  'UTC',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);
const dates = fc.date({
  min: new Date('1880-01-01'),
  max: new Date('2200-01-01'),
  noInvalidDate: true,
});

describe('parseInstant', () => {
  it.each([
    '2027-03-14T17:00:00Z',
    '2027-03-14T18:00:00.000+01:00',
    '2027-03-14 18:00+0100',
    '2027-03-14 12:00:00-05',
    '2027-03-14T12:00-05:00',
    '2027-03-14 18:00',
    '2027/03/14 18:00:00',
    '14.03.2027 18:00',
    '14. 3. 2027, 18.00 Uhr',
    '14.03.27 18 Uhr',
    '14/03/2027 18:00',
    '3/14/2027 6:00 PM',
    '14 Mar 2027 18:00',
    '14. März 2027 um 18:00',
    'March 14th, 2027 at 6pm',
    46460.75,
    '46460,75',
    new Date('2027-03-14T17:59:59.999Z'),
  ])('reads %s', (cell) => {
    expect(parseInstant(cell, VIENNA)).toBe('2027-03-14T17:00:00.000Z');
  });

  it('applies summer time', () => {
    expect(parseInstant('01.07.2027 18:00', VIENNA)).toBe('2027-07-01T16:00:00.000Z');
  });

  it('reads a date without a time as the start of that day', () => {
    expect(parseInstant('01.03.2027', VIENNA)).toBe('2027-02-28T23:00:00.000Z');
  });

  it.each([
    ['03/04/2027', 'ambiguous'],
    ['03-04-2027 18:00', 'ambiguous'],
    ['14.03.2027 09:00-12:00', 'ambiguous'],
    ['2027-03-14 09:00-12:00', 'ambiguous'],
    ['28.03.2027 02:30', 'does not exist'],
    ['31.10.2027 02:30', 'occurs twice'],
    ['30.02.2027', 'not a valid date'],
    ['2027-13-01', 'not a valid date'],
    ['14.03.2027 25:00', 'not a valid date'],
    ['14.03.202', 'not a valid date'],
    ['next Monday', 'not a valid date'],
    [2027, 'not a valid date'],
    [new Date('1899-12-30T18:00:00Z'), 'time without a date'],
  ])('rejects %s', (cell, expectedMessage) => {
    expect(() => parseInstant(cell, VIENNA)).toThrow(expectedMessage);
  });

  it('returns the instant at which the zone shows the written time', () => {
    const days = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2090-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(days, fc.integer({ min: 10, max: 22 }), timeZones, (day, hour, timeZone) => {
        const date = day.toISOString().slice(0, 10);
        const text = `${date.split('-').reverse().join('.')} ${hour}:15`;
        const instant = new Date(parseInstant(text, timeZone));
        expect(getLocalTime(instant, timeZone)).toMatchObject({ date, time: `${hour}:15` });
      }),
    );
  });

  it('returns an instant or throws a CellError for any date-like text', () => {
    const texts = fc.stringMatching(/^\d{1,4}[-./]\d{1,2}[-./]\d{1,4}([ T]\d\d:\d\d([+-]\d\d)?)?$/);
    fc.assert(
      fc.property(texts, (text) => {
        try {
          return !Number.isNaN(Date.parse(parseInstant(text, VIENNA)));
        } catch (error) {
          return error instanceof CellError;
        }
      }),
      { numRuns: 1000 },
    );
  });
});

describe('parseRangeEnd', () => {
  it('includes the last day when neither cell has a time', () => {
    expect(parseRangeEnd('01.03.2027', '01.03.2027', VIENNA)).toBe('2027-03-01T22:59:00.000Z');
  });

  it('ends at midnight when the start has a time', () => {
    const midnight = new Date('2027-03-02T00:00:00Z');
    expect(parseRangeEnd('01.03.2027 20:00', midnight, VIENNA)).toBe('2027-03-01T23:00:00.000Z');
  });
});

describe('formatInstant', () => {
  it('writes the clock time of the zone with its offset', () => {
    expect(formatInstant('2027-07-01T16:00:00.000Z', VIENNA)).toBe('2027-07-01T18:00:00+02:00');
  });

  it('is reversed by parseInstant in any zone', () => {
    fc.assert(
      fc.property(dates, timeZones, timeZones, (date, exportZone, importZone) => {
        const text = formatInstant(date.toISOString(), exportZone);
        expect(parseInstant(text, importZone)).toBe(date.toISOString());
      }),
    );
  });
});
