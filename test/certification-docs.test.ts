import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createEvmLedger } from '@chamberline/server/certificates/evm-ledger';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Anvil, startAnvil } from './server/anvil';
import { startTestServer } from './server/test-server';
import { waitUntil } from './server/wait-until';

const CERTIFIED_TEXTS = Array.from({ length: 40 }, (_, index) => `Contract ${index}`);

let anvil: Anvil;
let directory: string;

beforeAll(async () => {
  anvil = await startAnvil();
  directory = await mkdtemp(join(tmpdir(), 'chamberline-'));
  const ledger = await createEvmLedger(anvil.environment);
  const server = await startTestServer({ services: { ledger } });
  try {
    const rows = CERTIFIED_TEXTS.map((text) => ({ sha256: hash('sha256', text) }));
    const [{ id }] = await server.context.database
      .insertInto('certificates')
      .values(rows)
      .returning('id')
      .execute();
    const requestCertificate = () => server.app.inject(`/certificates/${id}`);
    await waitUntil(async () => (await requestCertificate()).json().proof);
    await writeFile(join(directory, 'certificate.json'), (await requestCertificate()).body);
  } finally {
    await server.stop();
  }
});

afterAll(() => Promise.all([anvil.stop(), rm(directory, { recursive: true })]));

async function runDocumentedScript(fileContent: string) {
  const markdown = await readFile(join(import.meta.dirname, '../docs/certification.md'), 'utf8');
  const [, script] = /```js\n(.*?)```/s.exec(markdown);
  const env = {
    FILE: join(directory, 'file.txt'),
    CERTIFICATE: join(directory, 'certificate.json'),
    RPC_URL: anvil.url,
  };
  await writeFile(env.FILE, fileContent);
  return promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], { env });
}

test('the documented script confirms a certified file while the server is stopped', async () => {
  const { stdout } = await runDocumentedScript(CERTIFIED_TEXTS[0]);
  expect(stdout).toContain(`Anchored by ${anvil.address.toLowerCase()}`);
});

test('the documented script rejects a changed file', async () => {
  await expect(runDocumentedScript(`${CERTIFIED_TEXTS[0]}\n`)).rejects.toMatchObject({
    code: 1,
    stderr: 'The chain does not confirm this file\n',
  });
});
