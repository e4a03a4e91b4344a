import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { type SearchInput, useSearchInput } from '../stores/search-input';

type ContactSearchStart = Partial<
  Pick<SearchInput, 'contactText' | 'department' | 'shouldFocusField'>
>;

export function useOpenContactSearch(): (start: ContactSearchStart) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (start) => {
    useSearchInput.setState({ mode: 'contacts', contactText: '', department: '', ...start });
    // `pop` returns to the existing Search screen, where router.navigate would push a second one.
    navigation.navigate('(search)', { screen: 'search', pop: true });
  };
}
