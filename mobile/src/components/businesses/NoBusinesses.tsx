import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Button } from '@/components/ui';
import { SearchX } from '@/components/ui/icons';
import { updateBusinessCriteria } from '@/lib/stores/search-input';
import { useActiveFilters } from './use-active-filters';

export function NoBusinesses({ widerDistrict }: { widerDistrict: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={SearchX}
      title={t('businesses.emptyTitle')}
      text={t('businesses.emptyText')}
    >
      {useActiveFilters().map(({ name, label, onRemove }) => (
        <Button
          key={name}
          variant="outline"
          label={t('search.removeFilter', { name: label })}
          onPress={onRemove}
        />
      ))}
      {widerDistrict !== undefined && (
        <Button
          variant="outline"
          label={t('businesses.widen', { district: widerDistrict })}
          onPress={() => updateBusinessCriteria({ place: '', district: widerDistrict })}
        />
      )}
    </StateMessage>
  );
}
