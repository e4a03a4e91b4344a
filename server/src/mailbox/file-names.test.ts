import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDownloadName, parseFileName } from './file-names';

test('a percent-encoded name decodes to the original', () => {
  const names = fc
    .string({ unit: fc.constantFrom(...'aä請🧾%2 5+&"') })
    .map((text) => `a${text}.pdf`);
  fc.assert(
    fc.property(names, (name) => {
      expect(parseFileName(encodeURIComponent(name))).toBe(name);
    }),
  );
});

test('a parsed name is never empty and has no separator or control character', () => {
  const unit = fc.constantFrom('/', '\\', '%2F', '%5C', '%00', '%', '\n', '\u202E', ' ', '.', 'a');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(parseFileName(name)).toMatch(/^[^/\\\0\n\u202E]+$/);
    }),
  );
});

test.each([
  ['Scan.PDF', 'application/pdf', 'Scan.PDF'],
  ['photo.jpeg', 'image/jpeg', 'photo.jpeg'],
  ['photo', 'image/jpeg', 'photo.jpg'],
  ['a.jpg', 'image/heic', 'a.jpg.heic'],
  ['run.bat', 'application/pdf', 'run.bat.pdf'],
])('%s of type %s downloads as %s', (name, mimeType, expected) => {
  expect(getDownloadName(name, mimeType)).toBe(expected);
});
