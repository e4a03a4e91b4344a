import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@chamberline/contract/mailbox';
import { createMessageForm, createPdfFile, encodeForm } from '@chamberline/test/server/mailbox';
import { addSignedInMember } from '@chamberline/test/server/members';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const HEIC_HEADER = '\0\0\0\x18ftypheic\0\0\0\0mif1heic';

let server: TestServer;
let serverUrl;
let headers;
beforeAll(async () => {
  server = await startTestServer();
  serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  ({ headers } = await addSignedInMember(server));
});
afterAll(() => server.stop());

function postThread(body, extraHeaders = {}) {
  const init = { method: 'POST', headers: { ...headers, ...extraHeaders }, body };
  return fetch(`${serverUrl}/threads`, init);
}

const fetchPath = (path) => fetch(`${serverUrl}${path}`, { headers });

async function uploadFiles(...files) {
  const { id } = await (await postThread(createMessageForm({}, files))).json();
  const { items } = await (await fetchPath(`/threads/${id}/messages`)).json();
  return items[0].attachments;
}

async function getRefusal(form) {
  const response = await postThread(form);
  return [response.status, Object.keys((await response.json()).error.fields)];
}

describe('accepted files', () => {
  test('a download returns the uploaded bytes', async () => {
    const content = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(1_200_000)]);
    const [{ storagePath }] = await uploadFiles(new File([content], 'scan.pdf'));
    const download = await (await fetchPath(storagePath)).arrayBuffer();
    expect(content.equals(Buffer.from(download))).toBe(true);
  });

  test('three files of the maximum size are stored in order', async () => {
    const names = ['c.pdf', 'a.pdf', 'b.pdf'];
    const files = names.map((name) => createPdfFile(name, MAX_ATTACHMENT_BYTES));
    expect(await uploadFiles(...files)).toMatchObject(
      names.map((name) => ({ name, sizeBytes: MAX_ATTACHMENT_BYTES })),
    );
  });

  test('a HEIC photo named a.jpg is typed by its bytes', async () => {
    const attachments = await uploadFiles(new File([HEIC_HEADER], 'a.jpg', { type: 'image/jpeg' }));
    expect(attachments).toMatchObject([{ name: 'a.jpg', mimeType: 'image/heic' }]);
  });

  test('a download cannot run in the browser or stay in a cache', async () => {
    const [{ storagePath }] = await uploadFiles(createPdfFile('page.html'));
    expect(Object.fromEntries((await fetchPath(storagePath)).headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="page.html.pdf"',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test.each(['Gewerbeschein Müller.pdf', 'Счёт 請求書 🧾.pdf', '100% sicher; ja.pdf'])(
    'the name %s survives upload and download',
    async (name) => {
      const [{ storagePath }] = await uploadFiles(createPdfFile(name));
      const header = (await fetchPath(storagePath)).headers.get('content-disposition');
      expect(contentDisposition.parse(header).parameters.filename).toBe(name);
    },
  );

  test('a name that React Native percent-encoded is decoded', async () => {
    const attachments = await uploadFiles(createPdfFile('M%C3%BCller%20KG.pdf'));
    expect(attachments).toMatchObject([{ name: 'Müller KG.pdf' }]);
  });

  test('the office downloads from the path that its own list gives', async () => {
    const { id } = await (await postThread(createMessageForm({}, [createPdfFile()]))).json();
    const { items } = (
      await server.requestAsOffice('GET', `/office/threads/${id}/messages`)
    ).json();
    const download = await server.requestAsOffice('GET', items[0].attachments[0].storagePath);
    expect(download.body).toBe(await createPdfFile().text());
  });

  test.each([
    ['the same file', 200, 64],
    ['another file', 409, 65],
  ])('repeating an id with %s answers %i', async (_file, status, sizeBytes) => {
    const id = randomUUID();
    await postThread(createMessageForm({ id }, [createPdfFile('a.pdf', 64)]));
    const response = await postThread(
      createMessageForm({ id }, [createPdfFile('a.pdf', sizeBytes)]),
    );
    expect(response.status).toBe(status);
  });
});

describe('refused forms', () => {
  test.each([
    [
      'HTML named as a PDF',
      400,
      () => [new File(['<html>'], 'a.pdf', { type: 'application/pdf' })],
    ],
    ['an SVG', 400, () => [new File(['<svg/>'], 'a.svg', { type: 'image/svg+xml' })]],
    ['an empty file', 400, () => [new File([], 'a.pdf')]],
    ['a name of 256 characters', 400, () => [createPdfFile('a'.repeat(256))]],
    ['a fourth file', 400, () => Array(4).fill(createPdfFile('a.pdf', 2_000_000))],
    ['one byte too many', 413, () => [createPdfFile('a.pdf', MAX_ATTACHMENT_BYTES + 1)]],
    ['an oversize request', 413, () => [createPdfFile('a.pdf', 4 * MAX_ATTACHMENT_BYTES)]],
  ])('%s answers %i and names the field', async (_problem, status, createFiles) => {
    expect(await getRefusal(createMessageForm({}, createFiles()))).toEqual([
      status,
      ['attachments'],
    ]);
  });

  test.each([
    ['a file in another field', 'photo', createPdfFile()],
    ['text in place of a file', 'attachments', '[object Object]'],
    ['a repeated field', 'body', 'Again'],
  ])('%s is not dropped silently', async (_problem, field, value) => {
    const form = createMessageForm();
    form.append(field, value);
    expect(await getRefusal(form)).toEqual([400, [field]]);
  });

  test('a missing boundary answers 400', async () => {
    expect((await postThread('x', { 'content-type': 'multipart/form-data' })).status).toBe(400);
  });

  test('a body that is cut off anywhere before its last boundary answers 400', async () => {
    const form = createMessageForm({}, [createPdfFile(), createPdfFile()]);
    const { payload, contentType } = await encodeForm(form);
    await fc.assert(
      fc.asyncProperty(fc.nat(payload.length - '--\r\n'.length), async (length) => {
        const response = await postThread(payload.subarray(0, length), {
          'content-type': contentType,
        });
        expect(response.status).toBe(400);
      }),
    );
  });

  test('a body with any one byte changed never answers 5xx', async () => {
    const { payload, contentType } = await encodeForm(createMessageForm({}, [createPdfFile()]));
    await fc.assert(
      fc.asyncProperty(fc.nat(payload.length - 1), fc.nat(255), async (index, byte) => {
        const response = await postThread(payload.with(index, byte), {
          'content-type': contentType,
        });
        expect(response.status).toBeLessThan(500);
      }),
    );
  });
});
