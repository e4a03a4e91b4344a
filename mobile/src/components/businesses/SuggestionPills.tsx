import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Pill } from '@/components/ui';
import { Briefcase, MapPin } from '@/components/ui/icons';
import type { BusinessTextField } from '@/lib/api/businesses';
import { useSuggestions } from '@/lib/hooks/use-businesses';
import { updateBusinessCriteria } from '@/lib/stores/search-input';

const MAX_SUGGESTION_COUNT = 8;

export const FIELD_ICONS = { trade: Briefcase, place: MapPin };

/** With empty `text`, suggests the commonest trades or places. */
export function SuggestionPills({
  field,
  text,
}: {
  field: BusinessTextField;
  text: string;
}): ReactNode {
  const suggestions = useSuggestions(field, text).data?.items ?? [];
  const isTextComplete = suggestions.some(({ name }) => name === text);
  if (isTextComplete) return null;

  function selectSuggestion(name: string): void {
    updateBusinessCriteria({ [field]: name });
    Keyboard.dismiss();
  }

  return suggestions
    .filter(({ name }) => name.toLowerCase() !== text.toLowerCase())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => (
      <Pill
        key={name}
        icon={FIELD_ICONS[field]}
        label={name}
        onPress={() => selectSuggestion(name)}
      />
    ));
}
