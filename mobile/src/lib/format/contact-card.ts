import type { Business } from '@chamberline/contract/businesses';
import type { Contact, NameParts } from '@chamberline/contract/contacts';
import { parseWebsiteUrl } from '@chamberline/contract/website-url';

/** An expert or a firm, as the address book and the vCard take it. */
export interface ContactCard {
  fullName: string;
  nameParts?: NameParts;
  organisation: string;
  department?: string;
  jobTitle?: string;
  phone: string | null;
  email: string | null;
  website?: string | null;
  address?: { street: string; postcode: string; city: string };
}

export function createExpertCard(contact: Contact, chamberName: string): ContactCard {
  return {
    fullName: contact.name,
    nameParts: contact.nameParts,
    organisation: chamberName,
    department: contact.department,
    jobTitle: contact.role,
    phone: contact.dial ?? contact.phone,
    email: contact.email,
  };
}

export function createBusinessCard(business: Business): ContactCard {
  return {
    fullName: business.name,
    organisation: business.name,
    phone: business.dial ?? business.phone,
    email: business.email,
    website: parseWebsiteUrl(business.website ?? ''),
    address: { street: business.street, postcode: business.postcode, city: business.town },
  };
}
