import { getMissingCriteria } from '@chamberline/contract/businesses';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { columnStyles } from '@/components/layout/column-styles';
import { SidewaysRow } from '@/components/layout/SidewaysRow';
import { SearchOffline } from '@/components/search/SearchStates';
import { Column } from '@/components/ui';
import type { BusinessTextField } from '@/lib/api/businesses';
import { useBusinessSearch } from '@/lib/hooks/use-businesses';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useDebouncedSearchText } from '@/lib/hooks/use-search-text';
import type { Selection } from '@/lib/hooks/use-selection';
import { updateBusinessCriteria, useSearchInput } from '@/lib/stores/search-input';
import { space } from '@/theme';
import { BusinessResults } from './BusinessResults';
import { BusinessSearchStart } from './BusinessSearchStart';
import { FilterBar } from './FilterBar';
import { FIELD_ICONS, SuggestionPills } from './SuggestionPills';

const TEXT_FIELDS: BusinessTextField[] = ['trade', 'place'];

export function BusinessSearch({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [editedField, setEditedField] = useState<BusinessTextField>();
  const input = useSearchInput((state) => state.businessCriteria);
  const criteria = {
    ...input,
    trade: useDebouncedSearchText(input.trade),
    place: useDebouncedSearchText(input.place),
  };
  const query = useBusinessSearch(criteria);

  function renderBody(): ReactNode {
    if (!isOnline) return <SearchOffline />;
    const missingFields = getMissingCriteria(criteria);
    if (missingFields.length > 0) return <BusinessSearchStart missingFields={missingFields} />;
    return <BusinessResults criteria={criteria} query={query} selection={selection} />;
  }

  return (
    <>
      <Column gap="xs" style={[columnStyles.column, styles.controls]}>
        {TEXT_FIELDS.map((field) => (
          <Column key={field} gap="xs">
            <SearchField
              icon={FIELD_ICONS[field]}
              accessibleName={t(`businesses.${field}`)}
              placeholder={t(`businesses.${field}Placeholder`)}
              value={input[field]}
              onChangeText={(text) => {
                setEditedField(field);
                updateBusinessCriteria({ [field]: text });
              }}
            />
            <SidewaysRow gap="sm">
              {isOnline && field === editedField && criteria[field] !== '' && (
                <SuggestionPills field={field} text={criteria[field]} />
              )}
            </SidewaysRow>
          </Column>
        ))}
        <FilterBar results={query.data} />
      </Column>
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: space.md, paddingBottom: space.sm } });
