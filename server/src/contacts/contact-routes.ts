import {
  type Contact,
  contactListSchema,
  type ContactQuery,
  contactQuerySchema,
  type ContactResultList,
  contactResultListSchema,
  contactSchema,
  departmentListSchema,
} from '@chamberline/contract/contacts';
import { recordIdParamsSchema } from '@chamberline/contract/fields';
import { pageQuerySchema, paginateItems } from '@chamberline/contract/lists';
import { getOfficeState } from '@chamberline/contract/office-hours';
import type { App, ServerContext } from '../context';
import { NotFoundError } from '../http/api-error';
import { type ContactDirectory, createDirectoryCache } from './contact-directory';
import { createResultList } from './search/result-list';
import { searchContacts } from './search/search-contacts';

function getContact(directory: ContactDirectory, id: string): Contact {
  const contact = directory.contactsById.get(id);
  if (!contact) throw new NotFoundError('Contact');
  return contact;
}

function listContacts(directory: ContactDirectory, query: ContactQuery): ContactResultList {
  const { q: searchText, department, page } = query;
  if (searchText === '') {
    const list = paginateItems(directory.contactsByDepartment.get(department) ?? [], page);
    const items = list.items.map((contact) => ({ ...contact, match: null }));
    return { ...list, items, approximate: false };
  }
  const results = searchContacts(directory.searchIndex, searchText).filter(
    ({ contact }) => department === '' || contact.department === department,
  );
  return createResultList(results, page);
}

export function registerContactRoutes(app: App, context: ServerContext): void {
  const getDirectory = createDirectoryCache(context);
  // The first build of the index is the slowest, so no user's search should pay for it.
  app.addHook('onListen', getDirectory);

  app.get(
    '/contacts',
    { schema: { querystring: contactQuerySchema, response: { 200: contactResultListSchema } } },
    async ({ query }) => listContacts(await getDirectory(), query),
  );

  app.get(
    '/contacts/:id',
    { schema: { params: recordIdParamsSchema, response: { 200: contactSchema } } },
    async ({ params }) => getContact(await getDirectory(), params.id),
  );

  app.get(
    '/contacts/:id/colleagues',
    {
      schema: {
        description: 'Other contacts of the same department who are in office hours now',
        params: recordIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: contactListSchema },
      },
    },
    async ({ params, query }) => {
      const directory = await getDirectory();
      const { department } = getContact(directory, params.id);
      const now = new Date();
      const colleagues = (directory.contactsByDepartment.get(department) ?? []).filter(
        ({ id, weeklyHours }) =>
          id !== params.id &&
          getOfficeState(weeklyHours, now, context.settings.CHAMBER_TIME_ZONE)?.isOpen,
      );
      return paginateItems(colleagues, query.page);
    },
  );

  app.get(
    '/departments',
    { schema: { querystring: pageQuerySchema, response: { 200: departmentListSchema } } },
    async ({ query }) => paginateItems((await getDirectory()).departments, query.page),
  );
}
