import { SAMPLE_EVENTS } from '@chamberline/dev/sample/events';
import { SAMPLE_NEWS } from '@chamberline/dev/sample/news';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { eventStore } from './event-store';
import { newsStore } from './news-store';

const HOUR_MS = 3_600_000;
const NOW = Date.now();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.context.pool.query('delete from events; delete from news'));
afterAll(() => server.stop());

const getInstant = (hourOffset: number) => new Date(NOW + hourOffset * HOUR_MS).toISOString();

function createEvent(id: string, startHour: number, endHour: number) {
  return { id, title: id, startsAt: getInstant(startHour), endsAt: getInstant(endHour) };
}

function createNewsItem(id: string, publishedHour: number, body = '<p>Text</p>') {
  return { id, title: id, publishedAt: getInstant(publishedHour), body, url: '' };
}

async function listIds(url: string) {
  const { items } = (await server.app.inject(url)).json();
  return items.map(({ id }: { id: string }) => id);
}

describe('events', () => {
  test('lists events that have not ended, by start', async () => {
    await server.putRecords('events', [
      createEvent('later', 48, 50),
      createEvent('ended', -5, -1),
      createEvent('soon', 1, 2),
      createEvent('under-way', -1, 100),
    ]);
    expect(await listIds('/events')).toEqual(['under-way', 'soon', 'later']);
  });

  test('serves an ended event by id', async () => {
    const event = createEvent('ended', -5, -1);
    await server.putRecords('events', [event]);
    expect((await server.app.inject('/events/ended')).json()).toMatchObject(event);
  });

  test('rejects the whole batch when one event ends before it starts', async () => {
    const events = [createEvent('valid', 1, 2), createEvent('invalid', 2, 1)];
    const response = await server.requestAsOffice('PUT', '/office/events', events);
    expect(Object.keys(response.json().error.fields)).toEqual(['1.endsAt']);
    expect(await listIds('/events')).toEqual([]);
  });

  test('counts added, changed and unchanged events', async () => {
    await server.putRecords('events', [createEvent('a', 1, 2), createEvent('b', 1, 2)]);
    const events = [createEvent('a', 1, 2), createEvent('b', 1, 3), createEvent('c', 1, 2)];
    const response = await server.requestAsOffice('PUT', '/office/events', events);
    expect(response.json()).toEqual({ added: 1, changed: 1, unchanged: 1 });
  });

  test('answers 404 for a deleted event', async () => {
    await server.putRecords('events', [createEvent('a', 1, 2)]);
    expect((await server.requestAsOffice('DELETE', '/office/events/a')).statusCode).toBe(204);
    expect((await server.app.inject('/events/a')).json().error.code).toBe('not_found');
  });
});

describe('news', () => {
  test('lists the newest item first', async () => {
    await server.putRecords('news', [createNewsItem('a', -48), createNewsItem('b', -1)]);
    expect(await listIds('/news')).toEqual(['b', 'a']);
  });

  test('hides an item dated in the future, also by id', async () => {
    await server.putRecords('news', [createNewsItem('future', 1)]);
    expect((await server.app.inject('/news')).json()).toMatchObject({ items: [], total: 0 });
    expect((await server.app.inject('/news/future')).statusCode).toBe(404);
  });

  test('pages items of one instant without repeating any', async () => {
    const ids = Array.from({ length: 31 }, (_, index) => `item-${index}`);
    await server.putRecords(
      'news',
      ids.map((id) => createNewsItem(id, -1)),
    );
    const listedIds = [...(await listIds('/news')), ...(await listIds('/news?page=2'))];
    expect(listedIds).toEqual(ids.toSorted());
  });

  test('serves the sanitised body and exports the original', async () => {
    const item = createNewsItem('a', -1, '<p>Text<img src="https://other.example/a.png"></p>');
    await server.putRecords('news', [item]);
    expect((await server.app.inject('/news/a')).json().body).toBe('<p>Text</p>');
    expect(await newsStore.readRecords(server.context.database, ['a'])).toEqual([item]);
  });
});

test.each([
  { store: eventStore, records: SAMPLE_EVENTS },
  { store: newsStore, records: SAMPLE_NEWS },
])('the sample $store.kind are all listed, in file order', async ({ store, records }) => {
  await server.putRecords(store.kind, records);
  expect((await server.app.inject(`/${store.kind}`)).json().items).toEqual(records);
});
