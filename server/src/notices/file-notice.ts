import {
  type FilingRestriction,
  getEffectiveDateRange,
  getFilingRestriction,
  isDateInRange,
} from '@chamberline/contract/notice-rules';
import type { NewNotice } from '@chamberline/contract/notices';
import type { OfficeNotice } from '@chamberline/contract/office/notices';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/connection';
import { createReference } from '../database/references';
import { ApiError, NotFoundError, ValidationError } from '../http/api-error';
import { enqueueStaffAlert, type StaffAlert } from '../mail/mail-queue';
import { findNotice, getNotice } from './notice-queries';

const CONTENT_FIELDS = ['firmId', 'kind', 'effectiveDate', 'reason'] as const;

type FilingErrorCode = FilingRestriction | 'notice_pending' | 'id_conflict';

const FILING_ERRORS: Record<FilingErrorCode, { statusCode: number; message: string }> = {
  no_filing_right: { statusCode: 403, message: 'The membership has no filing right' },
  firm_already_dormant: { statusCode: 409, message: 'The firm is already dormant' },
  firm_already_active: { statusCode: 409, message: 'The firm is already active' },
  notice_pending: { statusCode: 409, message: 'The firm has an undecided notice' },
  id_conflict: { statusCode: 409, message: 'A different notice has this id' },
};

function createFilingError(code: FilingErrorCode): ApiError {
  const { statusCode, message } = FILING_ERRORS[code];
  return new ApiError(statusCode, code, message);
}

async function assertFilingAllowed(
  transaction: DatabaseTransaction,
  memberId: string,
  { firmId, kind }: NewNotice,
): Promise<void> {
  // One statement, so that a concurrent decision is seen in both the status and the pending notice.
  const membership = await transaction
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.firmId')
    .leftJoin('notices', (join) =>
      join.onRef('notices.firmId', '=', 'businesses.id').on('notices.status', '=', 'submitted'),
    )
    .select(['canFile', 'businesses.status as firmStatus', 'notices.id as pendingNoticeId'])
    .where('memberships.memberId', '=', memberId)
    .where('memberships.firmId', '=', firmId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Firm'));

  const restriction = getFilingRestriction(membership, kind);
  if (restriction) throw createFilingError(restriction);
  if (membership.pendingNoticeId) throw createFilingError('notice_pending');
}

function assertDateAllowed(effectiveDate: string, timeZone: string): void {
  const range = getEffectiveDateRange(new Date(), timeZone);
  if (isDateInRange(effectiveDate, range)) return;
  throw new ValidationError({ effectiveDate: `Must be from ${range.minDate} to ${range.maxDate}` });
}

function createStaffAlert(notice: OfficeNotice): StaffAlert {
  return {
    subject: `New ${notice.kind} notice ${notice.reference}: ${notice.firmName}`,
    text: [
      `${notice.memberName} <${notice.memberEmail}> has filed a ${notice.kind} notice.`,
      '',
      `Firm: ${notice.firmName} (${notice.firmId})`,
      `Effective date: ${notice.effectiveDate}`,
      `Reference: ${notice.reference}`,
      `Notice id: ${notice.id}`,
    ].join('\n'),
  };
}

/** A repeat with the same id and content returns the stored notice, whatever has changed since. */
export function fileNotice(
  { database, jobs, settings }: Pick<ServerContext, 'database' | 'jobs' | 'settings'>,
  memberId: string,
  newNotice: NewNotice,
): Promise<{ notice: OfficeNotice; isCreated: boolean }> {
  const { id, firmId, effectiveDate } = newNotice;
  return database.transaction().execute(async (transaction) => {
    // A row lock on the firm would wait for a running directory import.
    await sql`select pg_advisory_xact_lock(hashtext('file-notice'), hashtext(${firmId}))`.execute(
      transaction,
    );

    const storedNotice = await findNotice(transaction, { id, memberId });
    if (storedNotice && CONTENT_FIELDS.every((field) => storedNotice[field] === newNotice[field])) {
      return { notice: storedNotice, isCreated: false };
    }
    if (await findNotice(transaction, { id })) throw createFilingError('id_conflict');

    assertDateAllowed(effectiveDate, settings.CHAMBER_TIME_ZONE);
    await assertFilingAllowed(transaction, memberId, newNotice);

    const reference = await createReference(transaction, 'notice', settings.CHAMBER_TIME_ZONE);
    // The lock does not exclude a concurrent request with this id for another firm.
    await transaction
      .insertInto('notices')
      .values({ ...newNotice, memberId, reference })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createFilingError('id_conflict'));

    const notice = await getNotice(transaction, { id });
    await enqueueStaffAlert(jobs, transaction, createStaffAlert(notice));
    return { notice, isCreated: true };
  });
}
