import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { CONNECTION_TIMEOUT_MS, type DatabaseTransaction } from '../database/connection';

const QUEUE_NAMES = [
  'send-sign-in-code',
  'send-mail',
  'send-push',
  'anchor-certificates',
  'delete-expired-records',
] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export type JobQueue = PgBoss;

/** A producer only enqueues; a worker also runs schedules and maintenance. */
export async function startJobQueue(
  databaseUrl: string,
  role: 'producer' | 'worker',
  onError: (error: Error) => void = () => {},
): Promise<JobQueue> {
  const options = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: 3,
    supervise: role === 'worker',
    schedule: role === 'worker',
  };
  const jobs = new PgBoss(options);
  jobs.on('error', onError);
  return jobs.start();
}

export async function installJobQueues(databaseUrl: string): Promise<void> {
  const jobs = await startJobQueue(databaseUrl, 'producer');
  try {
    for (const name of QUEUE_NAMES) await jobs.createQueue(name);
  } finally {
    await jobs.stop({ graceful: false });
  }
}

/** The job exists only if the transaction commits. */
export async function enqueueJob(
  jobs: JobQueue,
  transaction: DatabaseTransaction,
  name: QueueName,
  payload: object,
  options: PgBoss.SendOptions = {},
): Promise<void> {
  const db: PgBoss.Db = {
    executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
  };
  await jobs.send(name, payload, { ...options, db });
}
