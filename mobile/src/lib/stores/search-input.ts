import type { BusinessCriteria } from '@chamberline/contract/businesses';
import { create } from 'zustand';

export type SearchMode = 'contacts' | 'businesses';

export const EMPTY_BUSINESS_FILTERS = {
  district: '',
  legalForm: '',
  hasWebsite: false,
  hasEmail: false,
};

export interface SearchInput {
  mode: SearchMode;
  contactText: string;
  department: string;
  shouldFocusField: boolean;
  businessCriteria: BusinessCriteria;
}

/** In memory only, so a location is never stored. Other screens start a search by writing here. */
export const useSearchInput = create<SearchInput>(() => ({
  mode: 'contacts',
  contactText: '',
  department: '',
  shouldFocusField: false,
  businessCriteria: { trade: '', place: '', near: null, ...EMPTY_BUSINESS_FILTERS },
}));

export function setContactText(contactText: string): void {
  useSearchInput.setState({ contactText, department: '' });
}

export function updateBusinessCriteria(changes: Partial<BusinessCriteria>): void {
  useSearchInput.setState(({ businessCriteria }) => ({
    businessCriteria: { ...businessCriteria, ...changes },
  }));
}
