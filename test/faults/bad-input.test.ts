import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_ATTACHMENT_BYTES } from '@chamberline/contract/mailbox';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  appendFields,
  createValidInput,
  encodeUrl,
  getContentType,
  listOperations,
  type Operation,
  type RequestInput,
} from './api-operations';
import { BAD_VALUES, BROKEN_BODIES, listFieldPaths, setField } from './bad-values';
import { type RunningDeployment, startDeployment } from './deployment';
import {
  createCertificateRequest,
  createFirm,
  createMessageForm,
  createNotice,
  PDF_FILE,
} from './fixtures';

let deployment: RunningDeployment;
let operations: Operation[];
let pathIds: Record<string, string>;

beforeAll(async () => {
  deployment = await startDeployment({ firmCount: 2 });
  operations = listOperations((await deployment.guest.requestJson('GET', '/openapi.json')).paths);

  const { requestJson, sendRequest } = deployment.member;
  const thread = await requestJson('POST', '/threads', createMessageForm('Text', PDF_FILE));
  const [message] = (await requestJson('GET', `/threads/${thread.id}/messages`)).items;
  const sheet = await sendRequest('POST', '/record-sheets', { firmId: createFirm(0).id });
  pathIds = {
    threads: thread.id,
    attachments: message.attachments[0].storagePath.split('/').at(-1),
    notices: (await requestJson('POST', '/notices', createNotice(1))).id,
    certificates: (await requestJson('POST', '/certificates', createCertificateRequest())).id,
    'record-sheets': sheet.headers.get('content-disposition').match(/RS[\d-]+/)[0],
  };
});
afterAll(() => deployment.stop());

const getClient = ({ path }: Operation) =>
  path.startsWith('/office') ? deployment.office : deployment.member;
const getValidUrl = (operation: Operation) =>
  deployment.url + encodeUrl(operation, createValidInput(operation, pathIds));

async function requestStatus(operation: Operation, input: RequestInput) {
  const isMultipart = getContentType(operation) === 'multipart/form-data';
  const body = isMultipart ? appendFields(new FormData(), input.body) : input.body;
  const response = await getClient(operation).sendRequest(
    operation.method,
    encodeUrl(operation, input),
    body,
  );
  await response.arrayBuffer();
  return response.status;
}

function describeCase({ method, path }: Operation, ...details: unknown[]) {
  return `${method} ${path} ${JSON.stringify(details).slice(0, 100)}`;
}

// The other tests change one part of these requests, so the rest must pass validation.
test('the valid request of each operation succeeds', async () => {
  for (const operation of operations) {
    const status = await requestStatus(operation, createValidInput(operation, pathIds));
    expect.soft(status, describeCase(operation)).toBeLessThan(300);
  }
});

test('a bad value in any parameter or field gives no 5xx', { timeout: 180_000 }, async () => {
  for (const operation of operations) {
    const fieldPaths = listFieldPaths(createValidInput(operation, pathIds));
    for (const fieldPath of fieldPaths.filter((path) => path.length > 1)) {
      const checks = BAD_VALUES.map(async (badValue) => {
        const input = createValidInput(operation, pathIds, randomUUID());
        setField(input, fieldPath, badValue);
        const status = await requestStatus(operation, input);
        expect.soft(status, describeCase(operation, fieldPath, badValue)).toBeLessThan(500);
      });
      await Promise.all(checks);
    }
  }
});

test('a broken body gives a 4xx', async () => {
  for (const operation of operations.filter(getContentType)) {
    for (const [contentType, body] of BROKEN_BODIES) {
      const headers = { ...getClient(operation).headers, 'content-type': contentType };
      const response = await fetch(getValidUrl(operation), {
        method: operation.method,
        headers,
        body,
      });
      expect
        .soft(String(response.status), describeCase(operation, contentType, body))
        .toMatch(/^4/);
    }
  }
});

test('an oversize JSON body is refused before it is sent', async () => {
  const jsonOperations = operations.filter(
    (operation) => getContentType(operation) === 'application/json',
  );
  for (const operation of jsonOperations) {
    const upload = request(getValidUrl(operation), {
      method: operation.method,
      headers: {
        ...getClient(operation).headers,
        'content-type': 'application/json',
        'content-length': 100_000_000,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect.soft(response.statusCode, describeCase(operation)).toBe(413);
  }
});

test('an oversize attachment is refused', async () => {
  const file = new File([PDF_FILE, new Uint8Array(MAX_ATTACHMENT_BYTES)], 'large.pdf');
  const response = await deployment.member.sendRequest(
    'POST',
    '/threads',
    createMessageForm('Text', file),
  );
  expect(response.status).toBe(413);
});
