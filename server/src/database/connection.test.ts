import { getDatabaseUrl } from '@chamberline/dev/database-server';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from './connection';
import { isDatabaseUnavailable } from './errors';

test('a query on a silent connection fails as unavailable', async () => {
  const { pool } = connectDatabase(getDatabaseUrl('postgres'), { socketTimeoutMs: 200 });
  onTestFinished(() => pool.end());
  await expect(pool.query('select pg_sleep(20)')).rejects.toSatisfy(isDatabaseUnavailable);
});
