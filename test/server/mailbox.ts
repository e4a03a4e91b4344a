import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';

type MemberHeaders = { authorization: string };

export function createPdfFile(name = 'licence.pdf', sizeBytes = 64) {
  const content = Buffer.alloc(sizeBytes, 'attachment ');
  content.write('%PDF-1.7\n');
  return new File([content], name, { type: 'application/pdf' });
}

/** Valid for a new thread and, since unknown fields are ignored, for a reply. */
export function createMessageForm(fields: Record<string, string> = {}, files: File[] = []) {
  const defaults = { id: randomUUID(), subject: 'Annual fee', topic: 'Membership', body: 'Hello' };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) form.append(name, value);
  for (const file of files) form.append('attachments', file);
  return form;
}

/** Encodes the form as a browser does. */
export async function encodeForm(form: FormData) {
  const response = new Response(form);
  return {
    contentType: String(response.headers.get('content-type')),
    payload: Buffer.from(await response.arrayBuffer()),
  };
}

export async function postForm(
  { app }: TestServer,
  headers: MemberHeaders,
  url: string,
  form: FormData,
) {
  const { contentType, payload } = await encodeForm(form);
  return app.inject({
    method: 'POST',
    url,
    headers: { ...headers, 'content-type': contentType },
    payload,
  });
}

export async function startMemberThread(
  server: TestServer,
  headers: MemberHeaders,
  form = createMessageForm(),
) {
  const response = await postForm(server, headers, '/threads', form);
  if (response.statusCode !== 201) throw new Error(`POST /threads: ${response.body}`);
  return response.json();
}

export function postOfficeThread(server: TestServer, email: string, fields: object = {}) {
  const thread = { email, subject: 'Annual fee', topic: 'Membership', body: 'It is due in March.' };
  return server.requestAsOffice('POST', '/office/threads', { ...thread, ...fields });
}
