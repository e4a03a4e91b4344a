import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { ContactCard } from '../format/contact-card';

/** Resolves to false when permission is denied. */
export async function addToAddressBook(card: ContactCard): Promise<boolean> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return false;
  const { nameParts, phone, email, website, address } = card;
  await Contact.create({
    prefix: nameParts?.prefix,
    givenName: nameParts?.given,
    familyName: nameParts?.family,
    suffix: nameParts?.suffix,
    company: card.organisation,
    department: card.department,
    jobTitle: card.jobTitle,
    phones: phone ? [{ label: 'work', number: phone }] : [],
    emails: email ? [{ label: 'work', address: email }] : [],
    urlAddresses: website ? [{ label: 'work', url: website }] : [],
    addresses: address ? [{ label: 'work', ...address }] : [],
  });
  return true;
}
