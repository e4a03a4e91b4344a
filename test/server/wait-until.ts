import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

const TIMEOUT_MS = 45_000;
const POLLING_INTERVAL_MS = 10;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLLING_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${getValue}`);
}

export async function waitUntilJobsFinished(pool: Pool) {
  await waitUntil(async () => (await pool.query('select 1 from pgboss.job')).rowCount === 0);
}
