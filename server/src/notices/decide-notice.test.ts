import { createNoticeFixture } from '@chamberline/test/server/notice-fixture';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createFiledNotice(kind = 'dormancy', firmStatus = 'active') {
  const fixture = await createNoticeFixture(server, firmStatus);
  const { member } = fixture;
  await member.sendRequest('PUT', '/push-tokens', { token: member.id, platform: 'ios' });
  await member.fileNotice({ kind });
  return fixture;
}

test.each([
  ['dormancy', 'active', 'dormant'],
  ['resumption', 'dormant', 'active'],
])(
  'accepting %s takes the firm from %s to %s for every member',
  async (kind, oldStatus, newStatus) => {
    const { addMember, decideNotice } = await createFiledNotice(kind, oldStatus);
    const colleague = await addMember({ canFile: false });
    await decideNotice({ status: 'accepted' });
    expect(await colleague.getFirmStatus()).toBe(newStatus);
  },
);

test('a rejection shows its note and leaves the firm active', async () => {
  const { member, notice, decideNotice } = await createFiledNotice();
  const decision = { status: 'rejected', note: 'Please call us.' };
  await decideNotice(decision);
  expect((await member.sendRequest('GET', `/notices/${notice.id}`)).json()).toMatchObject(decision);
  expect(await member.getFirmStatus()).toBe('active');
});

test('of concurrent decisions, one is stored and sends one push', async () => {
  const { notice, decideNotice } = await createFiledNotice();
  const statuses = ['accepted', 'rejected', 'accepted'];
  const responses = await Promise.all(statuses.map((status) => decideNotice({ status })));
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);

  const { jobs } = server.context;
  await waitUntil(
    async () => (await jobs.getQueueSize('send-push', { before: 'completed' })) === 0,
  );
  const targets = server.standIns.pushSender.sentPushes.map((push) => push.target);
  expect(targets.filter(({ id }) => id === notice.id)).toEqual([{ type: 'notice', id: notice.id }]);
});

test('the decision is rolled back when its push cannot be queued', async () => {
  const { member, decideNotice } = await createFiledNotice();
  vi.spyOn(server.context.jobs, 'send').mockRejectedValueOnce(new Error('Simulated failure'));
  expect((await decideNotice({ status: 'accepted' })).statusCode).toBe(500);
  expect(await member.getFirmStatus()).toBe('active');
  expect((await decideNotice({ status: 'accepted' })).statusCode).toBe(200);
});

test('importing the firm without a status keeps it dormant from the effective date', async () => {
  const { firm, notice, decideNotice } = await createFiledNotice();
  await decideNotice({ status: 'accepted' });
  await server.putRecords('businesses', [{ ...firm, name: 'Renamed' }]);
  const storedFirm = await server.context.database
    .selectFrom('businesses')
    .select(['status', 'statusSince'])
    .where('id', '=', firm.id)
    .executeTakeFirst();
  expect(storedFirm).toEqual({ status: 'dormant', statusSince: notice.effectiveDate });
});

test('the office list is filtered by status', async () => {
  const { notice } = await createFiledNotice();
  const listIds = async (query: string) => {
    const response = await server.requestAsOffice('GET', `/office/notices${query}`);
    return response.json().items.map(({ id }: { id: string }) => id);
  };
  expect(await listIds('')).toContain(notice.id);
  expect(await listIds('?status=submitted')).toContain(notice.id);
  expect(await listIds('?status=accepted')).not.toContain(notice.id);
});
