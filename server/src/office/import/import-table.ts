import type { UpsertCounts } from '@chamberline/contract/office/batches';
import type { DatabaseTransaction } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { CommandError } from '../command-error';
import type { Table } from '../files/table';
import type { FileLayout, ImportContext } from '../layouts/file-layout';
import { type Batch, BatchReader, MAX_ERROR_COUNT } from './batch-reader';
import { locateField } from './drafts';
import { ProblemList } from './problem-list';

export interface ImportOptions {
  dryRun?: boolean;
  prune?: boolean;
  onProgress?: (rowNumber: number) => void;
}

export type ImportCounts = UpsertCounts & { removed: number };

interface ImportRun extends ImportContext, ImportOptions {
  store: FileLayout['store'];
  reader: BatchReader;
  counts: ImportCounts;
}

/** Thrown inside the transaction to roll it back. */
class DryRunRollback extends Error {}

async function writeBatch(
  transaction: DatabaseTransaction,
  { store, profile, errors, counts, onProgress }: ImportRun,
  { records, drafts }: Batch,
): Promise<void> {
  const lastDraft = drafts.at(-1);
  if (!lastDraft) return;
  try {
    const { added, changed, unchanged } = await store.upsertRecords(transaction, records, profile);
    counts.added += added;
    counts.changed += changed;
    counts.unchanged += unchanged;
    onProgress?.(lastDraft.rowNumber);
  } catch (error) {
    if (!(error instanceof ApiError && error.fields)) throw error;
    for (const [path, message] of Object.entries(error.fields)) {
      const [index, ...fieldPath] = path.split('.');
      const draft = drafts[Number(index)];
      if (!draft) throw error;
      errors.add({ ...locateField(draft, fieldPath), message });
    }
  }
}

async function pruneRecords(
  transaction: DatabaseTransaction,
  { store, reader, errors, counts }: ImportRun,
): Promise<void> {
  if (reader.rowNumbersById.size === 0 && errors.size === 0) {
    throw new CommandError(`The file has no records, so --prune would remove all ${store.kind}.`);
  }
  const absentIds = (await store.listIds(transaction)).filter(
    (id) => !reader.rowNumbersById.has(id),
  );
  if (absentIds.length > 0) counts.removed = await store.deleteRecords(transaction, absentIds);
}

function assertNoErrors(errors: ProblemList): void {
  if (errors.size === 0) return;
  const count = errors.size >= MAX_ERROR_COUNT ? `at least ${errors.size}` : errors.size;
  const summary = `Nothing was imported. Errors in the file: ${count}`;
  throw new CommandError([summary, ...errors.formatLines()].join('\n  '));
}

async function writeBatches(transaction: DatabaseTransaction, run: ImportRun): Promise<void> {
  const { store, reader, errors, profile } = run;
  // An empty write takes the store's lock, so the stored values that rows inherit stay current.
  await store.upsertRecords(transaction, [], profile);
  let batch = await reader.readBatch();
  const isSingleBatch = batch.isLast;
  while (!batch.isLast) {
    // PostgreSQL writes this batch while the next is parsed.
    const pendingWrite = errors.size === 0 && writeBatch(transaction, run, batch);
    const pendingRead = reader.readBatch();
    // A failed read must not start the rollback while the write still issues statements.
    await Promise.allSettled([pendingWrite, pendingRead]);
    await pendingWrite;
    batch = await pendingRead;
  }
  // A single batch is written despite errors, so that the store's errors are listed with them.
  if (!isSingleBatch) assertNoErrors(errors);
  // Pruning comes first, because a new member may take the address of a removed one.
  if (run.prune) await pruneRecords(transaction, run);
  await writeBatch(transaction, run, batch);
  assertNoErrors(errors);
}

/** Writes all of the table's records, or none and throws a CommandError that lists the errors. */
export async function importTable(
  { database, profile }: Pick<ImportContext, 'database' | 'profile'>,
  layout: FileLayout,
  table: Table,
  options: ImportOptions = {},
): Promise<{ counts: ImportCounts; warnings: ProblemList }> {
  const { store, keyFields } = layout;
  if (table.fieldTitles.size > 0 && !keyFields.some((field) => table.fieldTitles.has(field))) {
    throw new CommandError(`The file has no ${keyFields.join(' or ')} column.`);
  }

  const [errors, warnings] = [new ProblemList(table), new ProblemList(table)];
  const context: ImportContext = { database, profile, errors, warnings };
  const hooks = (await layout.createImportHooks?.(context)) ?? {};
  const reader = new BatchReader(table, layout, hooks, context);
  const counts: ImportCounts = { added: 0, changed: 0, unchanged: 0, removed: 0 };

  try {
    await database.transaction().execute(async (transaction) => {
      await writeBatches(transaction, { ...context, ...options, store, reader, counts });
      await hooks.checkWrittenRecords?.(transaction, reader.rowNumbersById);
      if (options.dryRun) throw new DryRunRollback();
    });
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
  return { counts, warnings };
}
