import { type ContactRecord, contactRecordSchema } from '@chamberline/contract/office/contacts';
import contacts from './contacts/contacts.json' with { type: 'json' };

export const SAMPLE_CONTACTS: ContactRecord[] = contactRecordSchema.array().parse(contacts);
