import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/feedback/Callout';
import { BellOff } from '@/components/ui/icons';
import { usePushPermission } from '@/lib/hooks/use-account';
import { useChamber } from '@/lib/hooks/use-chamber';
import { showErrorToast } from '@/lib/toasts';

export function AlertsOffNote(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const isPushOffered = useChamber().data?.services.push ?? true;
  if (!isPushOffered) return <Callout icon={BellOff} text={t('push.notOffered')} />;
  if (permission === 'unsupported') return <Callout icon={BellOff} text={t('push.unsupported')} />;
  if (permission !== 'denied') return null;
  const action = {
    label: t('push.openSettings'),
    onPress: () => openSettings().catch(showErrorToast),
  };
  return <Callout icon={BellOff} text={t('push.denied')} action={action} />;
}
