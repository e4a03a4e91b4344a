import { MAX_BATCH_SIZE } from '@chamberline/contract/office/batches';
import type { ContactRecord } from '@chamberline/contract/office/contacts';
import { contactStore } from '../../contacts/contact-store';
import type { Database } from '../../database/connection';
import { parseDialNumber } from '../../phone/dial-number';
import { createDraft, type Draft, type FieldValues, type ParsedRow } from '../import/drafts';
import type { FileLayout } from './file-layout';
import { createPhoneWarning } from './phone-warning';

async function readIdsByEmail(database: Database): Promise<Map<string, string[]>> {
  const contacts = await contactStore.readRecords(database, await contactStore.listIds(database));
  const idsByEmail = new Map<string, string[]>();
  for (const { id, email } of contacts) {
    const key = email.toLowerCase();
    if (key) idsByEmail.set(key, [...(idsByEmail.get(key) ?? []), id]);
  }
  return idsByEmail;
}

function joinNameParts({ givenName, familyName }: FieldValues): string {
  return [givenName, familyName].filter(Boolean).join(' ');
}

/** Without a name column the parts make up the name, unless the stored name has more than them. */
function createContactDraft(row: ParsedRow, stored: ContactRecord | undefined): Draft {
  const draft = createDraft(row, stored);
  if (!row.values.name && (!stored || stored.name === joinNameParts(stored))) {
    draft.values.name = joinNameParts(draft.values);
  }
  return draft;
}

export const contactLayout: FileLayout<ContactRecord> = {
  store: contactStore,
  keyFields: ['id', 'email'],
  batchSize: MAX_BATCH_SIZE,

  async createImportHooks({ database, profile, errors, warnings }) {
    const idsByEmail = await readIdsByEmail(database);
    return {
      deriveId({ rowNumber, values }) {
        const email = String(values.email ?? '').toLowerCase();
        const storedIds = idsByEmail.get(email) ?? [];
        if (email === '') {
          errors.add({ rowNumber, field: 'id', message: 'Required when email is empty' });
        } else if (storedIds.length > 1) {
          const message = `The contacts ${storedIds.join(', ')} share this address. Add the id`;
          errors.add({ rowNumber, field: 'email', message });
        }
        return storedIds[0] ?? email;
      },
      createDrafts: (rows, storedById) =>
        rows.map((row) => createContactDraft(row, storedById.get(row.id))),
      checkRecord({ phone }, rowNumber) {
        if (phone && parseDialNumber(phone, profile.CHAMBER_COUNTRY) === null) {
          warnings.add(createPhoneWarning(phone, rowNumber));
        }
      },
    };
  },
};
