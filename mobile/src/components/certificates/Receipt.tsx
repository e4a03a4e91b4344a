import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner, Callout } from '@/components/feedback/Callout';
import { QueryFallback } from '@/components/feedback/QueryView';
import { SERVICE_SYMBOLS } from '@/components/services/service-symbols';
import { CopyableRow } from '@/components/services/CopyableRow';
import { Button, IconDisc, DetailHeader, ListRow, RowGroup, StatusBadge } from '@/components/ui';
import { CircleAlert, Clock, Share2 } from '@/components/ui/icons';
import { shareFile } from '@/lib/device/file-export';
import { formatTimestamp } from '@/lib/format/dates';
import { useCertificate, useResubmitCertificate } from '@/lib/hooks/use-certificates';
import { showErrorToast } from '@/lib/toasts';

export function Receipt({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCertificate(id);
  const resubmission = useResubmitCertificate();
  if (!query.data) return <QueryFallback query={query} />;

  const certificate = { ...query.data, label: query.data.label || t('certify.certificate') };
  const { label, status, txRef } = certificate;
  const proofFile = {
    name: `${label}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(certificate, null, 2),
  };
  return (
    <>
      <CachedDataBanner hasRefreshFailed={query.error !== null} />
      <DetailHeader
        avatar={<IconDisc {...SERVICE_SYMBOLS.certify} size={80} />}
        name={label}
        subtitle=""
      >
        <StatusBadge status={status} />
      </DetailHeader>
      {status === 'pending' && (
        <Callout
          icon={Clock}
          text={t(query.isPolling ? 'certify.pendingText' : 'certify.stillPendingText')}
          action={{ label: t('certify.refresh'), isBusy: query.isFetching, onPress: query.refetch }}
        />
      )}
      {status === 'failed' && (
        <Callout
          icon={CircleAlert}
          text={t('certify.failedText')}
          action={{
            label: t('common.tryAgain'),
            isBusy: resubmission.isPending,
            onPress: () => resubmission.mutate(certificate),
          }}
        />
      )}
      <RowGroup>
        <CopyableRow label={t('certify.id')} text={certificate.id} />
        <CopyableRow label={t('certify.hash')} text={certificate.sha256} />
        <ListRow label={t('certify.time')} text={formatTimestamp(certificate.certifiedAt)} />
        {txRef ? (
          <CopyableRow label={t('certify.transaction')} text={txRef} />
        ) : (
          <ListRow label={t('certify.transaction')} text={t('certify.noTransaction')} />
        )}
      </RowGroup>
      {certificate.proof && (
        <Button
          variant="outline"
          icon={Share2}
          label={t('certify.shareProof')}
          onPress={() => shareFile(proofFile).catch(showErrorToast)}
        />
      )}
    </>
  );
}
