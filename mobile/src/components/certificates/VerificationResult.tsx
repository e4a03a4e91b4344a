import type { Certificate } from '@chamberline/contract/certificates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/feedback/Callout';
import { BadgeCheck, Clock, SearchX } from '@/components/ui/icons';
import { formatTimestamp } from '@/lib/format/dates';
import { getReceiptPath } from '@/lib/paths';

export function VerificationResult({
  certificate,
}: {
  certificate: Certificate | null;
}): ReactNode {
  const { t } = useTranslation();
  if (!certificate) return <Callout tone="amber" icon={SearchX} text={t('certify.notFound')} />;
  const isConfirmed = certificate.status === 'confirmed';
  return (
    <Callout
      tone={isConfirmed ? 'green' : 'neutral'}
      icon={isConfirmed ? BadgeCheck : Clock}
      text={t(isConfirmed ? 'certify.foundConfirmed' : 'certify.foundUnconfirmed', {
        time: formatTimestamp(certificate.certifiedAt),
      })}
      action={{
        label: t('certify.showCertificate'),
        onPress: () => router.push(getReceiptPath(certificate.id)),
      }}
    />
  );
}
