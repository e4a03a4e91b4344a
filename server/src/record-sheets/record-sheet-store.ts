import type { RecordSheet } from '@chamberline/contract/office/record-sheets';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createReference } from '../database/references';
import { NotFoundError } from '../http/api-error';

/** Stores a copy of the firm's current entry under a new reference. */
export async function issueRecordSheet(
  { database, settings }: Pick<ServerContext, 'database' | 'settings'>,
  memberId: string,
  firmId: string,
): Promise<RecordSheet> {
  const entry = await database
    .selectFrom('memberships')
    .innerJoin('members', 'members.id', 'memberships.memberId')
    .innerJoin('businesses', 'businesses.id', 'memberships.firmId')
    .select(['recordId as userId', 'displayName as memberName', 'membershipNo'])
    .select(['firmId', 'name as firmName', 'legalForm', 'street', 'postcode', 'town', 'trades'])
    .select(['status', 'statusSince'])
    .where('memberId', '=', memberId)
    .where('firmId', '=', firmId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Firm'));

  const reference = await createReference(database, 'recordSheet', settings.CHAMBER_TIME_ZONE);
  const sheet: RecordSheet = { ...entry, reference, issuedAt: new Date().toISOString() };
  await database
    .insertInto('recordSheets')
    .values({ reference, content: JSON.stringify(sheet) })
    .execute();
  return sheet;
}

export async function getRecordSheet(database: Database, reference: string): Promise<RecordSheet> {
  const { content } = await database
    .selectFrom('recordSheets')
    .select('content')
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow(() => new NotFoundError('Record sheet'));
  return content;
}
