import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Headers';
import { useAccount } from '@/lib/hooks/use-account';
import { useCurrentMinute } from '@/lib/hooks/use-current-minute';
import { useUserId } from '@/lib/stores/session';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const name = useAccount(useUserId()).data?.user.displayName;
  const greeting = t(`home.${getDayPeriod(new Date(useCurrentMinute()).getHours())}`);
  return (
    <TabHeader greeting={name ? `${greeting}, ${name}` : greeting} title={t('home.question')} />
  );
}
