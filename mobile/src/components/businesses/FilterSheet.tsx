import type { BusinessResultList, FacetCount } from '@chamberline/contract/businesses';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button, Pill, PillGroup, RowGroup, Sheet, Text } from '@/components/ui';
import { Globe, Mail } from '@/components/ui/icons';
import {
  EMPTY_BUSINESS_FILTERS,
  updateBusinessCriteria,
  useSearchInput,
} from '@/lib/stores/search-input';

const COLLAPSED_OPTION_COUNT = 10;

function FacetOptions({
  name,
  counts,
}: {
  name: 'district' | 'legalForm';
  counts: FacetCount[];
}): ReactNode {
  const { t } = useTranslation();
  const selectedValue = useSearchInput((input) => input.businessCriteria[name]);
  const [isExpanded, setIsExpanded] = useState(false);
  const options = counts.filter(
    ({ value }, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || value === selectedValue,
  );
  if (selectedValue && !options.some(({ value }) => value === selectedValue)) {
    options.push({ value: selectedValue, count: 0 });
  }
  if (options.length === 0) return null;
  return (
    <Field label={t(`filters.${name}`)}>
      <PillGroup>
        {options.map(({ value, count }) => (
          <Pill
            key={value}
            role="checkbox"
            label={t('filters.option', { value, total: count })}
            aria-checked={value === selectedValue}
            isActive={value === selectedValue}
            onPress={() => updateBusinessCriteria({ [name]: value === selectedValue ? '' : value })}
          />
        ))}
        {options.length < counts.length && (
          <Button variant="plain" label={t('common.showAll')} onPress={() => setIsExpanded(true)} />
        )}
      </PillGroup>
    </Field>
  );
}

interface FilterSheetProps {
  /** Undefined until there is a search to count. */
  results: BusinessResultList | undefined;
  onClose: () => void;
}

export function FilterSheet({ results, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const criteria = useSearchInput((input) => input.businessCriteria);
  const buttons = (
    <>
      <Button
        label={results ? t('filters.showFirms', { count: results.total }) : t('filters.done')}
        onPress={onClose}
      />
      <Button
        variant="plain"
        label={t('filters.reset')}
        onPress={() => updateBusinessCriteria(EMPTY_BUSINESS_FILTERS)}
      />
    </>
  );
  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={buttons}>
      <RowGroup>
        <SwitchRow
          icon={Globe}
          label={t('filters.hasWebsite')}
          value={criteria.hasWebsite}
          onChange={(hasWebsite) => updateBusinessCriteria({ hasWebsite })}
        />
        <SwitchRow
          icon={Mail}
          label={t('filters.hasEmail')}
          value={criteria.hasEmail}
          onChange={(hasEmail) => updateBusinessCriteria({ hasEmail })}
        />
      </RowGroup>
      <FacetOptions name="district" counts={results?.facets.district ?? []} />
      <FacetOptions name="legalForm" counts={results?.facets.legalForm ?? []} />
      {!results && <Text color="muted">{t('filters.needsSearch')}</Text>}
    </Sheet>
  );
}
