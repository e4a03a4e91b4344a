import type { Language } from '../accounts/language';

const ENGLISH_TEXTS = {
  dateLocale: 'en-GB',
  fileName: 'Record-sheet',
  title: 'Record sheet',
  subtitle: 'Confirmation of chamber membership and trade authorisation',
  statement:
    'The chamber confirms that the firm named below is its member, and that its records held the following entry on the date of issue.',
  reference: 'Reference',
  issueDate: 'Date of issue',
  issuedTo: 'Issued to',
  firm: 'Firm',
  legalForm: 'Legal form',
  address: 'Address',
  membershipNo: 'Membership number',
  status: 'Status',
  trades: 'Trades',
  notRecorded: 'Not recorded',
  active: 'Active',
  dormant: 'Dormant',
  from: 'from',
  footerNote:
    'This sheet was issued electronically and carries no signature. To have it confirmed, contact the chamber and quote its reference.',
  formatPageNumber: (page: number, pageCount: number): string => `Page ${page} of ${pageCount}`,
};
export type SheetTexts = typeof ENGLISH_TEXTS;

const GERMAN_TEXTS: SheetTexts = {
  dateLocale: 'de',
  fileName: 'Stammdatenblatt',
  title: 'Stammdatenblatt',
  subtitle: 'Bestätigung der Kammermitgliedschaft und der Gewerbeberechtigung',
  statement:
    'Die Kammer bestätigt, dass das unten genannte Unternehmen ihr Mitglied ist und am Tag der Ausstellung mit den folgenden Daten geführt wurde.',
  reference: 'Referenz',
  issueDate: 'Ausgestellt am',
  issuedTo: 'Ausgestellt für',
  firm: 'Unternehmen',
  legalForm: 'Rechtsform',
  address: 'Anschrift',
  membershipNo: 'Mitgliedsnummer',
  status: 'Status',
  trades: 'Gewerbe',
  notRecorded: 'Nicht erfasst',
  active: 'Aktiv',
  dormant: 'Ruhend',
  from: 'ab',
  footerNote:
    'Dieses Blatt wurde elektronisch ausgestellt und trägt keine Unterschrift. Die Kammer bestätigt es auf Anfrage unter Angabe der Referenz.',
  formatPageNumber: (page, pageCount) => `Seite ${page} von ${pageCount}`,
};

export const SHEET_TEXTS: Record<Language, SheetTexts> = { en: ENGLISH_TEXTS, de: GERMAN_TEXTS };
