import type { Suggestion } from '@chamberline/contract/businesses';

/** An item outlives its last firm, so matching must ignore those whose `firmCount` is 0. */
export interface VocabularyItem {
  id: number;
  firmCount: number;
}

export interface Trade extends VocabularyItem {
  name: string;
}

export interface Place extends VocabularyItem {
  postcode: string;
  town: string;
  district: string;
}

export interface Match<Item> {
  items: Item[];
  /** The text that was matched in place of a typo. */
  correction: string | null;
}

export function hasFirms(item: VocabularyItem): boolean {
  return item.firmCount > 0;
}

export function sumFirmCounts(items: VocabularyItem[]): number {
  return items.reduce((sum, item) => sum + item.firmCount, 0);
}

export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareSuggestions(left: Suggestion, right: Suggestion): number {
  return right.count - left.count || compareText(left.name, right.name);
}
