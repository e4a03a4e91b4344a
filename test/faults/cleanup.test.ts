import { expect, onTestFinished, test } from 'vitest';
import { createSignInClient } from '../server/sign-in';
import { waitUntil } from '../server/wait-until';
import { startDeployment } from './deployment';
import { MEMBER_EMAIL } from './fixtures';

const EXPIRING_TABLES = ['sign_in_codes', 'oidc_records', 'grants', 'push_tokens'];
const JOB_TABLES = ['pgboss.job', 'pgboss.archive'];

test('expired codes and tokens and finished jobs are deleted', async () => {
  const deployment = await startDeployment();
  onTestFinished(deployment.stop);
  const signInClient = createSignInClient(deployment.url, deployment.smtp);
  await signInClient.requestCode(await signInClient.openEmailPage(), MEMBER_EMAIL);

  async function countNonEmptyTables(tables: string[]) {
    const selections = tables.map((table) => `(select 1 from ${table} limit 1)`);
    return (await deployment.queryDatabase(selections.join(' union all '))).length;
  }
  expect(await countNonEmptyTables(EXPIRING_TABLES)).toBe(EXPIRING_TABLES.length);

  // The cleanup also runs at start, so a restart replaces waiting for its interval.
  await deployment.instance.stop();
  await deployment.queryDatabase(`update sign_in_codes set created_at = now() - interval '2 days'`);
  await deployment.queryDatabase('update oidc_records set expires_at = now()');
  await deployment.queryDatabase('update grants set expires_at = now()');
  await deployment.startInstance();

  await waitUntil(
    async () => (await countNonEmptyTables([...EXPIRING_TABLES, ...JOB_TABLES])) === 0,
  );
});
