import { randomUUID } from 'node:crypto';
import { postOfficeThread } from '@chamberline/test/server/mailbox';
import { addMember, addSignedInMember } from '@chamberline/test/server/members';
import { createTestSignInClient } from '@chamberline/test/server/sign-in';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntilJobsFinished } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { MAX_PUSH_TOKENS_PER_GRANT } from './push-token-store';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function registerToken({ headers }, token = `fcm:${randomUUID()}`) {
  const payload = { token, platform: 'android' };
  await server.app.inject({ method: 'PUT', url: '/push-tokens', headers, payload });
  return token;
}

async function addMemberWithDevice() {
  const member = await addSignedInMember(server);
  return { ...member, token: await registerToken(member) };
}

/** Writes to the member as the office, and returns the pushes that this causes. */
async function triggerPushes({ email }, id = randomUUID()) {
  server.standIns.pushSender.sentPushes = [];
  await postOfficeThread(server, email, { id });
  server.context.jobs.wakeLoop('send-push');
  await waitUntilJobsFinished(server.context.pool);
  return server.standIns.pushSender.sentPushes;
}

const spyOnSender = () => vi.spyOn(server.standIns.pushSender, 'sendPush');

test("a push names the thread and holds none of the message's text", async () => {
  const member = await addMemberWithDevice();
  const id = randomUUID();
  expect(await triggerPushes(member, id)).toEqual([
    {
      token: member.token,
      platform: 'android',
      title: 'Riverton Chamber of Commerce',
      body: 'You have a new message.',
      target: { type: 'thread', id },
    },
  ]);
});

test('a push is in the language of the sign-in', async () => {
  const member = await addMember(server);
  await registerToken(
    await createTestSignInClient(server).signIn(member.email, { ui_locales: 'de' }),
  );
  expect(await triggerPushes(member)).toMatchObject([{ body: 'Sie haben eine neue Nachricht.' }]);
});

test('a repeated office request sends no second push', async () => {
  const member = await addMemberWithDevice();
  const id = randomUUID();
  await triggerPushes(member, id);
  expect(await triggerPushes(member, id)).toEqual([]);
});

test('a member who switched push off gets none', async () => {
  const { email, headers } = await addMemberWithDevice();
  await server.app.inject({
    method: 'PATCH',
    url: '/me',
    headers,
    payload: { pushEnabled: false },
  });
  expect(await triggerPushes({ email })).toEqual([]);
});

test('a deleted token gets no push', async () => {
  const { email, headers, token } = await addMemberWithDevice();
  const url = `/push-tokens/${encodeURIComponent(token)}`;
  await server.app.inject({ method: 'DELETE', url, headers });
  expect(await triggerPushes({ email })).toEqual([]);
});

test('revoking the refresh token forgets the push token', async () => {
  const member = await addMemberWithDevice();
  await createTestSignInClient(server).revokeToken(member.refreshToken);
  expect(await triggerPushes(member)).toEqual([]);
});

test('a token belongs to the last member who registered it', async () => {
  const previousMember = await addMemberWithDevice();
  await registerToken(await addSignedInMember(server), previousMember.token);
  expect(await triggerPushes(previousMember)).toEqual([]);
});

test("a late revocation keeps the token that the device's next member registered", async () => {
  const { token, refreshToken } = await addMemberWithDevice();
  const nextMember = await addSignedInMember(server);
  await registerToken(nextMember, token);
  await createTestSignInClient(server).revokeToken(refreshToken);
  expect(await triggerPushes(nextMember)).toMatchObject([{ token }]);
});

test('a queued push is dropped when its token moves to another member', async () => {
  const member = await addMemberWithDevice();
  const nextMember = await addSignedInMember(server);
  spyOnSender().mockImplementationOnce(async () => {
    await registerToken(nextMember, member.token);
    throw new Error('Gateway unavailable');
  });
  expect(await triggerPushes(member)).toEqual([]);
});

test('a token that the gateway reports as invalid is dropped', async () => {
  const member = await addMemberWithDevice();
  spyOnSender().mockResolvedValueOnce('invalid_token');
  await triggerPushes(member);
  expect(await triggerPushes(member)).toEqual([]);
});

test('a retry for one device does not repeat the push on another', async () => {
  const member = await addMemberWithDevice();
  const tokens = [member.token, await registerToken(member)];
  spyOnSender().mockRejectedValueOnce(new Error('Gateway unavailable'));
  const pushes = await triggerPushes(member);
  expect(pushes.map(({ token }) => token).sort()).toEqual(tokens.sort());
});

test('a sign-in keeps only its newest tokens', async () => {
  const member = await addMemberWithDevice();
  for (let count = 0; count < MAX_PUSH_TOKENS_PER_GRANT; count += 1) await registerToken(member);
  const tokens = (await triggerPushes(member)).map(({ token }) => token);
  expect(tokens).toHaveLength(MAX_PUSH_TOKENS_PER_GRANT);
  expect(tokens).not.toContain(member.token);
});
