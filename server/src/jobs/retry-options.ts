import type PgBoss from 'pg-boss';

// Longer than the SMTP and gateway timeouts. After it, the job of a killed instance runs again.
const JOB_TIMEOUT_SECONDS = 60;

/** The delay is constant: pg-boss's backoff has no ceiling, so it would outlast a long outage. */
export function createRetryOptions(
  delaySeconds: number,
  durationSeconds: number,
): PgBoss.SendOptions {
  return {
    retryDelay: delaySeconds,
    retryLimit: Math.ceil(durationSeconds / delaySeconds),
    retentionSeconds: durationSeconds,
    expireInSeconds: JOB_TIMEOUT_SECONDS,
  };
}

export const DELIVERY_RETRY_OPTIONS = createRetryOptions(5, 7 * 24 * 60 * 60);
