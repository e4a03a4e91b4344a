import fc from 'fast-check';
import { sanitiseFileName } from './file-name';

test.each([
  ['Ticket i/O GmbH.vcf', 'Ticket i O GmbH.vcf'],
  ['Ćosić & Söhne.pdf', 'Ćosić & Söhne.pdf'],
  ['../../secret.pdf', 'secret.pdf'],
  ['100% #1?.vcf', '100 1.vcf'],
  ['///.vcf', 'Chamberline.vcf'],
])('%s becomes %s', (fileName, expectedName) => {
  expect(sanitiseFileName(fileName)).toBe(expectedName);
});

test('any name gives one visible path segment of at most 255 bytes, with its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (stem) => {
      const fileName = sanitiseFileName(`${stem}.vcf`);
      expect(fileName).toMatch(/^[^./\\][^/\\:*?"<>|%#]*\.vcf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
