import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { createJobConnection, enqueueJob, type JobData, type QueueName } from './job-queue';

export const JOB_BATCH_SIZE = 10;
const POLLING_INTERVAL_MS = 500;

const MIN_RETRY_DELAY_SECONDS = 1;
const MAX_RETRY_DELAY_SECONDS = 300;
const MAX_JOB_AGE_SECONDS = 7 * 24 * 60 * 60;

/**
 * Returns a tenth of the job's age within bounds, or null to give up. pg-boss's own backoff has no
 * upper bound, so work would wait for hours after a long outage has ended.
 */
export function getRetryDelaySeconds(ageSeconds: number): number | null {
  if (ageSeconds > MAX_JOB_AGE_SECONDS) return null;
  const delaySeconds = Math.max(Math.round(ageSeconds / 10), MIN_RETRY_DELAY_SECONDS);
  return Math.min(delaySeconds, MAX_RETRY_DELAY_SECONDS);
}

/** A job is deleted when `handleJob` resolves, and retried when it throws. */
export function startJobWorker<Payload extends object>(
  { database, jobs, logger }: ServerContext,
  queue: QueueName,
  handleJob: (payload: Payload) => Promise<void>,
): void {
  type Job = PgBoss.Job<JobData<Payload>>;

  async function rescheduleJob({ id, data }: Job, error: unknown): Promise<void> {
    const { payload, enqueuedAt } = data;
    const delaySeconds = getRetryDelaySeconds((Date.now() - enqueuedAt) / 1000);
    if (delaySeconds === null) {
      logger.error({ err: error, queue }, 'Job failed and was discarded');
      await jobs.deleteJob(queue, id);
      return;
    }
    logger.warn({ err: error, queue, delaySeconds }, 'Job failed and will be retried');
    await database.transaction().execute(async (transaction) => {
      await jobs.deleteJob(queue, id, { db: createJobConnection(transaction) });
      await enqueueJob(jobs, transaction, queue, payload, { enqueuedAt, delaySeconds });
    });
  }

  async function runJob(job: Job): Promise<'completed' | 'failed'> {
    try {
      await handleJob(job.data.payload);
    } catch (error) {
      await rescheduleJob(job, error);
      return 'failed';
    }
    await jobs.deleteJob(queue, job.id);
    return 'completed';
  }

  jobs.startLoop(queue, POLLING_INTERVAL_MS, async () => {
    const batch = await jobs.fetch<JobData<Payload>>(queue, { batchSize: JOB_BATCH_SIZE });
    const outcomes = await Promise.all(batch.map(runJob));
    // Pausing after a batch in which nothing succeeded limits the load on a service that is down.
    return outcomes.includes('completed');
  });
}
