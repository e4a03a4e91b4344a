import { BUSINESS, CONTACT } from '@chamberline/test/memory-server/records';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { createBusinessCard, createExpertCard } from './contact-card';
import { createVCardFile } from './vcard';

function createFirmFile(name) {
  return createVCardFile(createBusinessCard({ ...BUSINESS, name }));
}

function parseVCard(content) {
  const [, properties] = ICAL.parse(content);
  return Object.fromEntries(properties.map(([name, , , value]) => [name, value]));
}

test('an independent parser reads every field of an expert back', () => {
  const nameParts = { prefix: 'Mag. Dr.', given: 'Anna', family: 'Müller', suffix: 'MBA' };
  const contact = { ...CONTACT, name: 'Mag. Dr. Anna Müller, MBA', nameParts };
  expect(parseVCard(createVCardFile(createExpertCard(contact, 'Chamber')).content)).toMatchObject({
    version: '3.0',
    fn: 'Mag. Dr. Anna Müller, MBA',
    n: ['Müller', 'Anna', '', 'Mag. Dr.', 'MBA'],
    org: ['Chamber', 'International Trade'],
    title: 'Export Adviser',
    tel: '+442079460100,12',
    email: 'anna@chamber.example',
  });
});

test('separators in an organisation are escaped', () => {
  expect(createFirmFile('A, B; C').content).toContain('\r\nORG:A\\, B\\; C\r\n');
});

test('a firm is whole in FN and ORG, with an empty N', () => {
  expect(createFirmFile('Huber und Söhne').content.split('\r\n')).toEqual(
    expect.arrayContaining(['FN:Huber und Söhne', 'ORG:Huber und Söhne', 'N:;;;;']),
  );
});

test('a letter on the 75-byte fold stays whole', () => {
  expect(createFirmFile(`${'a'.repeat(71)}üb`).content).toContain(`FN:${'a'.repeat(71)}\r\n üb`);
});

test('every line ends in CRLF, the last one too', () => {
  expect(createFirmFile('Alder').content).toMatch(/^([^\r\n]+\r\n)+END:VCARD\r\n$/);
});

test('any firm name survives the round trip', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' }),
      (name) => {
        fc.pre(name === name.trim());
        expect(parseVCard(createFirmFile(name).content).fn).toBe(name);
      },
    ),
  );
});
