import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PlaceMatcher } from './place-matcher';

const LINZ = '4020 Linz';
const VIENNA = ['1010 Wien, Innere Stadt', '1100 Wien, Favoriten'];
const FRANKFURT_MAIN = ['60311 Frankfurt am Main', '60486 Frankfurt a. M.', '60528 Frankfurt'];
const FRANKFURT_ODER = '15230 Frankfurt (Oder)';
const ADDRESSES = [
  LINZ,
  ...VIENNA,
  ...FRANKFURT_MAIN,
  FRANKFURT_ODER,
  '4020 Zaubertal',
  '4030 Linz',
  '4209 Linzerberg',
  '9900 Lienz',
  '40210 Düsseldorf',
  '2700 Wiener Neustadt',
  '3100 St. Pölten',
  '5600 Sankt Johann im Pongau',
  '6380 St. Johann in Tirol',
  '8045 Graz,12.Bez.:Andritz',
  '9500 Villach-Lind',
  '4820 Bad Ischl',
  '4061 Pasching bei Linz',
  '2500 Baden',
  '76530 Baden-Baden',
  '89073 Ulm',
  '89231 Neu-Ulm',
  '65843 Sulzbach/Ts.',
  '66280 Sulzbach / Saar',
  '01097 Dresden',
];

function createMatcher(places) {
  const matcher = new PlaceMatcher();
  places.forEach((place, id) =>
    matcher.addPlace({ id, postcode: '', district: '', firmCount: 1, ...place }),
  );
  return matcher;
}

const matcher = createMatcher(
  ADDRESSES.map((address) => /(?<postcode>\d+) (?<town>.+)/.exec(address).groups),
);

function matchAddresses(text) {
  const { items, correction } = matcher.matchPlaces(text);
  return { addresses: items.map(({ postcode, town }) => `${postcode} ${town}`).sort(), correction };
}

function expectAsTyped(text, expectedAddresses) {
  expect(matchAddresses(text)).toEqual({
    addresses: expectedAddresses.toSorted(),
    correction: null,
  });
}

describe('towns', () => {
  test.each([
    ['Linz', [LINZ, '4030 Linz']],
    ['Wien', VIENNA],
    ['Baden', ['2500 Baden']],
    ['Ulm', ['89073 Ulm']],
  ])('the exact town %s is not diluted', expectAsTyped);

  test.each([
    ['Frankfurt', [...FRANKFURT_MAIN, FRANKFURT_ODER]],
    ['Graz', ['8045 Graz,12.Bez.:Andritz']],
    ['Villach', ['9500 Villach-Lind']],
    ['St Johann', ['5600 Sankt Johann im Pongau', '6380 St. Johann in Tirol']],
  ])('%s matches with any qualifier', expectAsTyped);

  test.each([
    ['Frankfurt am Main', FRANKFURT_MAIN],
    ['frankfurt a.m.', FRANKFURT_MAIN],
    ['Frankfurt/Main', FRANKFURT_MAIN],
    ['Frankfurt an der Oder', [FRANKFURT_ODER]],
    ['Sulzbach (Taunus)', ['65843 Sulzbach/Ts.']],
    ['St. Johann i. T.', ['6380 St. Johann in Tirol']],
    ['Wien-Favoriten', ['1100 Wien, Favoriten']],
  ])('the qualifier of %s selects one town, however it is written', expectAsTyped);

  test.each(['Sankt Poelten', 'st polten', 'St.Pölten', 'ST. PO\u0308LTEN'])(
    '%s is St. Pölten',
    (text) => expectAsTyped(text, ['3100 St. Pölten']),
  );

  test.each([
    ['Wr. Neustadt', ['2700 Wiener Neustadt']],
    ['Wiener N', ['2700 Wiener Neustadt']],
    ['Lin', [LINZ, '4030 Linz', '4209 Linzerberg']],
    ['Ischl', ['4820 Bad Ischl']],
    ['Graz Andritz', ['8045 Graz,12.Bez.:Andritz']],
  ])('the partial name %s matches', expectAsTyped);

  test('a town without firms does not hide a longer name', () => {
    const places = [{ town: 'Linz', firmCount: 0 }, { town: 'Linzerberg' }];

    expect(createMatcher(places).matchPlaces('Linz').items).toMatchObject([{ town: 'Linzerberg' }]);
  });

  test('any town is found by its stored name', () => {
    const word = fc.constantFrom('St.', 'Au', 'am', 'a. d.', 'Groß', 'Mühl', 'Ts.', '12', "L'Île");
    const separator = fc.constantFrom(' ', '-', ', ', '/', ' (', '.');
    const town = fc.array(fc.tuple(word, separator), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(fc.array(town, { minLength: 1 }), (towns) => {
        const places = towns.map((parts) => ({ town: parts.flat().slice(0, -1).join('') }));
        const { items, correction } = createMatcher(places).matchPlaces(places[0].town);

        expect(items.map(({ id }) => id)).toContain(0);
        expect(correction).toBeNull();
      }),
      { numRuns: 2000 },
    );
  });
});

describe('postcodes', () => {
  test.each(['4020', 'A-4020', 'at 4020'])('%s is not diluted by a longer postcode', (text) =>
    expectAsTyped(text, [LINZ, '4020 Zaubertal']),
  );

  test.each(['4020 Linz', 'A-4020 Linz', 'Linz, 4020', 'Linz A-4020', '4020linz', '4020 Li'])(
    '%s needs both parts to match',
    (text) => expectAsTyped(text, [LINZ]),
  );

  test.each([
    ['403', ['4030 Linz']],
    ['01', ['01097 Dresden']],
  ])('the first digits %s match', expectAsTyped);

  test.each(['4022', '4020 Lienz', '1097'])('%s is not corrected', (text) =>
    expectAsTyped(text, []),
  );

  test.each(['sw1a1aa', 'SW1A', 'London SW1A 1AA'])(
    '%s matches a postcode with letters',
    (text) => {
      const places = ['SW1A 1AA', 'N1 9GU'].map((postcode) => ({ postcode, town: 'London' }));

      expect(createMatcher(places).matchPlaces(text).items).toMatchObject([
        { postcode: 'SW1A 1AA' },
      ]);
    },
  );
});

describe('corrections', () => {
  test.each([
    ['Lniz', 'Linz'],
    ['Dresdn', 'Dresden'],
    ['Frankfrut', 'Frankfurt'],
    ['Duseldorff', 'Düsseldorf'],
    ['4020 Linx', '4020 Linz'],
    ['Linz an der Donau', 'Linz'],
  ])('%s gives the results of %s', (text, correction) => {
    expect(matchAddresses(text)).toEqual({ ...matchAddresses(correction), correction });
  });

  test('prefers the town with more firms', () => {
    const places = [{ town: 'Lind' }, { town: 'Linz', firmCount: 9 }];

    expect(createMatcher(places).matchPlaces('Linx').correction).toBe('Linz');
  });

  test.each(['Atlantis', 'Ulx', '--'])('%s matches nothing', (text) => expectAsTyped(text, []));
});

describe('suggestions', () => {
  test('offers a city before its districts and longer names', () => {
    expect(matcher.suggestPlaces('wien', 1).items).toEqual([
      { name: 'Wien', count: 2 },
      { name: 'Wien, Favoriten', count: 1 },
      { name: 'Wien, Innere Stadt', count: 1 },
      { name: 'Wiener Neustadt', count: 1 },
    ]);
  });

  test('offers the towns of a postcode', () => {
    expect(matcher.suggestPlaces('4020', 1).items).toEqual([
      { name: '4020 Linz', count: 1 },
      { name: '4020 Zaubertal', count: 1 },
    ]);
  });

  test.each(['', 'st', 'fr', '60', 'Lniz'])('each suggestion for "%s" matches as typed', (text) => {
    const { items } = matcher.suggestPlaces(text, 1);

    expect(items).not.toEqual([]);
    for (const { name, count } of items) {
      expect(matchAddresses(name).correction).toBeNull();
      expect(matchAddresses(name).addresses.length).toBeGreaterThanOrEqual(count);
    }
  });
});
