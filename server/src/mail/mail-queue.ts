import type { DatabaseTransaction } from '../database/connection';
import { enqueueJob, type JobQueue } from '../jobs/job-queue';
import type { Mail } from './mailer';

export type StaffAlert = Omit<Mail, 'to'>;

/** Queues a mail to CHAMBER_EMAIL. */
export async function enqueueStaffAlert(
  jobs: JobQueue,
  transaction: DatabaseTransaction,
  alert: StaffAlert,
): Promise<void> {
  await enqueueJob(jobs, transaction, 'send-mail', alert);
}
