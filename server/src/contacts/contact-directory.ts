import { isDeepStrictEqual } from 'node:util';
import type { Contact, Department } from '@chamberline/contract/contacts';
import type { ServerContext } from '../context';
import { createRevisionCache } from '../database/revisions';
import { parseDialNumber } from '../phone/dial-number';
import { memoiseByText } from '../search/memoise';
import { appendValue } from '../search/multimap';
import { readSynonymGroups } from '../search/synonym-store';
import { readAllContactRows } from './contact-store';
import { parseNameParts } from './name-parts';
import { buildContactIndex, type ContactIndex } from './search/contact-index';
import { createTextAnalyser, type TextAnalyser } from './search/text-analyser';
import type { ContactRow } from './tables';
import { parseWeeklyHours } from './weekly-hours';

export interface ContactDirectory {
  contactsById: Map<string, Contact>;
  /** Each department's contacts, sorted by family name. */
  contactsByDepartment: Map<string, Contact[]>;
  departments: Department[];
  searchIndex: ContactIndex;
}

const collator = new Intl.Collator('en');

function compareByName({ nameParts: left }: Contact, { nameParts: right }: Contact): number {
  return collator.compare(left.family, right.family) || collator.compare(left.given, right.given);
}

function groupByDepartment(contacts: Contact[]): Map<string, Contact[]> {
  const groups = new Map<string, Contact[]>();
  for (const contact of contacts.toSorted(compareByName)) {
    if (contact.department !== '') appendValue(groups, contact.department, contact);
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
  let analyser: TextAnalyser | undefined;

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
    const ownGroups = await readSynonymGroups(database, 'topics');
    if (!analyser || !isDeepStrictEqual(analyser.thesaurus.ownGroups, ownGroups)) {
      analyser = createTextAnalyser(ownGroups);
    }
    const contactsByDepartment = groupByDepartment(contacts);
    return {
      searchIndex: buildContactIndex(contacts, analyser),
      contactsById: new Map(contacts.map((contact) => [contact.id, contact])),
      contactsByDepartment,
      departments: [...contactsByDepartment]
        .map(([name, members]) => ({ name, count: members.length }))
        .sort((left, right) => collator.compare(left.name, right.name)),
    };
  });
}
