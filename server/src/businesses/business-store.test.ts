import { randomUUID } from 'node:crypto';
import { signInMember } from '@chamberline/test/server/sign-in';
import { startTestServer } from '@chamberline/test/server/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { businessStore } from './business-store';

let server;
let firm;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  firm = { id: randomUUID(), name: 'Alder', town: 'Riverton' };
  await server.putRecords('businesses', [firm]);
});

function readRow() {
  const query = server.context.database.selectFrom('businesses').selectAll();
  return query.where('id', '=', firm.id).executeTakeFirst();
}

function updateFirm(fields) {
  return server.putRecords('businesses', [{ ...firm, ...fields }]);
}

function deleteFirm() {
  return server.requestAsOffice('DELETE', `/office/businesses/${firm.id}`);
}

async function putMember(firmIds) {
  const email = `${firm.id}@member.example`;
  const memberships = firmIds.map((firmId) => ({ firmId, membershipNo: '1', canFile: true }));
  await server.putRecords('members', [{ id: firm.id, email, displayName: 'Alex', memberships }]);
  return email;
}

test('counts added, changed and unchanged firms', async () => {
  const other = { ...firm, id: randomUUID() };
  await server.putRecords('businesses', [other]);

  const batch = [firm, { ...other, trades: ['Baker'] }, { ...firm, id: randomUUID() }];
  const response = await server.requestAsOffice('PUT', '/office/businesses', batch);

  expect(response.json()).toEqual({ added: 1, changed: 1, unchanged: 1 });
});

test('leaves an unchanged firm untouched', async () => {
  const rowBefore = await readRow();
  await updateFirm({});

  expect(await readRow()).toEqual(rowBefore);
});

test('reads a record back as it was written', async () => {
  const fields = {
    trades: ['A, "B"', '{C}\\', 'NULL'],
    legalForm: 'KG',
    lat: 0.1 + 0.2,
    lng: -180,
  };
  await updateFirm(fields);

  expect(await businessStore.readRecords(server.context.database, [firm.id, 'absent'])).toEqual([
    businessStore.recordSchema.parse({ ...firm, ...fields, status: 'active', listed: true }),
  ]);
});

test('keeps the phone number as typed and adds the number to dial', async () => {
  await updateFirm({ phone: '+44 (0)20 7946 0001' });

  expect(await readRow()).toMatchObject({ phone: '+44 (0)20 7946 0001', dial: '+442079460001' });
});

test('keeps status and listed when they are left out', async () => {
  await updateFirm({ status: 'dormant', listed: false });
  await updateFirm({ name: 'Birch' });

  expect(await readRow()).toMatchObject({ name: 'Birch', status: 'dormant', listed: false });
});

test.each([
  [{ status: 'dormant' }, null],
  [{ status: 'active', name: 'Birch' }, '2027-01-04'],
  [{ name: 'Birch' }, '2027-01-04'],
])('writing %o to an active firm leaves statusSince %s', async (fields, expectedDate) => {
  const update = server.context.database.updateTable('businesses').where('id', '=', firm.id);
  await update.set({ statusSince: '2027-01-04' }).execute();
  await updateFirm(fields);

  expect((await readRow()).statusSince).toBe(expectedDate);
});

test('deletes a firm that nothing refers to', async () => {
  expect((await deleteFirm()).statusCode).toBe(204);
  expect(await readRow()).toBeUndefined();
  expect((await deleteFirm()).statusCode).toBe(404);
});

test('only unlists a firm that has a member', async () => {
  await putMember([firm.id]);

  expect((await deleteFirm()).statusCode).toBe(204);
  expect((await readRow()).listed).toBe(false);
});

test('does not count a firm as removed twice', async () => {
  await putMember([firm.id]);
  await deleteFirm();

  expect((await deleteFirm()).statusCode).toBe(404);
});

test('only unlists a firm that has a notice', async () => {
  const headers = await signInMember(server, await putMember([firm.id]));
  const effectiveDate = new Date().toISOString().slice(0, 10);
  const payload = { id: randomUUID(), firmId: firm.id, kind: 'dormancy', effectiveDate };
  await server.app.inject({ method: 'POST', url: '/notices', headers, payload });
  await putMember([]);

  expect((await deleteFirm()).statusCode).toBe(204);
  expect((await readRow()).listed).toBe(false);
});

test('only unlists a firm that an open transaction refers to, without waiting', async () => {
  await server.context.database.transaction().execute(async (transaction) => {
    const query = transaction.selectFrom('businesses').select('id').where('id', '=', firm.id);
    await query.forKeyShare().execute();

    expect((await deleteFirm()).statusCode).toBe(204);
  });

  expect((await readRow()).listed).toBe(false);
});
