import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntilJobsFinished } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueStaffAlert } from '../mail/mail-queue';
import { createJobConnection } from './job-queue';
import { getRetryDelaySeconds } from './job-worker';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  server.standIns.mailer.sentMails.length = 0;
});
afterAll(() => server.stop());

function enqueueAlerts(subjects, beforeCommit = undefined) {
  const { database, jobs } = server.context;
  return database.transaction().execute(async (transaction) => {
    for (const subject of subjects)
      await enqueueStaffAlert(jobs, transaction, { subject, text: '' });
    await beforeCommit?.(createJobConnection(transaction));
  });
}

async function waitForSubjects(instances = [server]) {
  await waitUntilJobsFinished(server.context.pool);
  const mails = instances.flatMap(({ standIns }) => standIns.mailer.sentMails);
  return mails.map(({ subject }) => subject).sort();
}

test.each([
  [0, 1],
  [600, 60],
  [86_400, 300],
  [8 * 86_400, null],
])('a job that fails at the age of %i s is retried after %s s', (ageSeconds, expected) => {
  expect(getRetryDelaySeconds(ageSeconds)).toBe(expected);
});

test('a job whose transaction rolls back never runs', async () => {
  const rollBack = () => Promise.reject(new Error('Rolled back'));
  await expect(enqueueAlerts(['a'], rollBack)).rejects.toThrow('Rolled back');
  expect(await waitForSubjects()).toEqual([]);
});

test('a failed job is retried without the rest of its batch', async () => {
  vi.spyOn(server.standIns.mailer, 'sendMail').mockRejectedValueOnce(new Error('Refused'));
  await enqueueAlerts(['a', 'b', 'c']);
  expect(await waitForSubjects()).toEqual(['a', 'b', 'c']);
});

test('a job that a killed instance left active runs again', async () => {
  await enqueueAlerts(['a'], (connection) =>
    connection.executeSql(
      `update pgboss.job set state = 'active', started_on = now() - interval '1 minute'`,
    ),
  );
  await server.context.jobs.expire();
  expect(await waitForSubjects()).toEqual(['a']);
});

test('two instances run each job of a backlog once', async () => {
  const { DATABASE_URL } = server.context.settings;
  const secondServer = await startTestServer({ environment: { DATABASE_URL } });
  onTestFinished(secondServer.stop);
  const subjects = Array.from({ length: 300 }, (_, index) => String(index)).sort();
  await enqueueAlerts(subjects);
  const instances = [server, secondServer];
  for (const { context } of instances) context.jobs.wakeLoop('send-mail');
  expect(await waitForSubjects(instances)).toEqual(subjects);
});
