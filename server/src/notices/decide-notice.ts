import type { NoticeDecision, OfficeNotice } from '@chamberline/contract/office/notices';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { enqueuePush } from '../push/push-queue';
import { getNotice } from './notice-queries';

const FIRM_STATUS_BY_KIND = { dormancy: 'dormant', resumption: 'active' } as const;

/** Stores the decision, the firm's new status and the push together, or none of them. */
export function decideNotice(
  { database, jobs }: Pick<ServerContext, 'database' | 'jobs'>,
  id: string,
  { status, note }: NoticeDecision,
): Promise<OfficeNotice> {
  return database.transaction().execute(async (transaction) => {
    const updatedRow = await transaction
      .updateTable('notices')
      .set({ status, note, decidedAt: new Date() })
      .where('id', '=', id)
      .where('status', '=', 'submitted')
      .returning('memberId')
      .executeTakeFirst();
    const notice = await getNotice(transaction, { id });
    if (!updatedRow) {
      throw new ApiError(409, 'notice_already_decided', `The notice is already ${notice.status}`);
    }

    if (status === 'accepted') {
      await transaction
        .updateTable('businesses')
        .set({ status: FIRM_STATUS_BY_KIND[notice.kind], statusSince: notice.effectiveDate })
        .where('id', '=', notice.firmId)
        .execute();
    }
    await enqueuePush(jobs, transaction, updatedRow.memberId, { type: 'notice', id });
    return notice;
  });
}
