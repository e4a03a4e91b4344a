import { computeDistanceKm } from '@chamberline/contract/distance';
import { PAGE_SIZE } from '@chamberline/contract/lists';
import { startTestServer } from '@chamberline/test/server/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LiveDirectory } from './live-directory';

const TRADES_BY_TEXT = {
  joiner: ['Joiner', 'Tischlerei'],
  bakers: ['Baker'],
  car: ['Car dealer', 'Car wash'],
};
const PLACE_PREDICATES = {
  Wien: (firm) => firm.town.startsWith('Wien'),
  Riverton: (firm) => firm.town === 'Riverton',
  '41': (firm) => firm.postcode.startsWith('41'),
  '1010 Wien': (firm) => firm.postcode === '1010' && firm.town.startsWith('Wien'),
};
const DISTRICTS = ['', 'North', 'South'];
const LEGAL_FORMS = ['', 'GmbH', 'KG'];
const POINTS = [
  { lat: 48.3, lng: 14.3 },
  { lat: 48.301, lng: 14.307 },
  { lat: 47.1, lng: 15.4 },
  { lat: 0, lng: 0 },
  { lat: -17, lng: 179.9 },
  { lat: -16, lng: -179.5 },
];

const idArbitrary = fc.nat(299).map((index) => `firm-${index}`);
const firmArbitrary = fc
  .record({
    id: idArbitrary,
    name: fc.string({ unit: fc.constantFrom(...'aAÄbÖz'), minLength: 1, maxLength: 3 }),
    trades: fc.array(fc.constantFrom(...Object.values(TRADES_BY_TEXT).flat()), { maxLength: 3 }),
    postcode: fc.constantFrom('', '1010', '4100', '4102'),
    town: fc.constantFrom('Wien', 'Wien, Favoriten', 'Riverton'),
    district: fc.constantFrom(...DISTRICTS),
    legalForm: fc.constantFrom(...LEGAL_FORMS),
    website: fc.constantFrom(null, 'firm.example'),
    email: fc.constantFrom(null, 'office@firm.example'),
    point: fc.constantFrom({ lat: null, lng: null }, ...POINTS),
    listed: fc.constantFrom(undefined, undefined, true, true, false),
  })
  .map(({ point, ...firm }) => ({ ...firm, ...point }));
const queryArbitrary = fc
  .record({
    trade: fc.constantFrom('', ...Object.keys(TRADES_BY_TEXT)),
    place: fc.constantFrom('', ...Object.keys(PLACE_PREDICATES)),
    district: fc.constantFrom('', '', ...DISTRICTS),
    legalForm: fc.constantFrom('', '', ...LEGAL_FORMS),
    hasWebsite: fc.constantFrom(false, false, true),
    hasEmail: fc.constantFrom(false, false, true),
    near: fc.option(fc.constantFrom(...POINTS), { freq: 2 }),
    page: fc.constantFrom(1, 1, 2),
  })
  .filter(({ trade, place }) => trade !== '' || place !== '');

const compareNames = new Intl.Collator('de', { sensitivity: 'base' }).compare;

function filterByBruteForce(firms, query) {
  return firms.filter(
    (firm) =>
      firm.listed &&
      (!query.trade || firm.trades.some((trade) => TRADES_BY_TEXT[query.trade].includes(trade))) &&
      (!query.place || PLACE_PREDICATES[query.place](firm)) &&
      (!query.district || firm.district === query.district) &&
      (!query.legalForm || firm.legalForm === query.legalForm) &&
      (!query.hasWebsite || firm.website) &&
      (!query.hasEmail || firm.email),
  );
}

function countFacet(firms, query, field) {
  const values = filterByBruteForce(firms, { ...query, [field]: '' }).map((firm) => firm[field]);
  return [...new Set(values.filter(Boolean))]
    .sort()
    .map((value) => ({ value, count: values.filter((other) => other === value).length }))
    .sort((left, right) => right.count - left.count);
}

function searchByBruteForce(firms, query) {
  const getDistance = (firm) =>
    query.near && firm.lat !== null ? computeDistanceKm(query.near, firm) : null;
  const matches = filterByBruteForce(firms, query).sort(
    (left, right) =>
      (getDistance(left) ?? Number.MAX_VALUE) - (getDistance(right) ?? Number.MAX_VALUE) ||
      compareNames(left.name, right.name) ||
      (left.id < right.id ? -1 : 1),
  );
  const pageFirms = matches.slice((query.page - 1) * PAGE_SIZE, query.page * PAGE_SIZE);
  return {
    total: matches.length,
    items: pageFirms.map(({ listed, ...firm }) => ({
      ...firm,
      distanceKm: getDistance(firm) === null ? null : expect.closeTo(getDistance(firm), 2),
    })),
    facets: {
      district: countFacet(firms, query, 'district'),
      legalForm: countFacet(firms, query, 'legalForm'),
    },
  };
}

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('results, totals and facets equal a brute-force filter after random writes', async () => {
  const firmsById = new Map();
  const updatedDirectory = new LiveDirectory(server.context);
  const property = fc.asyncProperty(
    fc.uniqueArray(firmArbitrary, { selector: (firm) => firm.id, maxLength: 40, size: 'max' }),
    fc.array(idArbitrary, { maxLength: 3 }),
    fc.array(queryArbitrary, { minLength: 8, maxLength: 8 }),
    async (writtenFirms, deletedIds, queries) => {
      await server.putRecords('businesses', writtenFirms);
      for (const firm of writtenFirms) {
        const listed = firm.listed ?? firmsById.get(firm.id)?.listed ?? true;
        firmsById.set(firm.id, { ...firm, listed });
      }
      for (const id of deletedIds) {
        await server.requestAsOffice('DELETE', `/office/businesses/${id}`);
        firmsById.delete(id);
      }

      const freshDirectory = new LiveDirectory(server.context);
      for (const query of queries) {
        const expected = searchByBruteForce([...firmsById.values()], query);
        for (const directory of [updatedDirectory, freshDirectory]) {
          expect(JSON.parse(await directory.searchBusinesses(query))).toMatchObject(expected);
        }
      }
    },
  );

  // Each run builds on the writes of the earlier ones, so a failure cannot be shrunk.
  await fc.assert(property, { numRuns: 50, endOnFailure: true });
});
