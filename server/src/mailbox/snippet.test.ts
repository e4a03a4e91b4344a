import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSnippet, MAX_SNIPPET_LENGTH } from './snippet';

test('a long body is cut before a grapheme that does not fit', () => {
  const start = 'a'.repeat(MAX_SNIPPET_LENGTH - 3);
  expect(createSnippet(`${start}🇦🇹 and more`)).toBe(`${start}…`);
});

test('a snippet is one short line without a broken surrogate pair', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (body) => {
      const snippet = createSnippet(body);
      expect(snippet.length).toBeLessThanOrEqual(MAX_SNIPPET_LENGTH);
      expect(snippet).not.toMatch(/[\r\n\p{Surrogate}]/u);
    }),
  );
});
