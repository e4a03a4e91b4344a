import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export interface ActiveFilter {
  label: string;
  onRemove: () => void;
}

export function ActiveFilterPill({ label, onRemove }: ActiveFilter): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      isActive
      isRemovable
      label={label}
      aria-label={t('search.removeFilter', { name: label })}
      onPress={onRemove}
    />
  );
}
