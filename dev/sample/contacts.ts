import type { ContactRecord } from '@chamberline/contract/office/contacts';

export const SAMPLE_CONTACTS: ContactRecord[] = [];
