import type { RecordKind } from '../../records/record-store';
import {
  booleanType,
  type CellType,
  coordinateType,
  eventEndType,
  firmStatusType,
  instantType,
  listType,
  optionalBooleanType,
  postcodeType,
  textType,
} from '../cells/cell-types';

export interface Column {
  type: CellType;
  /** Accepted in a header besides the field's name. */
  titles: string[];
}

/** Keyed by field name, in the order of an export. */
export type Columns = Record<string, Column>;

function defineColumn(commaSeparatedTitles: string, type = textType): Column {
  return { type, titles: commaSeparatedTitles.split(', ') };
}

const PHONE_COLUMN = defineColumn(
  'Phone number, Telephone, Telephone number, Tel, Telefon, Telefonnummer, Telefon-Nr, Tel-Nr',
);
const EMAIL_COLUMN = defineColumn('E-mail address, Mail, E-Mail-Adresse, Mailadresse');

export const COLUMNS_BY_KIND: Record<RecordKind, Columns> = {
  contacts: {
    id: defineColumn('Contact ID, Kennung, Kontakt-ID, Personalnummer'),
    name: defineColumn('Full name, Contact, Contact person, Ansprechpartner, Ansprechperson'),
    role: defineColumn('Job title, Position, Funktion, Rolle'),
    department: defineColumn('Abteilung, Bereich'),
    topics: defineColumn('Topic, Themen, Thema, Fachgebiete, Zuständigkeiten', listType),
    keywords: defineColumn(
      'Keyword, Stichwörter, Stichworte, Schlagwörter, Schlagworte, Schlüsselwörter, Suchbegriffe',
      listType,
    ),
    phone: PHONE_COLUMN,
    email: EMAIL_COLUMN,
    officeHours: defineColumn(
      'Hours, Opening hours, Sprechzeiten, Sprechstunden, Bürozeiten, Öffnungszeiten',
    ),
    photoUrl: defineColumn('Photo, Foto, Foto-URL, Bild, Bild-URL'),
    givenName: defineColumn('First name, Vorname'),
    familyName: defineColumn('Last name, Surname, Nachname, Familienname'),
  },
  businesses: {
    id: defineColumn('Firm ID, Business ID, Company ID, Kennung, Firmen-ID, Firmennummer'),
    name: defineColumn(
      'Firm, Firm name, Company, Company name, Business name, Firma, Firmenname, Unternehmen',
    ),
    trades: defineColumn('Trade, Branchen, Branche, Gewerbe', listType),
    street: defineColumn('Address, Straße, Adresse, Anschrift'),
    postcode: defineColumn('Postal code, ZIP, ZIP code, PLZ, Postleitzahl', postcodeType),
    town: defineColumn('City, Place, Ort, Stadt'),
    district: defineColumn('Bezirk, Kreis, Landkreis'),
    legalForm: defineColumn('Rechtsform'),
    phone: PHONE_COLUMN,
    email: EMAIL_COLUMN,
    website: defineColumn('Web, URL, Homepage, Webseite, Internet'),
    lat: defineColumn('Latitude, Breitengrad, Breite', coordinateType),
    lng: defineColumn('Longitude, Lon, Long, Längengrad, Länge', coordinateType),
    status: defineColumn('Firm status, Firmenstatus', firmStatusType),
    listed: defineColumn('Gelistet, Sichtbar', optionalBooleanType),
  },
  members: {
    id: defineColumn('Member ID, User ID, Kennung, Mitglieds-ID, Benutzer-ID'),
    email: EMAIL_COLUMN,
    displayName: defineColumn('Name, Full name, Anzeigename'),
    firmId: defineColumn('Business ID, Company ID, Firmen-ID, Firma-ID, Firmennummer'),
    membershipNo: defineColumn('Membership number, Mitgliedsnummer, Mitglieds-Nr'),
    canFile: defineColumn('Filing rights, Meldeberechtigt, Vertretungsberechtigt', booleanType),
  },
  events: {
    id: defineColumn('Event ID, Kennung'),
    title: defineColumn('Event, Titel, Veranstaltung'),
    startsAt: defineColumn('Start, Starts, Start date, From, Beginn, Anfang, Von', instantType),
    endsAt: defineColumn('End, Ends, End date, To, Ende, Bis', eventEndType),
    venue: defineColumn('Location, Place, Ort, Veranstaltungsort'),
    description: defineColumn('Beschreibung'),
    registrationUrl: defineColumn(
      'Registration, Registration link, Anmeldung, Anmeldelink, Anmelde-URL',
    ),
  },
  news: {
    id: defineColumn('News ID, Kennung'),
    title: defineColumn('Headline, Titel, Überschrift'),
    publishedAt: defineColumn(
      'Published, Date, Datum, Veröffentlicht, Veröffentlicht am',
      instantType,
    ),
    body: defineColumn('Text, Content, Inhalt'),
    url: defineColumn('Link'),
  },
};

export const RECORD_KINDS = Object.keys(COLUMNS_BY_KIND) as RecordKind[];
