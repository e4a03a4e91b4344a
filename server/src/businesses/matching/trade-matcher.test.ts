import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TradeMatcher } from './trade-matcher';

function createMatcher(tradeNames) {
  const matcher = new TradeMatcher();
  tradeNames.forEach((name, id) => matcher.addTrade({ id, name, firmCount: 1 }));
  return matcher;
}

function expectMatch(text, tradeName) {
  expect(createMatcher([tradeName, 'Falconer']).matchTrades(text)).toMatchObject({
    items: [{ name: tradeName }],
    correction: null,
  });
}

test.each([
  ['mechanic', 'Car mechanic'],
  ['mech car', 'Car mechanic'],
  ['elec', 'Electrician'],
  ['baecker', 'Bäcker'],
  ['hair dresser', 'Hairdresser'],
  ['ecommerce', 'E-Commerce'],
  ['arts and crafts', 'Arts & Crafts'],
])('the words or prefixes %s match %s', expectMatch);

test.each([
  ['joiners', 'Joiner'],
  ['joinery', 'Joiner'],
  ['potteries', 'Potter'],
  ['welding', 'Welder'],
  ['catering', 'Caterer'],
  ['electrical', 'Electrician'],
  ['photography', 'Photographer'],
  ['consulting', 'Consultant'],
  ['Tischlerei', 'Tischler'],
  ['Drechslereien', 'Drechsler'],
  ['Sattlerinnen', 'Sattlerei'],
  ['Graveure', 'Graveurin'],
  ['Vermessung', 'Vermesser'],
])('the inflection %s matches %s', expectMatch);

test.each([
  ['Tischler', 'Bau- und Möbeltischlerei'],
  ['Malerei', 'Malerbetrieb'],
  ['Steuerberater', 'Steuerberatungskanzlei'],
])('%s matches the compound %s', expectMatch);

test.each([
  ['Schreinerei', 'Tischler'],
  ['joiners', 'Tischlerei'],
  ['Rauchfangk', 'Schornsteinfeger'],
  ['estate agents', 'Immobilienmakler'],
])('%s matches %s through the starter synonyms', expectMatch);

test.each([
  ['joiner', 'Carpenter'],
  ['marketing', 'Market'],
  ['sport', 'Transport'],
  ['carer', 'Car dealer'],
  ['Tischler', 'Fischer'],
  ['car dealer', 'Car mechanic'],
])('%s does not also match %s', (text, otherTrade) => {
  const { items } = createMatcher([text, otherTrade]).matchTrades(text);

  expect(items).toMatchObject([{ name: text }]);
});

test("the chamber's synonyms add to the starter list", () => {
  const matcher = createMatcher(['Joiner']);
  matcher.setChamberSynonyms([['chippy', 'joiner']]);

  expect(matcher.matchTrades('chippies').items).toHaveLength(1);
  expect(matcher.matchTrades('Tischler').items).toHaveLength(1);
});

test.each([
  ['jioner', 'Joiner'],
  ['plumers', 'Plumber'],
  ['car mechnic', 'Car mechanic'],
  ['Tishler', 'Tischler'],
  ['plumbing services', 'plumbing'],
])('corrects %s to %s', (text, correction) => {
  const match = createMatcher(['Joiner', 'Plumber', 'Car mechanic']).matchTrades(text);

  expect(match).toEqual({ items: [expect.anything()], correction });
});

test.each(['taxi', 'astronaut', '??'])('does not correct %s', (text) => {
  expect(createMatcher(['Tax adviser']).matchTrades(text)).toEqual({ items: [], correction: null });
});

test('any trade is found by every prefix of its name', () => {
  const word = fc.stringMatching(/^[a-zA-Zäöüßé\d]{1,9}$/);
  const separator = fc.constantFrom(' ', '-', ' & ', '/', ', ', ' and ', ' für ');
  const tradeName = fc
    .array(fc.tuple(word, separator), { minLength: 1, maxLength: 4 })
    .map((parts) => parts.flat().slice(0, -1).join(''));
  fc.assert(
    fc.property(tradeName, fc.integer({ min: 2, max: 30 }), (name, length) => {
      const match = createMatcher([name]).matchTrades(name.slice(0, length));

      expect(match).toMatchObject({ items: [{ name }], correction: null });
    }),
  );
});
