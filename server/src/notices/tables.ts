import type { Notice, NoticeKind } from '@chamberline/contract/notices';
import type { Generated } from 'kysely';

export interface NoticeTables {
  notices: {
    id: string;
    reference: string;
    memberId: string;
    firmId: string;
    kind: NoticeKind;
    effectiveDate: string;
    reason: string | null;
    status: Generated<Notice['status']>;
    note: string | null;
    submittedAt: Generated<Date>;
    decidedAt: Date | null;
  };
}
