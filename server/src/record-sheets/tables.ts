import type { RecordSheet } from '@chamberline/contract/office/record-sheets';
import type { JSONColumnType } from 'kysely';

export interface RecordSheetTables {
  recordSheets: { reference: string; content: JSONColumnType<RecordSheet> };
}
