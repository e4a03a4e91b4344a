import { randomUUID } from 'node:crypto';
import {
  createMessageForm,
  postOfficeThread,
  startMemberThread,
} from '@chamberline/test/server/mailbox';
import { addFirm, addSignedInMember } from '@chamberline/test/server/members';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerStaffDesk } from './routes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await registerStaffDesk(server.app, server.context, server.standIns);
});
afterAll(() => server.stop());

const getDeskPage = async () => (await server.app.inject('/dev')).body;

function submitForm(url, fields) {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

test('the page shows a sign-in code', async () => {
  await addSignedInMember(server);
  expect(await getDeskPage()).toMatch(/Your sign-in code is \d{6}/);
});

test("the page shows a member's markup as text", async () => {
  const { headers } = await addSignedInMember(server);
  await startMemberThread(server, headers, createMessageForm({ body: '<b>Urgent</b>' }));
  expect(await getDeskPage()).toContain('&lt;b&gt;Urgent&lt;/b&gt;');
});

test('an answer reaches the member', async () => {
  const { headers } = await addSignedInMember(server);
  const { id } = await startMemberThread(server, headers);
  await submitForm(`/dev/threads/${id}/messages`, { body: 'Gladly' });
  const response = await server.app.inject({ url: `/threads/${id}`, headers });
  expect(response.json()).toMatchObject({ snippet: 'Gladly', unreadCount: 1 });
});

test('a refused answer shows the reason', async () => {
  const response = await submitForm(`/dev/threads/${randomUUID()}/messages`, { body: 'Gladly' });
  expect(response.body).toContain('Thread not found');
});

test('a listed notice can be accepted', async () => {
  const firmId = await addFirm(server);
  const memberships = [{ firmId, membershipNo: '1', canFile: true }];
  const { headers } = await addSignedInMember(server, { memberships });
  const id = randomUUID();
  const effectiveDate = new Date().toISOString().slice(0, 10);
  const payload = { id, firmId, kind: 'dormancy', effectiveDate };
  await server.app.inject({ method: 'POST', url: '/notices', headers, payload });

  expect(await getDeskPage()).toContain(`/dev/notices/${id}/decision`);
  await submitForm(`/dev/notices/${id}/decision`, { note: '', status: 'accepted' });
  const response = await server.app.inject({ url: `/notices/${id}`, headers });
  expect(response.json().status).toBe('accepted');
});

test('each push is returned once', async () => {
  const { email, headers } = await addSignedInMember(server);
  const payload = { token: 'local-token', platform: 'ios' };
  await server.app.inject({ method: 'PUT', url: '/push-tokens', headers, payload });
  const { id } = (await postOfficeThread(server, email)).json();

  const takePushes = async () => (await server.app.inject('/dev/pushes/local-token')).json();
  const push = await waitUntil(async () => (await takePushes())[0]);
  expect(push.target).toEqual({ type: 'thread', id });
  expect(await takePushes()).toEqual([]);
});
