import { type MemberRecord, memberRecordSchema } from '@chamberline/contract/office/members';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { RecordStore } from '../records/record-store';
import { assertValidMembers } from './member-validation';

/** Serialises writers, so that a batch is still valid when it is written. */
async function lockMembers(transaction: DatabaseTransaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('write-members'))`.execute(transaction);
}

async function readRecords(database: Database, ids: string[]): Promise<MemberRecord[]> {
  const memberships = sql<MemberRecord['memberships']>`(
    select coalesce(json_agg(
      json_build_object('firmId', firm_id, 'membershipNo', membership_no, 'canFile', can_file)
      order by firm_id
    ), '[]')
    from memberships where member_id = members.id
  )`;
  return database
    .selectFrom('members')
    .select(['recordId as id', 'email', 'displayName', memberships.as('memberships')])
    .where('recordId', '=', sql<string>`any(${ids})`)
    .where('removedAt', 'is', null)
    .orderBy('recordId')
    .execute();
}

/** The order of memberships is not significant. */
function serialiseRecord({ email, displayName, memberships }: MemberRecord): string {
  const membershipKeys = memberships.map(({ firmId, membershipNo, canFile }) =>
    JSON.stringify([firmId, membershipNo, canFile]),
  );
  return JSON.stringify([email, displayName, membershipKeys.sort()]);
}

async function deleteMemberships(
  transaction: DatabaseTransaction,
  memberIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('memberships')
    .where('memberId', '=', sql<string>`any(${memberIds})`)
    .execute();
}

async function writeRecords(
  transaction: DatabaseTransaction,
  records: MemberRecord[],
): Promise<void> {
  const { rows } = await sql<{ id: string; recordId: string }>`
    insert into members (record_id, email, display_name)
    select * from json_to_recordset(${JSON.stringify(records)})
      as record (id text, email text, "displayName" text)
    on conflict (record_id) where removed_at is null
      do update set email = excluded.email, display_name = excluded.display_name
    returning id, record_id
  `.execute(transaction);

  const memberIds = new Map(rows.map(({ id, recordId }) => [recordId, id]));
  const memberships = records.flatMap((record) =>
    record.memberships.map((membership) => ({ ...membership, memberId: memberIds.get(record.id) })),
  );
  await deleteMemberships(transaction, [...memberIds.values()]);
  await sql`
    insert into memberships (member_id, firm_id, membership_no, can_file)
    select * from json_to_recordset(${JSON.stringify(memberships)})
      as membership ("memberId" uuid, "firmId" text, "membershipNo" text, "canFile" boolean)
  `.execute(transaction);
}

export const memberStore: RecordStore<MemberRecord> = {
  kind: 'members',
  recordSchema: memberRecordSchema,
  readRecords,

  async upsertRecords(transaction, records) {
    await lockMembers(transaction);
    await assertValidMembers(transaction, records);
    const ids = records.map(({ id }) => id);
    const storedRecords = await readRecords(transaction, ids);
    const storedById = new Map(storedRecords.map((record) => [record.id, serialiseRecord(record)]));
    const modifiedRecords = records.filter(
      (record) => storedById.get(record.id) !== serialiseRecord(record),
    );
    await writeRecords(transaction, modifiedRecords);
    const added = records.length - storedRecords.length;
    return {
      added,
      changed: modifiedRecords.length - added,
      unchanged: records.length - modifiedRecords.length,
    };
  },

  async deleteRecords(transaction, ids) {
    await lockMembers(transaction);
    const removedMembers = await transaction
      .updateTable('members')
      .set({ removedAt: sql`now()` })
      .where('recordId', '=', sql<string>`any(${ids})`)
      .where('removedAt', 'is', null)
      .returning('id')
      .execute();
    const memberIds = removedMembers.map(({ id }) => id);
    await deleteMemberships(transaction, memberIds);
    await transaction
      .deleteFrom('grants')
      .where('memberId', '=', sql<string>`any(${memberIds})`)
      .execute();
    return memberIds.length;
  },

  async listIds(database) {
    const rows = await database
      .selectFrom('members')
      .select('recordId')
      .where('removedAt', 'is', null)
      .orderBy('recordId')
      .execute();
    return rows.map(({ recordId }) => recordId);
  },
};
