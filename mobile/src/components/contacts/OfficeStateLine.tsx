import type { WeeklyHours } from '@chamberline/contract/office-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui';
import { Clock } from '@/components/ui/icons';
import { useOfficeState } from '@/lib/hooks/use-office-state';

export function OfficeStateLine({ weeklyHours }: { weeklyHours: WeeklyHours | null }): ReactNode {
  const { t } = useTranslation();
  const state = useOfficeState(weeklyHours);
  if (!state) return null;
  if (state.isOpen) {
    return (
      <IconLine icon={Clock} color="success">
        {t('officeHours.openUntil', { time: state.closesAt })}
      </IconLine>
    );
  }
  const weekdayNames = t('officeHours.weekdays', { returnObjects: true });
  const day = state.opensToday ? t('officeHours.today') : weekdayNames[state.weekday - 1];
  return <IconLine icon={Clock}>{t('officeHours.backAt', { day, time: state.opensAt })}</IconLine>;
}
