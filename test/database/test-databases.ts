import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@chamberline/dev/database-server';

async function createTemporaryDatabase(template?: string) {
  const name = `chamberline_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

export function createEmptyDatabase() {
  return createTemporaryDatabase();
}

/** Clones the template that the global setup migrated. */
export function createMigratedDatabase() {
  return createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
