import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { waitUntil } from '../server/wait-until';
import { type RunningDeployment, startDeployment } from './deployment';
import { createCertificateRequest, createMessageForm, createNotice } from './fixtures';

let deployment: RunningDeployment;

beforeAll(async () => {
  deployment = await startDeployment();
});
afterEach(endOutage);
afterAll(() => deployment.stop());

function startOutage() {
  deployment.proxies.database.setMode('refuse');
}

async function endOutage() {
  deployment.proxies.database.setMode('accept');
  await waitUntil(async () => (await deployment.guest.sendRequest('GET', '/health')).ok);
}

test.each([
  ['guest', 'GET', '/health', undefined],
  ['guest', 'GET', '/contacts?q=export', undefined],
  ['guest', 'GET', '/businesses?trade=joiner&place=Riverton', undefined],
  ['guest', 'GET', '/news', undefined],
  ['guest', 'POST', '/certificates', createCertificateRequest()],
  ['member', 'GET', '/me', undefined],
  ['member', 'POST', '/threads', createMessageForm()],
  ['member', 'POST', '/notices', createNotice()],
  ['office', 'PUT', '/office/events', []],
])(
  '%s %s %s answers 503 during an outage and succeeds after it',
  async (role, method, path, body) => {
    startOutage();
    expect((await deployment[role].sendRequest(method, path, body)).status).toBe(503);
    await endOutage();
    expect((await deployment[role].sendRequest(method, path, body)).ok).toBe(true);
  },
);

test('a token refresh during an outage does not sign the member out', async () => {
  startOutage();
  expect((await deployment.member.refreshTokens()).status).toBe(503);
  await endOutage();
  expect((await deployment.member.refreshTokens()).status).toBe(200);
});

test('writes that are in flight when the connections are cut answer 503', async () => {
  const statusCodes = new Set();
  for (let round = 0; round < 5; round += 1) {
    const requests = Array.from({ length: 40 }, () =>
      deployment.member.sendRequest('POST', '/threads', createMessageForm()),
    );
    await Promise.race(requests);
    startOutage();
    for (const response of await Promise.all(requests)) statusCodes.add(response.status);
    await endOutage();
  }
  expect(statusCodes).toEqual(new Set([201, 503]));
});

test('the workers resume after an outage', async () => {
  const { guest, instance } = deployment;
  const logLength = instance.getOutput().length;
  const { id } = await guest.requestJson('POST', '/certificates', createCertificateRequest());
  await deployment.waitForConfirmation(id);
  startOutage();
  await waitUntil(() => instance.getOutput().includes('Anchoring failed', logLength));
  await endOutage();

  const member = await deployment.signInMember();
  const certificate = await member.requestJson('POST', '/certificates', createCertificateRequest());
  expect((await deployment.waitForConfirmation(certificate.id)).txRef).toMatch(/^0x/);
});
