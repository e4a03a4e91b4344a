import { MIN_QUERY_LENGTH } from '@chamberline/contract/search';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** Returns the text to search for, or an empty string when `input` is too short. */
export function getSearchText(input: string): string {
  const text = input.trim().normalize();
  return text.length >= MIN_QUERY_LENGTH ? text : '';
}

/** Typing is debounced; clearing the field takes effect at once. */
export function useDebouncedSearchText(input: string): string {
  const text = getSearchText(input);
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  return text === '' ? '' : debouncedText;
}
