import type { BusinessResultList } from '@chamberline/contract/businesses';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveFilterPill } from '@/components/search/ActiveFilterPill';
import { Pill, PillGroup } from '@/components/ui';
import { LocateFixed, SlidersHorizontal } from '@/components/ui/icons';
import { useNearMe } from '@/lib/hooks/use-location';
import { updateBusinessCriteria, useSearchInput } from '@/lib/stores/search-input';
import { FilterSheet } from './FilterSheet';
import { useActiveFilters } from './use-active-filters';

function NearMePill(): ReactNode {
  const { t } = useTranslation();
  const isActive = useSearchInput((input) => input.businessCriteria.near !== null);
  const { mutate: searchNearMe, isPending } = useNearMe();
  if (isActive) {
    return (
      <ActiveFilterPill
        label={t('filters.nearMe')}
        onRemove={() => updateBusinessCriteria({ near: null })}
      />
    );
  }
  return (
    <Pill
      icon={LocateFixed}
      label={t(isPending ? 'filters.locating' : 'filters.nearMe')}
      onPress={searchNearMe}
    />
  );
}

export function FilterBar({ results }: { results: BusinessResultList | undefined }): ReactNode {
  const { t } = useTranslation();
  const activeFilters = useActiveFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <PillGroup>
      <Pill
        icon={SlidersHorizontal}
        label={t('filters.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <NearMePill />
      {activeFilters.map(({ name, ...filter }) => (
        <ActiveFilterPill key={name} {...filter} />
      ))}
      {isSheetOpen && <FilterSheet results={results} onClose={() => setIsSheetOpen(false)} />}
    </PillGroup>
  );
}
