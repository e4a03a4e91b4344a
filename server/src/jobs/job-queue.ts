import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { CONNECTION_TIMEOUT_MS, type DatabaseTransaction } from '../database/connection';
import { type PollingLoop, startPollingLoop } from './polling-loop';

const QUEUE_NAMES = ['send-sign-in-code', 'send-mail', 'send-push'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** The time that a mail server or push gateway gets for one delivery. */
export const DELIVERY_TIMEOUT_MS = 15_000;
// A job that is still active after this belonged to an instance that died, and runs again.
const JOB_TIMEOUT_SECONDS = 30;
const MAX_JOB_TIMEOUT_COUNT = 100;
const MAINTENANCE_INTERVAL_SECONDS = 5;
const STOP_TIMEOUT_MS = 5000;

export interface JobData<Payload> {
  payload: Payload;
  /** Epoch milliseconds of the first attempt's enqueueing. */
  enqueuedAt: number;
}

/**
 * pg-boss with polling loops in place of its `work()`, which sleeps between the batches of a
 * backlog and leaves a rejection unhandled if the database fails while a job is being completed.
 */
export class JobQueue extends PgBoss {
  private readonly loops = new Map<string, PollingLoop>();

  /** The loop runs until `stop()`, and emits what it throws as an 'error' event. */
  startLoop(name: string, intervalMs: number, runIteration: () => Promise<boolean>): void {
    const loop = startPollingLoop(intervalMs, runIteration, (error) => this.emit('error', error));
    this.loops.set(name, loop);
  }

  wakeLoop(name: string): void {
    this.loops.get(name)?.wake();
  }

  override async stop(options: PgBoss.StopOptions = { graceful: false }): Promise<void> {
    const loopsStopped = Promise.all([...this.loops.values()].map((loop) => loop.stop()));
    await Promise.race([loopsStopped, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    await super.stop(options);
  }
}

/** A producer only enqueues; a worker also runs maintenance. */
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
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  };
  const jobs = new JobQueue(options);
  jobs.on('error', onError);
  await jobs.start();
  return jobs;
}

export async function installJobQueues(databaseUrl: string): Promise<void> {
  const jobs = await startJobQueue(databaseUrl, 'producer');
  try {
    for (const name of QUEUE_NAMES) await jobs.createQueue(name);
  } finally {
    await jobs.stop();
  }
}

export function createJobConnection(transaction: DatabaseTransaction): PgBoss.Db {
  return {
    executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
  };
}

/** The job exists only if the transaction commits. */
export async function enqueueJob(
  jobs: JobQueue,
  transaction: DatabaseTransaction,
  name: QueueName,
  payload: object,
  { enqueuedAt = Date.now(), delaySeconds = 0 } = {},
): Promise<void> {
  const data: JobData<object> = { payload, enqueuedAt };
  await jobs.send(name, data, {
    db: createJobConnection(transaction),
    startAfter: delaySeconds,
    expireInSeconds: JOB_TIMEOUT_SECONDS,
    retryLimit: MAX_JOB_TIMEOUT_COUNT,
  });
}
