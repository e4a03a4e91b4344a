import VCard from 'vcard-creator';
import type { ExportedFile } from '../device/file-types';
import type { ContactCard } from './contact-card';

export function createVCardFile(card: ContactCard): ExportedFile {
  const { nameParts, address } = card;
  const vCard = new VCard()
    .addFullName(card.fullName)
    .addName({
      honorificPrefix: nameParts?.prefix,
      givenName: nameParts?.given,
      familyName: nameParts?.family,
      honorificSuffix: nameParts?.suffix,
    })
    .addCompany({ name: card.organisation, department: card.department });
  if (card.jobTitle) vCard.addJobtitle(card.jobTitle);
  if (card.phone) vCard.addPhoneNumber({ number: card.phone, type: ['work', 'voice'] });
  if (card.email) vCard.addEmail({ address: card.email, type: ['work'] });
  if (card.website) vCard.addUrl({ url: card.website });
  if (address) {
    const { street, postcode, city } = address;
    vCard.addAddress({ street, postalCode: postcode, locality: city, type: ['work'] });
  }
  return { name: `${card.fullName}.vcf`, mimeType: 'text/vcard', content: vCard.toString() };
}
