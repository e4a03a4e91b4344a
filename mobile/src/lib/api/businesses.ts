import {
  type Business,
  type BusinessQuery,
  type BusinessResultList,
  businessResultListSchema,
  businessSchema,
  type Suggestion,
  suggestionListSchema,
} from '@chamberline/contract/businesses';
import type { ListPage } from '@chamberline/contract/lists';
import { sendRequest } from './http-client';

export type BusinessTextField = 'trade' | 'place';

export function searchBusinesses(
  { near, ...query }: BusinessQuery,
  signal: AbortSignal,
): Promise<BusinessResultList> {
  const params = { ...query, near: near ? `${near.lat},${near.lng}` : undefined };
  return sendRequest(businessResultListSchema, { url: '/businesses', params, signal });
}

export function fetchBusiness(id: string): Promise<Business> {
  return sendRequest(businessSchema, { url: `/businesses/${encodeURIComponent(id)}` });
}

export function fetchSuggestions(
  field: BusinessTextField,
  text: string,
  signal: AbortSignal,
): Promise<ListPage<Suggestion>> {
  const url = field === 'trade' ? '/trades' : '/places';
  return sendRequest(suggestionListSchema, { url, params: { q: text }, signal });
}
