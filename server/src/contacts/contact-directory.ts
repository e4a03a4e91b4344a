import type { Contact, Department } from '@chamberline/contract/contacts';
import type { ServerContext } from '../context';
import { createRevisionCache } from '../database/revisions';
import { parseDialNumber } from '../phone/dial-number';
import { memoiseByText } from '../search/memoise';
import { readAllContactRows } from './contact-store';
import { parseNameParts } from './name-parts';
import type { ContactRow } from './tables';
import { parseWeeklyHours } from './weekly-hours';

export interface ContactDirectory {
  contactsById: Map<string, Contact>;
  /** Each department's contacts, sorted by family name. */
  contactsByDepartment: Map<string, Contact[]>;
  departments: Department[];
}

const collator = new Intl.Collator('en');

function compareByName({ nameParts: left }: Contact, { nameParts: right }: Contact): number {
  return collator.compare(left.family, right.family) || collator.compare(left.given, right.given);
}

function groupByDepartment(contacts: Contact[]): Map<string, Contact[]> {
  const groups = new Map<string, Contact[]>();
  for (const contact of contacts.toSorted(compareByName)) {
    if (contact.department === '') continue;
    const group = groups.get(contact.department) ?? [];
    groups.set(contact.department, group);
    group.push(contact);
  }
  return groups;
}

/**
 * Returns a getter for the current directory. Derived fields are computed on load and never stored,
 * so they follow CHAMBER_COUNTRY and the parsers without a re-import.
 */
export function createDirectoryCache(context: ServerContext): () => Promise<ContactDirectory> {
  const { database, settings } = context;
  const getDialNumber = memoiseByText((phone) => parseDialNumber(phone, settings.CHAMBER_COUNTRY));
  const getWeeklyHours = memoiseByText(parseWeeklyHours);

  function createContact({ givenName, familyName, updatedAt, ...fields }: ContactRow): Contact {
    return {
      ...fields,
      nameParts: parseNameParts({ name: fields.name, givenName, familyName }),
      dial: getDialNumber(fields.phone),
      weeklyHours: getWeeklyHours(fields.officeHours),
      updatedAt: updatedAt.toISOString(),
    };
  }

  return createRevisionCache(context, 'contacts', async () => {
    const contacts = (await readAllContactRows(database)).map(createContact);
    const contactsByDepartment = groupByDepartment(contacts);
    return {
      contactsById: new Map(contacts.map((contact) => [contact.id, contact])),
      contactsByDepartment,
      departments: [...contactsByDepartment]
        .map(([name, members]) => ({ name, count: members.length }))
        .sort((left, right) => collator.compare(left.name, right.name)),
    };
  });
}
