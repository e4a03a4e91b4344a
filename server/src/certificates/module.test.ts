import { hash } from 'node:crypto';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function postCertificate(sha256: string, label = 'Contract.pdf', { app } = server) {
  return app.inject({ method: 'POST', url: '/certificates', payload: { sha256, label } });
}

function waitForStatus(id: string, expectedStatus: string) {
  return waitUntil(async () => {
    const certificate = (await server.app.inject(`/certificates/${id}`)).json();
    return certificate.status === expectedStatus && certificate;
  });
}

test('a certificate is confirmed with a transaction and a proof of the anchored root', async () => {
  const response = await postCertificate(hash('sha256', 'confirmed'));
  const { txRef, proof } = await waitForStatus(response.json().id, 'confirmed');
  expect(txRef).toMatch(/^0x[0-9a-f]{64}$/);
  expect(server.standIns.ledger.anchoredRoots).toContain(proof.merkleRoot);
});

test('one hash gives one certificate, in either case and when sent at once', async () => {
  const sha256 = hash('sha256', 'repeated');
  const spellings = [sha256, sha256.toUpperCase(), sha256, sha256];
  const responses = await Promise.all(spellings.map((spelling) => postCertificate(spelling)));
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 200, 201]);
  expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
});

test('a label is returned only to the request that sent it', async () => {
  const sha256 = hash('sha256', 'labelled');
  const first = (await postCertificate(sha256, 'Merger plan')).json();
  const second = (await postCertificate(sha256, 'Copy')).json();
  const byId = (await server.app.inject(`/certificates/${first.id}`)).json();
  const [byHash] = (await server.app.inject(`/certificates?sha256=${sha256}`)).json().items;
  const labels = [first, second, byId, byHash].map((certificate) => certificate.label);
  expect(labels).toEqual(['Merger plan', 'Copy', '', '']);
});

test('verifying an unknown hash creates no certificate', async () => {
  const sha256 = hash('sha256', 'unknown');
  const response = await server.app.inject(`/certificates?sha256=${sha256}`);
  expect(response.json()).toEqual({ items: [], page: 1, pageSize: 30, total: 0 });
  expect((await postCertificate(sha256)).statusCode).toBe(201);
});

test('a failed certificate is anchored when its hash is submitted again', async () => {
  const sha256 = hash('sha256', 'failed');
  server.standIns.ledger.revertsTransactions = true;
  const { id } = (await postCertificate(sha256)).json();
  await waitForStatus(id, 'failed');

  server.standIns.ledger.revertsTransactions = false;
  expect((await postCertificate(sha256)).json().id).toBe(id);
  await waitForStatus(id, 'confirmed');
});

test('POST /certificates answers 503 without a ledger', async () => {
  const serverWithoutLedger = await startTestServer({ services: { ledger: null } });
  onTestFinished(serverWithoutLedger.stop);
  const response = await postCertificate(hash('sha256', 'a'), '', serverWithoutLedger);
  expect([response.statusCode, response.json().error.code]).toEqual([
    503,
    'service_not_configured',
  ]);
});

test('POST /certificates gets a twentieth of the rate limit', async () => {
  const limitedServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '40' } });
  onTestFinished(limitedServer.stop);
  const statusCodes = [];
  for (const text of ['a', 'b', 'c']) {
    statusCodes.push((await postCertificate(hash('sha256', text), '', limitedServer)).statusCode);
  }
  expect(statusCodes).toEqual([201, 201, 429]);
});
