import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMessageForm, createPdfFile, startMemberThread } from './mailbox';
import { addFirm, addSignedInMember } from './members';
import { OFFICE_HEADERS } from './test-environment';
import { startTestServer, type TestServer } from './test-server';

let server: TestServer;
let routes;
let owner;
let otherMember;

async function addOwner() {
  const firmId = await addFirm(server);
  const memberships = [{ firmId, membershipNo: 'M-1', canFile: true }];
  const { id: memberId, headers } = await addSignedInMember(server, { memberships });
  async function sendRequest(method, url, payload = undefined) {
    const response = await server.app.inject({ method, url, headers, payload });
    expect(response.statusCode).toBeLessThan(300);
    return response;
  }

  const thread = await startMemberThread(server, headers, createMessageForm({}, [createPdfFile()]));
  const [message] = (await sendRequest('GET', `/threads/${thread.id}/messages`)).json().items;
  const attachmentId = message.attachments[0].storagePath.split('/').at(-1);
  const effectiveDate = new Date().toISOString().slice(0, 10);
  const notice = { id: randomUUID(), firmId, kind: 'dormancy', effectiveDate };
  await sendRequest('POST', '/notices', notice);
  const token = randomUUID();
  await sendRequest('PUT', '/push-tokens', { token, platform: 'ios' });
  const resourceIds = [thread.id, attachmentId, notice.id, token];
  return { memberId, headers, firmId, threadId: thread.id, notice, resourceIds };
}

beforeAll(async () => {
  server = await startTestServer();
  const { paths } = (await server.app.inject('/openapi.json')).json();
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      scheme: Object.keys(security?.[0] ?? {})[0],
    })),
  );
  owner = await addOwner();
  otherMember = await addSignedInMember(server);
});
afterAll(() => server.stop());

function listRoutes(scheme, isIncluded = undefined) {
  const matches = routes.filter(
    (route) => route.scheme === scheme && (isIncluded?.(route) ?? true),
  );
  expect(matches).not.toEqual([]);
  return matches;
}

function callRoute({ method, path }, headers, resourceId = owner.threadId, payload = undefined) {
  const url = path.replace(/\{\w+\}/g, resourceId);
  return server.app.inject({ method, url, headers, payload });
}

const hasParameter = ({ path }) => path.includes('{');

test('every route below /office needs the office token', () => {
  expect(routes.filter(({ path }) => path.startsWith('/office'))).toEqual(
    listRoutes('officeToken'),
  );
});

test.each([
  ['a guest', 'memberToken', () => ({})],
  ['a guest', 'officeToken', () => ({})],
  ['the office', 'memberToken', () => OFFICE_HEADERS],
  ['a member', 'officeToken', () => owner.headers],
])('%s gets 401 from every %s route', async (_caller, scheme, getHeaders) => {
  for (const route of listRoutes(scheme)) {
    expect((await callRoute(route, getHeaders())).statusCode, route.name).toBe(401);
  }
});

test("another member gets 404 for each of the owner's ids in a path", async () => {
  for (const route of listRoutes('memberToken', hasParameter)) {
    for (const resourceId of owner.resourceIds) {
      const payload =
        route.name === 'POST /threads/{id}/messages' ? createMessageForm() : undefined;
      const response = await callRoute(route, otherMember.headers, resourceId, payload);
      expect(response.json().error.code, route.name).toBe('not_found');
    }
  }
});

test("another member's lists hold nothing of the owner", async () => {
  const isList = (route) => route.method === 'GET' && !hasParameter(route);
  for (const route of listRoutes('memberToken', isList)) {
    expect((await callRoute(route, owner.headers)).body, route.name).toContain(owner.memberId);
    const { statusCode, body } = await callRoute(route, otherMember.headers);
    const ownerIds = [owner.memberId, owner.firmId, ...owner.resourceIds];
    expect([statusCode, ownerIds.filter((id) => body.includes(id))], route.name).toEqual([200, []]);
  }
});

test("another member is refused the owner's ids in a body", async () => {
  const attempts = {
    'POST /threads': [createMessageForm({ id: owner.threadId }, [createPdfFile()]), 409],
    'POST /notices': [{ ...owner.notice, id: randomUUID() }, 404],
    'POST /record-sheets': [{ firmId: owner.firmId }, 404],
  };
  const routesWithoutIds = ['PATCH /me', 'PUT /push-tokens'];
  const takesIdInBody = (route) =>
    route.method !== 'GET' && !hasParameter(route) && !routesWithoutIds.includes(route.name);

  for (const route of listRoutes('memberToken', takesIdInBody)) {
    expect(Object.keys(attempts), 'Add an attempt for the new route').toContain(route.name);
    const [payload, statusCode] = attempts[route.name];
    const response = await callRoute(route, otherMember.headers, undefined, payload);
    expect(response.statusCode, route.name).toBe(statusCode);
  }
});
