import type { ChamberProfile } from '../../chamber/chamber-profile';
import type { Database } from '../../database/connection';
import type { RecordStore } from '../../records/record-store';
import type { TableFormat } from '../files/read-table';
import type { Draft, FieldValues, ParsedRow } from '../import/drafts';
import type { ProblemList } from '../import/problem-list';

export interface KeyedRecord {
  id: string;
}

export interface ImportContext {
  database: Database;
  profile: ChamberProfile;
  errors: ProblemList;
  warnings: ProblemList;
}

/** The steps in which one kind's import differs from "one row, one record", in calling order. */
export interface ImportHooks<StaffRecord extends KeyedRecord> {
  /** Returns the id for a row that has none. */
  deriveId?(row: ParsedRow): string;
  checkRow?(row: ParsedRow): void;
  createDrafts?(rows: ParsedRow[], storedById: Map<string, StaffRecord>): Draft[];
  checkRecord?(record: StaffRecord, rowNumber: number): void;
  /** Runs after the last row has been read. */
  checkFile?(): void;
  /** Runs after the last write, before the transaction ends. */
  checkWrittenRecords?(
    transaction: Database,
    rowNumbersById: ReadonlyMap<string, number>,
  ): Promise<void>;
}

/** How one kind of record maps to the rows of a file. */
export interface FileLayout<StaffRecord extends KeyedRecord = KeyedRecord> {
  store: RecordStore<StaffRecord>;
  /** The file must have a column for at least one of these. */
  keyFields: string[];
  /** Rows for each `upsertRecords` call. */
  batchSize: number;
  flattenJsonRecord?: TableFormat['flattenJsonRecord'];
  createImportHooks?(context: ImportContext): Promise<ImportHooks<StaffRecord>>;
  createExportRows?(record: StaffRecord): FieldValues[];
}
