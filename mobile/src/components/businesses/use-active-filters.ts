import { useTranslation } from 'react-i18next';
import type { ActiveFilter } from '@/components/search/ActiveFilterPill';
import {
  EMPTY_BUSINESS_FILTERS,
  updateBusinessCriteria,
  useSearchInput,
} from '@/lib/stores/search-input';

type FilterName = keyof typeof EMPTY_BUSINESS_FILTERS;

export function useActiveFilters(): (ActiveFilter & { name: FilterName })[] {
  const { t } = useTranslation();
  const criteria = useSearchInput((input) => input.businessCriteria);
  const labels: Record<FilterName, string> = {
    district: criteria.district,
    legalForm: criteria.legalForm,
    hasWebsite: t('filters.hasWebsite'),
    hasEmail: t('filters.hasEmail'),
  };
  return (Object.keys(labels) as FilterName[])
    .filter((name) => criteria[name])
    .map((name) => ({
      name,
      label: labels[name],
      onRemove: () => updateBusinessCriteria({ [name]: EMPTY_BUSINESS_FILTERS[name] }),
    }));
}
