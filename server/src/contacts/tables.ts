import type { ContactRecord } from '@chamberline/contract/office/contacts';
import type { Generated, Selectable } from 'kysely';

export interface ContactTables {
  contacts: ContactRecord & { updatedAt: Generated<Date> };
}

export type ContactRow = Selectable<ContactTables['contacts']>;
