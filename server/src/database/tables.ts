import type { AccountTables } from '../accounts/tables';
import type { BusinessTables } from '../businesses/tables';
import type { CertificateTables } from '../certificates/tables';
import type { ChamberTables } from '../chamber/chamber-profile';
import type { ContactTables } from '../contacts/tables';
import type { ContentTables } from '../content/tables';
import type { MailboxTables } from '../mailbox/tables';
import type { NoticeTables } from '../notices/tables';
import type { PushTables } from '../push/tables';
import type { RecordSheetTables } from '../record-sheets/tables';
import type { SynonymTables } from '../search/synonym-store';
import type { RevisionTables } from './revisions';

export type Tables = RevisionTables &
  ChamberTables &
  SynonymTables &
  ContactTables &
  BusinessTables &
  ContentTables &
  AccountTables &
  MailboxTables &
  PushTables &
  CertificateTables &
  RecordSheetTables &
  NoticeTables;
