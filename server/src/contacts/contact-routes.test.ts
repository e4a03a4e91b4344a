import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { contactStore } from './contact-store';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterEach(async () => {
  vi.useRealTimers();
  await server.context.database.transaction().execute(async (transaction) => {
    await contactStore.deleteRecords(transaction, await contactStore.listIds(transaction));
  });
});

afterAll(() => server.stop());

function putContacts(...contacts: object[]) {
  const records = contacts.map((contact) => ({ name: 'Jo Hill', ...contact }));
  return server.requestAsOffice('PUT', '/office/contacts', records);
}

async function getJson(url: string, instance = server) {
  return (await instance.app.inject(url)).json();
}

async function getIds(url: string, instance = server) {
  const { items } = await getJson(url, instance);
  return items.map(({ id }: { id: string }) => id);
}

describe('GET /contacts', () => {
  it('acceptance check 1: "export" lists contacts whose topics or keywords include it', async () => {
    await putContacts(
      { id: 'keyword', keywords: ['export'] },
      { id: 'other', topics: ['Payroll'] },
      { id: 'topic', topics: ['Export documents'] },
    );
    expect(await getIds('/contacts?q=export')).toEqual(['keyword', 'topic']);
  });

  it('lists 31 contacts of one name by id over two pages', async () => {
    const ids = Array.from({ length: 31 }, (_, index) => `id-${10 + index}`);
    await putContacts(...ids.toReversed().map((id) => ({ id })));
    expect(await getIds('/contacts?q=hill')).toEqual(ids.slice(0, 30));
    expect(await getIds('/contacts?q=hill&page=2')).toEqual(ids.slice(30));
  });

  it('lists a department by family name', async () => {
    await putContacts(
      { id: 'a', name: 'Ann Zeller', department: 'Law' },
      { id: 'b', name: 'Dr. Zoe Öhler', department: 'Law' },
      { id: 'c', department: 'Tax' },
    );
    expect(await getIds('/contacts?department=Law')).toEqual(['b', 'a']);
  });

  it('narrows a search to a department', async () => {
    await putContacts({ id: 'a', department: 'Law' }, { id: 'b', department: 'Tax' });
    expect(await getIds('/contacts?q=hill&department=Tax')).toEqual(['b']);
  });

  it.each([0, 1, 201])('rejects a query of %i characters', async (length) => {
    const response = await server.app.inject(`/contacts?q=${'a'.repeat(length)}`);
    expect(response.statusCode).toBe(400);
    expect(response.json().error.fields).toHaveProperty('q');
  });

  it('shows a write on the next read of another instance', async () => {
    const { DATABASE_URL } = server.context.settings;
    const otherInstance = await startTestServer({ environment: { DATABASE_URL } });
    onTestFinished(() => otherInstance.stop());
    expect(await getIds('/contacts?q=hill', otherInstance)).toEqual([]);
    await putContacts({ id: 'a' });
    expect(await getIds('/contacts?q=hill', otherInstance)).toEqual(['a']);
  });

  it("applies the chamber's own synonyms at once, until they are removed", async () => {
    await putContacts({ id: 'a', topics: ['Unfair dismissal'] });
    await server.requestAsOffice('PUT', '/office/synonyms/topics', [['dismissal', 'pink slip']]);
    expect(await getIds('/contacts?q=pink+slips')).toEqual(['a']);
    await server.requestAsOffice('PUT', '/office/synonyms/topics', []);
    expect(await getIds('/contacts?q=pink+slips')).toEqual([]);
  });
});

describe('GET /contacts/{id}', () => {
  it('adds the derived fields to what staff typed', async () => {
    const record = {
      id: 'a',
      name: 'Dr. Jo Hill',
      phone: '0316 601 Kl. 555',
      officeHours: 'Mo 8-12',
    };
    await putContacts(record);
    expect(await getJson('/contacts/a')).toMatchObject({
      ...record,
      nameParts: { prefix: 'Dr.', given: 'Jo', family: 'Hill', suffix: '' },
      dial: '+43316601555',
      weeklyHours: [{ weekday: 1, opensAt: '08:00', closesAt: '12:00' }],
    });
  });

  it('answers 404 once the contact is deleted', async () => {
    await putContacts({ id: 'a' });
    expect((await server.app.inject('/contacts/a')).statusCode).toBe(200);
    await server.requestAsOffice('DELETE', '/office/contacts/a');
    expect((await server.app.inject('/contacts/a')).statusCode).toBe(404);
  });
});

describe('GET /contacts/{id}/colleagues', () => {
  it("lists others of the department who are in, by the chamber's clock", async () => {
    await putContacts(
      { id: 'self', department: 'Law', officeHours: 'Mon 08:00-17:00' },
      { id: 'in', department: 'Law', officeHours: 'Mon 12:00-17:00' },
      { id: 'out', department: 'Law', officeHours: 'Mon 08:00-12:00' },
      { id: 'unknown', department: 'Law', officeHours: 'By appointment' },
      { id: 'other-department', department: 'Tax', officeHours: 'Mon 08:00-17:00' },
    );
    vi.setSystemTime('2027-01-04T12:30:00+01:00');
    expect(await getIds('/contacts/self/colleagues')).toEqual(['in']);
  });

  it('answers 404 for an unknown contact', async () => {
    expect((await server.app.inject('/contacts/missing/colleagues')).statusCode).toBe(404);
  });
});

describe('GET /departments', () => {
  it('lists named departments by name, with counts', async () => {
    const departments = ['Tax', 'Ökologie', 'Tax', ''];
    await putContacts(...departments.map((department, index) => ({ id: `${index}`, department })));
    expect((await getJson('/departments')).items).toEqual([
      { name: 'Ökologie', count: 1 },
      { name: 'Tax', count: 2 },
    ]);
  });
});

describe('PUT /office/contacts', () => {
  it('counts added, changed and unchanged records', async () => {
    await putContacts({ id: 'a' }, { id: 'b' });
    const response = await putContacts({ id: 'a' }, { id: 'b', topics: ['VAT'] }, { id: 'c' });
    expect(response.json()).toEqual({ added: 1, changed: 1, unchanged: 1 });
  });

  it('keeps updatedAt of an unchanged record', async () => {
    await putContacts({ id: 'a' });
    const { updatedAt } = await getJson('/contacts/a');
    await putContacts({ id: 'a' }, { id: 'b' });
    expect(await getJson('/contacts/a')).toMatchObject({ updatedAt });
  });

  it('writes nothing when one record is invalid', async () => {
    const response = await putContacts({ id: 'a' }, { id: 'b', email: 'not an address' });
    expect(response.json().error.fields).toHaveProperty(['1.email']);
    expect(await getIds('/contacts?q=hill')).toEqual([]);
  });

  it('adds a record once under concurrent writes', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => putContacts({ id: 'a' })));
    expect(responses.map((response) => response.json().added).sort()).toEqual([0, 0, 1]);
  });
});
