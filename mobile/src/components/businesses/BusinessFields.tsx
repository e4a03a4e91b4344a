import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/SearchField';
import { HorizontalScrollRow } from '@/components/layout/HorizontalScrollRow';
import { Column } from '@/components/ui';
import type { BusinessTextField } from '@/lib/api/businesses';
import { updateBusinessCriteria, useSearchInput } from '@/lib/stores/search-input';
import { FIELD_ICONS, SuggestionPills } from './SuggestionPills';

const TEXT_FIELDS: BusinessTextField[] = ['trade', 'place'];

/** The trade and place fields, with suggestions below the one that was edited last. */
export function BusinessFields({
  searchTexts,
}: {
  searchTexts: Record<BusinessTextField, string>;
}): ReactNode {
  const { t } = useTranslation();
  const input = useSearchInput((state) => state.businessCriteria);
  const [editedField, setEditedField] = useState<BusinessTextField>();

  function editField(field: BusinessTextField, text: string): void {
    setEditedField(field);
    updateBusinessCriteria({ [field]: text });
  }

  return TEXT_FIELDS.map((field) => (
    <Column key={field} gap="xs">
      <SearchField
        icon={FIELD_ICONS[field]}
        accessibleName={t(`businesses.${field}`)}
        placeholder={t(`businesses.${field}Placeholder`)}
        value={input[field]}
        onChangeText={(text) => editField(field, text)}
      />
      <HorizontalScrollRow gap="sm">
        {field === editedField && searchTexts[field] !== '' && (
          <SuggestionPills field={field} text={searchTexts[field]} />
        )}
      </HorizontalScrollRow>
    </Column>
  ));
}
