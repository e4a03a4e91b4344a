import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const STATUS_TONES = {
  active: 'green',
  dormant: 'neutral',
  pending: 'amber',
  confirmed: 'green',
  failed: 'red',
  submitted: 'amber',
  accepted: 'green',
  rejected: 'red',
} as const;

export function StatusBadge({ status }: { status: keyof typeof STATUS_TONES }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
