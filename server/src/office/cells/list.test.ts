import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatList, parseList } from './list';

it('splits at semicolons and line breaks, and not at commas', () => {
  expect(parseList('Tax, law;; Export \nZoll;')).toEqual(['Tax, law', 'Export', 'Zoll']);
});

it('keeps a backslash that escapes nothing', () => {
  expect(parseList('Import\\Export')).toEqual(['Import\\Export']);
});

it('parses what it formats', () => {
  const items = fc.stringMatching(/^[a;\\]([a;\\ ]*[a;\\])?$/);
  fc.assert(
    fc.property(fc.array(items), (list) => {
      expect(parseList(formatList(list))).toEqual(list);
    }),
  );
});
