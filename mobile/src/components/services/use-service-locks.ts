import { getFilingRestriction } from '@chamberline/contract/notice-rules';
import type { NoticeKind } from '@chamberline/contract/notices';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/lib/hooks/use-account';
import { useChamber } from '@/lib/hooks/use-chamber';
import { useUserId } from '@/lib/stores/session';

export type ServiceName = 'certify' | 'recordSheets' | NoticeKind;

/** Returns the reason why each service is locked, or null where it is not known to be. */
export function useServiceLocks(): Record<ServiceName, string | null> {
  const { t } = useTranslation();
  const userId = useUserId();
  const memberships = useAccount(userId).data?.memberships;
  const isCertificationOffered = useChamber().data?.services.certification ?? true;

  function getMemberLock(): string | null {
    if (!userId) return t('services.needsSignIn');
    return memberships?.length === 0 ? t('services.needsFirm') : null;
  }

  function getFilingLock(kind: NoticeKind): string | null {
    if (!memberships || memberships.some((firm) => !getFilingRestriction(firm, kind))) return null;
    return memberships.some((firm) => firm.canFile)
      ? t(`${kind}.noEligibleFirm`)
      : t('services.needsFilingRight');
  }

  return {
    certify: isCertificationOffered ? null : t('services.notOffered'),
    recordSheets: getMemberLock(),
    dormancy: getMemberLock() ?? getFilingLock('dormancy'),
    resumption: getMemberLock() ?? getFilingLock('resumption'),
  };
}
