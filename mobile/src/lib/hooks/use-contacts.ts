import type { Contact, ContactResultList, Department } from '@chamberline/contract/contacts';
import type { ListPage } from '@chamberline/contract/lists';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchAvailableColleagues,
  fetchContact,
  fetchDepartments,
  searchContacts,
} from '../api/contacts';
import { hasErrorCode } from '../api/request-error';
import { mergePages, PAGED_QUERY, type PagedQuery } from '../query/paged-query';
import { PERSISTED_QUERY } from '../query/query-persistence';
import { updateFavourite } from '../stores/favourites';

export function useContactSearch(q: string, department: string): PagedQuery<ContactResultList> {
  return useInfiniteQuery({
    ...PAGED_QUERY,
    queryKey: ['contact-search', q, department],
    queryFn: ({ pageParam, signal }) => searchContacts({ q, department, page: pageParam }, signal),
    placeholderData: keepPreviousData,
    select: mergePages<ContactResultList>,
  });
}

export function useDepartments(): PagedQuery<ListPage<Department>> {
  return useInfiniteQuery({
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
    queryKey: ['departments'],
    queryFn: ({ pageParam }) => fetchDepartments(pageParam),
    select: mergePages<ListPage<Department>>,
  });
}

async function fetchContactAndUpdateFavourite(id: string): Promise<Contact> {
  try {
    const contact = await fetchContact(id);
    await updateFavourite(id, { snapshot: contact, isListed: true });
    return contact;
  } catch (error) {
    // The code, not the status: a proxy can answer 404 during an outage.
    if (hasErrorCode(error, 'not_found')) await updateFavourite(id, { isListed: false });
    throw error;
  }
}

export function useContact(id: string): UseQueryResult<Contact> {
  return useQuery({ queryKey: ['contact', id], queryFn: () => fetchContactAndUpdateFavourite(id) });
}

export function useAvailableColleagues(id: string): Contact[] {
  const query = useQuery({
    queryKey: ['colleagues', id],
    queryFn: () => fetchAvailableColleagues(id),
  });
  return query.data?.items ?? [];
}
