import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectLanguage } from './language';

test.each([
  ['de-AT', 'en', 'de'],
  ['fr DE', undefined, 'de'],
  ['en', 'de', 'en'],
  [undefined, 'fr-CH,de;q=0.9,en;q=0.8', 'de'],
  ['fr', 'it', 'en'],
])('ui_locales %s with Accept-Language %s selects %s', (uiLocales, acceptLanguage, expected) => {
  expect(selectLanguage(uiLocales, acceptLanguage)).toBe(expected);
});

test('any input selects a supported language', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (uiLocales, acceptLanguage) => {
      expect(['en', 'de']).toContain(selectLanguage(uiLocales, acceptLanguage));
    }),
  );
});
