import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { updateRevision } from '../database/revisions';

const RETAINED_CHANGE_COUNT = 1000;
// Bounds the memory and the event-loop time of one index update.
const MAX_CHANGED_FIRM_COUNT = 20_000;

/** Serialises writers, so that they cannot deadlock and the log is in commit order. */
export async function lockDirectory(transaction: DatabaseTransaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('write-businesses'))`.execute(transaction);
}

/** Tells every instance which firms to re-read. The caller holds the directory lock. */
export async function logChange(
  transaction: DatabaseTransaction,
  serialIds: number[],
): Promise<void> {
  if (serialIds.length === 0) return;
  const { sequenceNumber } = await transaction
    .insertInto('businessChanges')
    .values({ serialIds })
    .returning('sequenceNumber')
    .executeTakeFirstOrThrow();
  await transaction
    .deleteFrom('businessChanges')
    .where('sequenceNumber', '<=', sequenceNumber - RETAINED_CHANGE_COUNT)
    .execute();
  await updateRevision(transaction, 'businesses');
}

export async function readLastChangeId(database: Database): Promise<string | null> {
  const change = await database
    .selectFrom('businessChanges')
    .select('id')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return change?.id ?? null;
}

/**
 * Returns the firms written after the change `changeId`, or null when the log lacks that change
 * or lists too many firms after it.
 */
export async function readChangedSerialIds(
  database: Database,
  changeId: string | null,
): Promise<number[] | null> {
  const laterChanges = sql`business_changes where sequence_number > known.sequence_number`;
  const { rows } = await sql<{ serialIds: number[] }>`
    select array(select distinct unnest(serial_ids) from ${laterChanges}) as serial_ids
    from business_changes known
    where id = ${changeId}
      and (select coalesce(sum(cardinality(serial_ids)), 0) from ${laterChanges}) <= ${MAX_CHANGED_FIRM_COUNT}
  `.execute(database);
  return rows[0]?.serialIds ?? null;
}
