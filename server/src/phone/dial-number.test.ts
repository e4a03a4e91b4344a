import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseDialNumber } from './dial-number';

describe('parseDialNumber', () => {
  it.each([
    '+43 (0)5 90909-3136',
    '+43 05 90909 3136',
    '0043 (0) 5 90909 3136',
    '(+43) 5 90909 3136',
    '(0043) 5 90909 3136',
    '++43/5/90909-3136',
    '05 90 90 9 - 3136',
    '(05) 90909-3136',
    '05/90909.3136',
    'Tel.: 05 90909–3136',
    'tel:+43-5-90909-3136',
    '05 90909 3136 (Büro)',
    "'+43 5 90909 3136",
    '\u202a+43\u00a05\u00a090909\u20113136\u202c',
  ])('ignores the formatting of %s', (phone) => {
    expect(parseDialNumber(phone, 'AT')).toBe('+435909093136');
  });

  it.each([
    ['0 71 41 / 16-0', 'DE', '+497141160'],
    ['035795/285381', 'DE', '+4935795285381'],
    ['020 7946 0000', 'GB', '+442079460000'],
    ['(202) 555-0123', 'US', '+12025550123'],
    ['1-202-555-0123', 'US', '+12025550123'],
  ] as const)('reads %s as a number in %s', (phone, country, expected) => {
    expect(parseDialNumber(phone, country)).toBe(expected);
  });

  it('keeps the leading zero of an Italian number', () => {
    expect(parseDialNumber('+39 (0)471 123456', 'AT')).toBe('+390471123456');
  });

  it.each([
    '0316 601 Kl. 555',
    '0316 601 ext. 555',
    '0316/601 DW 555',
    '0316 601, Durchwahl: 555',
    '0316 601 (Klappe 555)',
    '0316-601 Nst. 555',
    '+43 316 601 DW -555',
  ])('joins the Austrian extension of %s', (phone) => {
    expect(parseDialNumber(phone, 'AT')).toBe('+43316601555');
  });

  it('joins a German extension for a chamber in another country', () => {
    expect(parseDialNumber('+49 30 23125 ext. 123', 'GB')).toBe('+493023125123');
  });

  it.each(['0316 601-0 DW 555', '0316 601 0 Kl. 555', '0316/601 - 0, DW 555'])(
    'replaces the switchboard zero of %s',
    (phone) => {
      expect(parseDialNumber(phone, 'AT')).toBe('+43316601555');
    },
  );

  it.each([
    '+44 20 7946 0000 ext. 12',
    '+44 20 7946 0000x12',
    '+44 (0)20 7946 0000 (extension 12)',
    '+44 20 7946 0000 #12',
    'tel:+44-20-7946-0000;ext=12',
  ])('dials the extension of %s after a pause', (phone) => {
    expect(parseDialNumber(phone, 'AT')).toBe('+442079460000,12');
  });

  it.each([
    ['alternatives', '0512 5310-12/13'],
    ['alternatives', '0512 5310-120/130'],
    ['alternatives', '0512/5310/11'],
    ['alternatives', '0512 5310-12, -13'],
    ['alternatives', '0512 5310-12,13'],
    ['alternatives', '0512 5310-12 (13)'],
    ['alternatives', '0512 5310-12 od. 13'],
    ['alternatives', '0512 5310 DW 12/13'],
    ['alternatives', '0512 5310-12+13'],
    ['a range', '0512 5310-12-15'],
    ['a range', '0512 5310-12 bis 15'],
    ['two numbers', '01 51450 01 51451'],
    ['two numbers', '0316 601555 / 0664 1234567'],
    ['two extensions', '0316 601-12 DW 555'],
    ['two extensions', '0316-601-12 DW 555'],
    ['an extension of a mobile number', '0664 1234567 DW 12'],
    ['no area code', '5310 1234'],
    ['no plus sign', '43 316 601555'],
    ['an unlabelled extension', '+44 20 7946 0000-12'],
    ['too few digits', '+44 20 7946 000'],
    ['too many digits', '+49 30 1234567890123'],
    ['a placeholder', '0316 601-xxx'],
    ['a fax label', 'Fax: 0316 601555'],
    ['a remark', '0316 601555 (8-12)'],
    ['scientific notation', '4.33166E+10'],
    ['a service code', '*21*0316601555#'],
    ['no main number', 'DW 555'],
    ['no digits', ''],
  ])('returns null for %s: %s', (_reason, phone) => {
    expect(parseDialNumber(phone, 'AT')).toBeNull();
  });
});

describe('parseDialNumber properties', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', ' – ', '\u00a0');
  const extension = fc.integer({ min: 1, max: 9999 });

  it('gives the same number for any prefix and separators', () => {
    const prefix = fc.constantFrom('+44 ', '0044 ', '+44 (0)', '0');
    fc.assert(
      fc.property(prefix, separator, separator, (start, first, second) => {
        const phone = `${start}20${first}7946${second}0123`;
        expect(parseDialNumber(phone, 'GB')).toBe('+442079460123');
      }),
    );
  });

  it('never dials a list of extensions', () => {
    const conjunction = fc.constantFrom('/', ' / ', '/-', ',', ', ', ';', ' or ', ' u. ', ' & ');
    fc.assert(
      fc.property(extension, conjunction, extension, (first, joiner, second) => {
        expect(parseDialNumber(`0512 5310-${first}${joiner}${second}`, 'AT')).toBeNull();
      }),
    );
  });

  it('returns null or a string that is safe in a tel: URL', () => {
    const suffix = fc.string({ unit: fc.constantFrom(...'0123456789 ()+-/.,;#*x'), maxLength: 8 });
    fc.assert(
      fc.property(fc.constantFrom('', '0316 601', '+44 20 7946 0000'), suffix, (start, end) => {
        expect(String(parseDialNumber(start + end, 'AT'))).toMatch(/^(null|\+\d{6,15}(,\d+)?)$/);
      }),
    );
  });
});
