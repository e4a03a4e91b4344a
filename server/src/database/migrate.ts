import { type Migration, Migrator, sql } from 'kysely';
import { installJobQueues } from '../jobs/job-queue';
import { withDatabase } from './connection';
import * as core from './migrations/001-core';
import * as contacts from './migrations/002-contacts';
import * as businesses from './migrations/003-businesses';
import * as content from './migrations/004-content';
import * as accounts from './migrations/005-accounts';
import * as mailbox from './migrations/006-mailbox';
import * as certificates from './migrations/007-certificates';
import * as firmServices from './migrations/008-firm-services';

// A released migration never changes: append a new one.
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
  '002-contacts': contacts,
  '003-businesses': businesses,
  '004-content': content,
  '005-accounts': accounts,
  '006-mailbox': mailbox,
  '007-certificates': certificates,
  '008-firm-services': firmServices,
};

/** Safe to call from several instances at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, async (database) => {
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error;

    // pg-boss creates a table partition for each queue, and concurrent creation deadlocks.
    await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('install-job-queues'))`.execute(transaction);
      await installJobQueues(databaseUrl);
    });
  });
}
