import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeFormula, unescapeFormula } from './formula-escape';

const texts = fc.string({ unit: fc.constantFrom(..."'=+-@#\t\ra1"), maxLength: 5 });

it('leaves no formula character at the start', () => {
  fc.assert(fc.property(texts, (text) => !/^[=+\-@\t\r]/.test(escapeFormula(text))));
});

it('is reversible', () => {
  fc.assert(fc.property(texts, (text) => unescapeFormula(escapeFormula(text)) === text));
});

it('keeps an apostrophe that is part of the text', () => {
  expect(unescapeFormula("'s-Hertogenbosch")).toBe("'s-Hertogenbosch");
});
