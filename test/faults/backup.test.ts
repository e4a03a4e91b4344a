import { execFileSync, spawnSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../database/test-databases';
import type { ApiClient } from './api-client';
import { type RunningDeployment, startDeployment } from './deployment';
import { createCertificateRequest, createMessageForm, createNotice, PDF_FILE } from './fixtures';

/** pg_dump refuses a server of a later major version than its own. */
async function hasCompatiblePgDump({ queryDatabase }: RunningDeployment) {
  const [{ serverVersion }] = await queryDatabase('show server_version');
  const { stdout } = spawnSync('pg_dump', ['--version'], { encoding: 'utf8' });
  return Number(stdout?.match(/\d+/)?.[0]) >= parseInt(serverVersion);
}

/** Writes one record of each kind, and returns the paths that read them. */
async function writeRecords({ member, waitForConfirmation }: RunningDeployment) {
  const thread = await member.requestJson('POST', '/threads', createMessageForm('Grüße', PDF_FILE));
  const messages = await member.requestJson('GET', `/threads/${thread.id}/messages`);
  await member.requestJson('POST', '/notices', createNotice(0));
  const certificate = await member.requestJson('POST', '/certificates', createCertificateRequest());
  await waitForConfirmation(certificate.id);
  return [
    '/me',
    '/oauth/jwks',
    '/contacts?q=export',
    '/businesses?trade=joiner&place=Riverton',
    '/notices',
    `/certificates/${certificate.id}`,
    `/threads/${thread.id}/messages`,
    messages.items[0].attachments[0].storagePath,
  ];
}

async function readBody(client: ApiClient, path: string) {
  const response = await client.sendRequest('GET', path);
  expect(response.status, path).toBe(200);
  return response.text();
}

test('a restored dump serves the same data, and the member stays signed in', async ({ skip }) => {
  const restoredDatabase = await createEmptyDatabase();
  onTestFinished(restoredDatabase.drop);
  const deployment = await startDeployment({ firmCount: 2 });
  onTestFinished(deployment.stop);
  skip(!(await hasCompatiblePgDump(deployment)), "Needs pg_dump of the server's version or later");
  const { member } = deployment;
  const paths = await writeRecords(deployment);
  const readBodies = () => Promise.all(paths.map((path) => readBody(member, path)));
  const originalBodies = await readBodies();

  const dump = execFileSync('pg_dump', ['--format=custom', deployment.database.url]);
  await deployment.instance.stop();
  const restoreOptions = ['--no-owner', '--single-transaction', '--dbname', restoredDatabase.url];
  execFileSync('pg_restore', restoreOptions, { input: dump });
  await deployment.startInstance({ DATABASE_URL: restoredDatabase.url });

  expect(await readBodies()).toEqual(originalBodies);
  expect((await member.sendRequest('POST', '/notices', createNotice(1))).status).toBe(201);
  expect((await member.refreshTokens()).status).toBe(200);
});
