import type { Notice } from '@chamberline/contract/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { formatPlainDate } from '@/lib/format/dates';

interface NoticeFactsProps {
  notice: Pick<Notice, 'firmName' | 'effectiveDate' | 'reason'>;
  firmBadge?: ReactNode;
}

export function NoticeFacts({ notice, firmBadge }: NoticeFactsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow label={t('services.firm')} text={notice.firmName} trailing={firmBadge} />
      <ListRow label={t('notices.effectiveDate')} text={formatPlainDate(notice.effectiveDate)} />
      {notice.reason ? <ListRow label={t('notices.reason')} text={notice.reason} /> : null}
    </RowGroup>
  );
}
