import { businessResultListSchema } from '@chamberline/contract/businesses';
import { startTestServer } from '@chamberline/test/server/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const RIVERTON = { postcode: '4100', town: 'Riverton', district: 'Riverton City' };
const MILLBROOK = { postcode: '4210', town: 'Millbrook', district: 'North Hills' };
const JOINER = { trades: ['Joiner'], legalForm: 'Sole trader', ...RIVERTON };

const MARKUP_NAME = 'Elbe "}\\n\t<b>\u2028😀';

const FIRMS = [
  { ...JOINER, id: 'zeller', name: 'Zeller', website: 'www.zeller.example', lat: 48.3, lng: 14.3 },
  { ...JOINER, id: 'aerni', name: 'Ärni', email: 'office@aerni.example', status: 'dormant' },
  { ...JOINER, id: 'birch', name: 'birch', legalForm: 'Partnership', lat: 48.4, lng: 14.3 },
  { ...JOINER, id: 'unlisted', name: 'Unlisted', website: 'unlisted.example', listed: false },
  { ...JOINER, ...MILLBROOK, id: 'mill', name: 'Mill', website: 'mill.example' },
  { ...RIVERTON, id: 'baker', name: 'Crumb', trades: ['Baker'], website: 'crumb.example' },
  { id: 'dresden', name: MARKUP_NAME, trades: ['Baker'], postcode: '01097', town: 'Dresden' },
  { id: 'hidden', name: 'Hidden', trades: ['Falconer'], town: 'Farfield', listed: false },
  ...Array.from({ length: 31 }, (_value, index) => ({
    id: `branch-${String(index).padStart(2, '0')}`,
    name: 'Corner Kiosk',
    trades: ['Kiosk'],
    town: 'Oakhaven',
  })),
];

let server;

beforeAll(async () => {
  server = await startTestServer();
  await server.putRecords('businesses', FIRMS);
});
afterAll(() => server.stop());

async function getJson(url) {
  return (await server.app.inject(url)).json();
}

async function searchIds(query) {
  return (await getJson(`/businesses?${query}`)).items.map((item) => item.id);
}

describe('GET /businesses', () => {
  test('lists only the joiners in Riverton that have a website', async () => {
    expect(await searchIds('trade=joiner&place=Riverton&hasWebsite=true')).toEqual(['zeller']);
  });

  test('narrows to firms with an e-mail address', async () => {
    expect(await searchIds('trade=joiner&hasEmail=true')).toEqual(['aerni']);
  });

  test('ignores a flag that is false', async () => {
    expect(await searchIds('trade=joiner&place=Riverton&hasWebsite=false')).toHaveLength(3);
  });

  test('orders by name, ignoring case and accents', async () => {
    expect(await searchIds('trade=joiner&place=Riverton')).toEqual(['aerni', 'birch', 'zeller']);
  });

  test('orders nearest first, with firms that lack coordinates last', async () => {
    const { items } = await getJson('/businesses?trade=joiner&place=Riverton&near=48.3,14.3');

    expect(items).toMatchObject([
      { id: 'zeller', distanceKm: 0 },
      { id: 'birch', distanceKm: expect.closeTo(11.12, 2) },
      { id: 'aerni', distanceKm: null },
    ]);
  });

  test('counts each facet under every filter but its own', async () => {
    const { facets } = await getJson('/businesses?trade=joiner&district=North Hills');

    expect(facets).toEqual({
      district: [
        { value: 'Riverton City', count: 3 },
        { value: 'North Hills', count: 1 },
      ],
      legalForm: [{ value: 'Sole trader', count: 1 }],
    });
  });

  test('names the district of a place where no firm matches', async () => {
    const reply = await getJson('/businesses?trade=baker&place=Millbrook');

    expect(reply).toMatchObject({ total: 0, placeDistricts: ['North Hills'] });
  });

  test('reports corrected typos', async () => {
    const reply = await getJson('/businesses?trade=jioner&place=Rivertn');

    expect(reply).toMatchObject({ total: 3, corrections: { trade: 'Joiner', place: 'Riverton' } });
  });

  test('keeps the leading zero of a postcode', async () => {
    const { items } = await getJson('/businesses?trade=baker&place=01097');

    expect(items).toMatchObject([{ id: 'dresden', postcode: '01097' }]);
  });

  test('answers with exactly the fields of the contract', async () => {
    const reply = await getJson('/businesses?trade=joiner&near=48.3,14.3');

    expect(reply.items).toHaveLength(4);
    expect(businessResultListSchema.parse(reply)).toEqual(reply);
  });

  test('returns a name with quotes and markup unchanged', async () => {
    const { items } = await getJson('/businesses?trade=baker&place=Dresden');

    expect(items).toMatchObject([{ name: MARKUP_NAME }]);
  });

  test('pages 31 firms of one name by id', async () => {
    const firstPage = await searchIds('trade=kiosk&place=Oakhaven');
    const secondPage = await searchIds('trade=kiosk&place=Oakhaven&page=2');

    expect(new Set(firstPage).size).toBe(30);
    expect(firstPage).not.toContain('branch-30');
    expect(secondPage).toEqual(['branch-30']);
  });

  test.each(['%25%25', '__', '.*'])('treats %s as text', async (text) => {
    expect(await searchIds(`trade=${text}&place=Riverton`)).toEqual([]);
    expect(await searchIds(`trade=joiner&place=${text}`)).toEqual([]);
  });

  test.each([
    ['trade=joiner', 'place'],
    ['place=Riverton&hasEmail=false', 'trade'],
    ['trade=joiner&near=91,0', 'near'],
  ])('rejects %s and names the field %s', async (query, field) => {
    const response = await server.app.inject(`/businesses?${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().error.fields).toHaveProperty(field);
  });
});

describe('GET /businesses/{id}', () => {
  test('returns the public fields, without status and listed', async () => {
    expect(await getJson('/businesses/aerni')).toEqual({
      ...JOINER,
      id: 'aerni',
      name: 'Ärni',
      street: '',
      phone: null,
      dial: null,
      email: 'office@aerni.example',
      website: null,
      lat: null,
      lng: null,
      updatedAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  test('answers 404 for an unlisted firm', async () => {
    expect((await server.app.inject('/businesses/unlisted')).statusCode).toBe(404);
  });
});

describe('suggestions', () => {
  test('an empty query lists the trades of listed firms, commonest first', async () => {
    expect((await getJson('/trades')).items).toEqual([
      { name: 'Kiosk', count: 31 },
      { name: 'Joiner', count: 4 },
      { name: 'Baker', count: 2 },
    ]);
  });

  test('completes a trade', async () => {
    expect((await getJson('/trades?q=joi')).items).toEqual([{ name: 'Joiner', count: 4 }]);
  });

  test('completes a town', async () => {
    expect((await getJson('/places?q=riv')).items).toEqual([{ name: 'Riverton', count: 4 }]);
  });

  test('omits a town that has only unlisted firms', async () => {
    expect((await getJson('/places?q=Farfield')).items).toEqual([]);
  });
});
