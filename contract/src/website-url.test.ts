import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseWebsiteUrl } from './website-url';

test.each([
  ['www.x.example', 'https://www.x.example'],
  ['HTTP://x.example:8080/a?b#c', 'http://x.example:8080/a?b#c'],
  ['müller.example/kontakt', 'https://müller.example/kontakt'],
  ['javascript:alert(document.title)', null],
  ['ftp://x.example', null],
  ['info@x.example', null],
  ['none', null],
])('%s gives %s', (website, expectedUrl) => {
  expect(parseWebsiteUrl(website)).toBe(expectedUrl);
});

test('an http or https URL is returned unchanged', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
      expect(parseWebsiteUrl(url)).toBe(url);
    }),
  );
});
