import type { PushTarget } from '@chamberline/contract/push';
import type { DatabaseTransaction } from '../database/connection';
import { enqueueJob, type JobQueue } from '../jobs/job-queue';
import { listPushRecipients } from './push-token-store';

export interface PushJob {
  memberId: string;
  pushTokenId: string;
  target: PushTarget;
}

/** Queues one job for each device, so that a retry for one does not repeat the push on another. */
export async function enqueuePush(
  jobs: JobQueue,
  transaction: DatabaseTransaction,
  memberId: string,
  target: PushTarget,
): Promise<void> {
  for (const { id } of await listPushRecipients(transaction, memberId)) {
    const job: PushJob = { memberId, pushTokenId: id, target };
    await enqueueJob(jobs, transaction, 'send-push', job);
  }
}
