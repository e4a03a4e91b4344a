import {
  type Contact,
  contactListSchema,
  type ContactQuery,
  type ContactResultList,
  contactResultListSchema,
  contactSchema,
  type Department,
  departmentListSchema,
} from '@chamberline/contract/contacts';
import type { ListPage } from '@chamberline/contract/lists';
import { sendRequest } from './http-client';

export function searchContacts(
  params: ContactQuery,
  signal: AbortSignal,
): Promise<ContactResultList> {
  return sendRequest(contactResultListSchema, { url: '/contacts', params, signal });
}

export function fetchContact(id: string): Promise<Contact> {
  return sendRequest(contactSchema, { url: `/contacts/${encodeURIComponent(id)}` });
}

export function fetchAvailableColleagues(id: string): Promise<ListPage<Contact>> {
  return sendRequest(contactListSchema, { url: `/contacts/${encodeURIComponent(id)}/colleagues` });
}

export function fetchDepartments(page: number): Promise<ListPage<Department>> {
  return sendRequest(departmentListSchema, { url: '/departments', params: { page } });
}
