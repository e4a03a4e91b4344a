import type { UpsertCounts } from '@chamberline/contract/office/batches';
import type { z } from 'zod';
import type { ChamberProfile } from '../chamber/chamber-profile';
import type { Database, DatabaseTransaction } from '../database/connection';

export type RecordKind = 'contacts' | 'businesses' | 'members' | 'events' | 'news';

/** Storage of one kind of staff record, shared by the office routes and the command line. */
export interface RecordStore<StaffRecord extends { id: string }> {
  kind: RecordKind;
  recordSchema: z.ZodType<StaffRecord>;

  /**
   * Inserts or replaces records with distinct ids, and leaves unchanged ones untouched. An import
   * calls it once for each batch, in one transaction. A rule that needs the database throws an
   * ApiError whose `fields` paths start with the record's index, as in `3.email`.
   */
  upsertRecords(
    transaction: DatabaseTransaction,
    records: StaffRecord[],
    profile: ChamberProfile,
  ): Promise<UpsertCounts>;

  /** Returns how many of `ids` existed. */
  deleteRecords(transaction: DatabaseTransaction, ids: string[]): Promise<number>;

  /** Returns those of `ids` that exist, in the form that `upsertRecords` takes. */
  readRecords(database: Database, ids: string[]): Promise<StaffRecord[]>;

  /** Returns every id, sorted. */
  listIds(database: Database): Promise<string[]>;

  /** Runs after an import has committed, outside any transaction. */
  finishImport?(database: Database): Promise<void>;
}
