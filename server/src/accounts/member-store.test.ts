import { startMemberThread } from '@chamberline/test/server/mailbox';
import {
  addFirm,
  addMember,
  addSignedInMember,
  createMemberRecord,
} from '@chamberline/test/server/members';
import { signInMember } from '@chamberline/test/server/sign-in';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { memberStore } from './member-store';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const putMembers = (records) => server.requestAsOffice('PUT', '/office/members', records);
const removeMember = (id) => server.requestAsOffice('DELETE', `/office/members/${id}`);
const readMembers = (...ids) => memberStore.readRecords(server.context.database, ids);
const getJson = async (url, headers) => (await server.app.inject({ url, headers })).json();
const createMembership = (firmId, canFile = true) => ({ firmId, membershipNo: 'M-1', canFile });

describe('PUT /office/members', () => {
  test('counts added, changed and unchanged members', async () => {
    const [changed, unchanged] = [await addMember(server), await addMember(server)];
    const records = [createMemberRecord(), { ...changed, displayName: 'Kim Huber' }, unchanged];
    expect((await putMembers(records)).json()).toEqual({ added: 1, changed: 1, unchanged: 1 });
  });

  test('reordered memberships are no change', async () => {
    const memberships = [await addFirm(server), await addFirm(server)].map((firmId) =>
      createMembership(firmId),
    );
    const member = await addMember(server, { memberships });
    const response = await putMembers([{ ...member, memberships: memberships.toReversed() }]);
    expect(response.json().unchanged).toBe(1);
  });

  test('a record reads back as it was written', async () => {
    const memberships = [createMembership(await addFirm(server))];
    const member = await addMember(server, { displayName: 'Şule "O\'Neil" \\', memberships });
    expect(await readMembers(member.id)).toEqual([member]);
  });

  test('two members can swap addresses', async () => {
    const [first, second] = [await addMember(server), await addMember(server)];
    await putMembers([
      { ...first, email: second.email },
      { ...second, email: first.email },
    ]);
    expect(await readMembers(first.id)).toMatchObject([{ email: second.email }]);
  });

  test("another member's address is refused in any letter case", async () => {
    const owner = await addMember(server);
    const response = await putMembers([createMemberRecord({ email: owner.email.toUpperCase() })]);
    expect(response.json().error.fields).toEqual({
      '0.email': `Already the address of member "${owner.id}"`,
    });
  });

  test('an address that is repeated in the batch is refused', async () => {
    const first = createMemberRecord();
    const response = await putMembers([first, createMemberRecord({ email: first.email })]);
    expect(Object.keys(response.json().error.fields)).toEqual(['1.email']);
  });

  test('of concurrent batches with one address, one succeeds', async () => {
    const { email } = createMemberRecord();
    const responses = await Promise.all(
      [1, 2, 3].map(() => putMembers([createMemberRecord({ email })])),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400]);
  });

  test('unknown and repeated firms are named by their paths', async () => {
    const firmId = await addFirm(server);
    const memberships = [firmId, 'missing', firmId].map((id) => createMembership(id));
    const response = await putMembers([createMemberRecord({ memberships })]);
    expect(response.json().error.fields).toEqual({
      '0.memberships.1.firmId': 'Unknown firm "missing"',
      '0.memberships.2.firmId': `Duplicate firm "${firmId}"`,
    });
  });

  test('a refused batch writes nothing', async () => {
    const valid = createMemberRecord();
    await putMembers([valid, createMemberRecord({ memberships: [createMembership('missing')] })]);
    expect(await readMembers(valid.id)).toEqual([]);
  });
});

describe('/me', () => {
  test('returns the user with each firm and its status', async () => {
    const firmId = await addFirm(server, { name: 'Quiet Bakery', status: 'dormant' });
    const membership = createMembership(firmId);
    const { id, email, headers } = await addSignedInMember(server, { memberships: [membership] });
    expect(await getJson('/me', headers)).toMatchObject({
      user: { id, email, displayName: 'Kim Berger', pushEnabled: true },
      memberships: [{ ...membership, userId: id, firmName: 'Quiet Bakery', firmStatus: 'dormant' }],
    });
  });

  test('a withdrawn right shows on the next request', async () => {
    const firmId = await addFirm(server);
    const member = await addSignedInMember(server, { memberships: [createMembership(firmId)] });
    await putMembers([{ ...member, memberships: [createMembership(firmId, false)] }]);
    expect((await getJson('/me', member.headers)).memberships).toMatchObject([{ canFile: false }]);
  });

  test('pushEnabled survives a change of address', async () => {
    const { headers, ...member } = await addSignedInMember(server);
    const payload = { pushEnabled: false };
    await server.app.inject({ method: 'PATCH', url: '/me', headers, payload });
    const email = `new.${member.email}`;
    await putMembers([{ ...member, email }]);
    expect((await getJson('/me', headers)).user).toMatchObject({ email, pushEnabled: false });
  });
});

describe('DELETE /office/members/{id}', () => {
  test('a removed member is no longer listed', async () => {
    const { id } = await addMember(server);
    await removeMember(id);
    expect(await memberStore.listIds(server.context.database)).not.toContain(id);
    expect((await removeMember(id)).statusCode).toBe(404);
  });

  test("the office keeps a removed member's threads", async () => {
    const { id, email, headers } = await addSignedInMember(server);
    const thread = await startMemberThread(server, headers);
    await removeMember(id);
    const response = await server.requestAsOffice('GET', `/office/threads/${thread.id}`);
    expect(response.json()).toMatchObject({ userId: id, email, memberRemoved: true });
  });

  test('a new member with the same id and address starts empty', async () => {
    const { id, email, headers } = await addSignedInMember(server);
    await startMemberThread(server, headers);
    await removeMember(id);
    await addMember(server, { id, email });
    expect((await getJson('/threads', await signInMember(server, email))).total).toBe(0);
  });
});
