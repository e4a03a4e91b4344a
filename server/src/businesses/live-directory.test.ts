import { businessQuerySchema } from '@chamberline/contract/businesses';
import { startTestServer } from '@chamberline/test/server/test-server';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { businessStore } from './business-store';
import { LiveDirectory } from './live-directory';

const JOINER_QUERY = { trade: 'Joiner', place: 'Riverton' };

let writer;
let reader;

beforeAll(async () => {
  writer = await startTestServer();
  const { DATABASE_URL } = writer.context.settings;
  reader = await startTestServer({ environment: { DATABASE_URL } });
});
afterAll(async () => {
  await reader.stop();
  await writer.stop();
});
afterEach(() =>
  runTransaction(async (transaction) =>
    businessStore.deleteRecords(transaction, await businessStore.listIds(transaction)),
  ),
);

function runTransaction(callback) {
  return writer.context.database.transaction().execute(callback);
}

function createJoiner(id, fields = {}) {
  const firm = { id, name: id, trades: ['Joiner'], town: 'Riverton', ...fields };
  return businessStore.recordSchema.parse(firm);
}

function createJoiners(count) {
  return Array.from({ length: count }, (_value, index) => createJoiner(`firm-${index}`));
}

async function searchFirms(query = JOINER_QUERY) {
  return (await reader.app.inject({ url: '/businesses', query })).json();
}

/** A directory that runs `writeFirms` between searching its index and reading each page. */
function createRacingDirectory(writeFirms) {
  const { database, pool } = reader.context;
  const query = async (statement) => {
    await writeFirms();
    return pool.query(statement);
  };
  return new LiveDirectory({ database, pool: { query } });
}

test('another instance finds a new trade in a new town on its next read', async () => {
  const query = { trade: 'Falconer', place: 'Farfield' };
  expect((await searchFirms(query)).total).toBe(0);
  await writer.putRecords('businesses', [
    createJoiner('a', { trades: ['Falconer'], town: 'Farfield' }),
  ]);

  expect((await searchFirms(query)).items).toMatchObject([{ id: 'a' }]);
});

test('another instance stops suggesting a town when its last firm is removed', async () => {
  await writer.putRecords('businesses', [createJoiner('a')]);
  expect((await reader.app.inject('/places?q=riv')).json().total).toBe(1);
  await writer.requestAsOffice('DELETE', '/office/businesses/a');

  expect((await reader.app.inject('/places?q=riv')).json().total).toBe(0);
});

test('another instance applies new synonyms on its next read', async () => {
  const query = { ...JOINER_QUERY, trade: 'chippy' };
  await writer.putRecords('businesses', [createJoiner('a')]);
  expect((await searchFirms(query)).total).toBe(0);
  await writer.requestAsOffice('PUT', '/office/synonyms/trades', [['chippy', 'joiner']]);

  expect((await searchFirms(query)).total).toBe(1);
});

test('a cached reply is not reused after a write', async () => {
  await writer.putRecords('businesses', createJoiners(40));
  expect(await searchFirms()).toEqual(await searchFirms());
  await writer.requestAsOffice('DELETE', '/office/businesses/firm-39');

  expect((await searchFirms()).total).toBe(39);
});

test('an instance reloads when the log no longer reaches back to its index', async () => {
  await searchFirms();
  await writer.putRecords('businesses', [createJoiner('a')]);
  await writer.context.database.deleteFrom('businessChanges').execute();
  await writer.putRecords('businesses', [createJoiner('b')]);

  expect((await searchFirms()).items).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

test('an import too large for an incremental update shows in full', async () => {
  await searchFirms();
  await runTransaction((transaction) =>
    businessStore.upsertRecords(transaction, createJoiners(20_001), writer.context.settings),
  );

  expect((await searchFirms()).total).toBe(20_001);
});

test('concurrent batches of the same firms in opposite orders all succeed', async () => {
  const firms = createJoiners(300);
  const responses = await Promise.all(
    ['A', 'B', 'C'].flatMap((name) => {
      const batch = firms.map((firm) => ({ ...firm, name }));
      return [
        writer.requestAsOffice('PUT', '/office/businesses', batch),
        reader.requestAsOffice('PUT', '/office/businesses', batch.toReversed()),
      ];
    }),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(200));
  expect((await searchFirms()).total).toBe(300);
});

test('search answers during an import, with more writers waiting than the pool has connections', async () => {
  await writer.putRecords('businesses', [createJoiner('stored')]);
  const waitingWrites = await runTransaction(async (transaction) => {
    await businessStore.upsertRecords(transaction, [createJoiner('new')], writer.context.settings);
    const writes = createJoiners(15).map((firm) => reader.putRecords('businesses', [firm]));

    expect((await searchFirms()).items).toMatchObject([{ id: 'stored' }]);
    return writes;
  });
  await Promise.all(waitingWrites);

  expect((await searchFirms()).total).toBe(17);
});

test('a search finishes although every attempt races with a write', async () => {
  await writer.putRecords('businesses', [createJoiner('a')]);
  const bakers = createJoiners(10).map((firm) => ({ ...firm, trades: ['Baker'] }));
  const directory = createRacingDirectory(() => writer.putRecords('businesses', [bakers.pop()]));

  const body = await directory.searchBusinesses(businessQuerySchema.parse(JOINER_QUERY));

  expect(JSON.parse(body).items).toMatchObject([{ id: 'a' }]);
});

test('a firm that moves away during a search is not returned', async () => {
  const firms = createJoiners(3);
  await writer.putRecords('businesses', firms);
  const movedFirms = firms.slice(0, 2).map((firm) => ({ ...firm, town: 'Millbrook' }));
  const directory = createRacingDirectory(() =>
    writer.putRecords('businesses', movedFirms.splice(0, 1)),
  );

  const body = await directory.searchBusinesses(businessQuerySchema.parse(JOINER_QUERY));

  expect(JSON.parse(body)).toMatchObject({ total: 1, items: [{ id: 'firm-2', town: 'Riverton' }] });
});
