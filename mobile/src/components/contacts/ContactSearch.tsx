import { useIsFocused } from 'expo-router';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { columnStyles } from '@/components/layout/column-styles';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ActiveFilterPill } from '@/components/search/ActiveFilterPill';
import { SearchOffline } from '@/components/search/SearchStates';
import { Column, PillGroup } from '@/components/ui';
import { Search } from '@/components/ui/icons';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { getSearchText, useDebouncedSearchText } from '@/lib/hooks/use-search-text';
import type { Selection } from '@/lib/hooks/use-selection';
import { addRecentSearch } from '@/lib/stores/recent-searches';
import { setContactText, useSearchInput } from '@/lib/stores/search-input';
import { space } from '@/theme';
import { ContactResults } from './ContactResults';
import { ContactSearchStart } from './ContactSearchStart';

/** Focuses the field when the user arrives from Home's search bar. */
function useFocusOnRequest(): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const isScreenFocused = useIsFocused();
  const shouldFocusField = useSearchInput((input) => input.shouldFocusField);
  useEffect(() => {
    if (!isScreenFocused || !shouldFocusField) return;
    inputRef.current?.focus();
    useSearchInput.setState({ shouldFocusField: false });
  }, [isScreenFocused, shouldFocusField]);
  return inputRef;
}

export function ContactSearch({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useFocusOnRequest();
  const isOnline = useIsOnline();
  const { contactText, department } = useSearchInput();
  const searchText = useDebouncedSearchText(contactText);

  function saveRecentSearch(): void {
    const text = getSearchText(contactText);
    if (text) void addRecentSearch(text);
  }

  return (
    <>
      <Column gap="sm" style={[columnStyles.column, { paddingVertical: space.md }]}>
        <SearchField
          ref={inputRef}
          icon={Search}
          accessibleName={t('contacts.searchField')}
          placeholder={t('contacts.searchPlaceholder')}
          value={contactText}
          onChangeText={setContactText}
          onSubmitEditing={saveRecentSearch}
        />
        {department !== '' && (
          <PillGroup>
            <ActiveFilterPill label={department} onRemove={() => setContactText('')} />
          </PillGroup>
        )}
      </Column>
      {isOnline && (searchText || department) ? (
        <ContactResults
          searchText={searchText}
          department={department}
          selection={selection}
          onUseResult={saveRecentSearch}
        />
      ) : (
        <ScrollBody>{isOnline ? <ContactSearchStart /> : <SearchOffline />}</ScrollBody>
      )}
    </>
  );
}
