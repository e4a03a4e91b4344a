import type { Notice } from '@chamberline/contract/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { CopyableRow } from '@/components/services/CopyableRow';
import { SERVICE_SYMBOLS } from '@/components/services/service-symbols';
import { IconDisc, DetailHeader, ListRow, RowGroup, StatusBadge } from '@/components/ui';
import { formatTimestamp } from '@/lib/format/dates';
import { useAccount } from '@/lib/hooks/use-account';
import { useNotice } from '@/lib/hooks/use-notices';
import { NoticeFacts } from './NoticeFacts';

export function NoticeDetail({ userId, id }: { userId: string; id: string }): ReactNode {
  const { t } = useTranslation();
  const noticeQuery = useNotice(userId, id);
  const accountQuery = useAccount(userId);

  function renderNotice(notice: Notice): ReactNode {
    const { kind, status, reference, submittedAt, note } = notice;
    const firm = accountQuery.data?.memberships.find(({ firmId }) => firmId === notice.firmId);
    return (
      <>
        <CachedDataBanner hasRefreshFailed={noticeQuery.isError} />
        <DetailHeader
          avatar={<IconDisc {...SERVICE_SYMBOLS[kind]} size={80} />}
          name={t(`${kind}.title`)}
          subtitle={t(`notices.${status}`)}
        >
          <StatusBadge status={status} />
        </DetailHeader>
        <RowGroup>
          <CopyableRow label={t('notices.reference')} text={reference} />
          <ListRow label={t('notices.submittedAt')} text={formatTimestamp(submittedAt)} />
          {note ? <ListRow label={t('notices.note')} text={note} /> : null}
        </RowGroup>
        <NoticeFacts notice={notice} firmBadge={firm && <StatusBadge status={firm.firmStatus} />} />
      </>
    );
  }

  return (
    <ScrollBody onRefresh={() => Promise.all([noticeQuery.refetch(), accountQuery.refetch()])}>
      <QueryView query={noticeQuery}>{renderNotice}</QueryView>
    </ScrollBody>
  );
}
