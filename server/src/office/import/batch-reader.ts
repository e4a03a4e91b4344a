import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { z } from 'zod';
import { quoteValue } from '../cells/cell-error';
import { copyCellText, type Table, type TableRow } from '../files/table';
import { COLUMNS_BY_KIND } from '../layouts/columns';
import type { FileLayout, ImportContext, ImportHooks, KeyedRecord } from '../layouts/file-layout';
import { describeIssue } from '../validation';
import { createDraft, type Draft, locateField, type ParsedRow } from './drafts';
import { createRowParser } from './parse-row';

export const MAX_ERROR_COUNT = 1000;
// The previous batch is being written meanwhile, and needs the event loop between its statements.
const ROWS_PER_EVENT_LOOP_TURN = 200;

export interface Batch {
  /** The valid records. */
  records: KeyedRecord[];
  /** The draft of each record, at the same index. */
  drafts: Draft[];
  isLast: boolean;
}

/** Turns a table's rows into batches of valid records, and adds all else to `context.errors`. */
export class BatchReader {
  /** Every id read so far. */
  readonly rowNumbersById = new Map<string, number>();
  private readonly tableRows: Iterator<TableRow>;
  private readonly parseRow: (row: TableRow) => ParsedRow;
  private readonly recordSchema: z.ZodType<KeyedRecord>;
  /** The fields that `upsertRecords` resets when a record lacks them. */
  private readonly replacedFields: string[];

  constructor(
    table: Table,
    private readonly layout: FileLayout,
    private readonly hooks: ImportHooks<KeyedRecord>,
    private readonly context: ImportContext,
  ) {
    const columns = COLUMNS_BY_KIND[layout.store.kind];
    this.tableRows = table.rows[Symbol.iterator]();
    this.parseRow = createRowParser(columns, context);
    this.recordSchema = z.compile(layout.store.recordSchema);
    this.replacedFields = Object.keys(columns).filter(
      (field) => columns[field]?.type.blankValue !== undefined,
    );
  }

  async readBatch(): Promise<Batch> {
    const rows = await this.readRows();
    const storedById = await this.readStoredRecords(rows);
    const drafts =
      this.hooks.createDrafts?.(rows, storedById) ??
      rows.map((row) => createDraft(row, storedById.get(row.id)));

    const batch: Batch = { records: [], drafts: [], isLast: rows.length < this.layout.batchSize };
    for (const [index, draft] of drafts.entries()) {
      if (index % ROWS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
      const record = this.validateDraft(draft);
      if (!record) continue;
      this.hooks.checkRecord?.(record, draft.rowNumber);
      batch.records.push(record);
      batch.drafts.push(draft);
    }
    if (batch.isLast) this.hooks.checkFile?.();
    return batch;
  }

  private async readRows(): Promise<ParsedRow[]> {
    const { errors } = this.context;
    const rows: ParsedRow[] = [];
    while (rows.length < this.layout.batchSize && errors.size < MAX_ERROR_COUNT) {
      if (rows.length % ROWS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
      const { done, value: tableRow } = this.tableRows.next();
      if (done) break;
      if (tableRow.syntaxError) {
        errors.add({ rowNumber: tableRow.rowNumber, message: tableRow.syntaxError });
        continue;
      }
      const row = this.parseRow(tableRow);
      row.id ||= this.hooks.deriveId?.(row) ?? '';
      row.values.id = row.id;
      this.hooks.checkRow?.(row);
      rows.push(row);
    }
    return rows;
  }

  /** Uses a connection of its own: the import's transaction has not written these ids yet. */
  private async readStoredRecords(rows: ParsedRow[]): Promise<Map<string, KeyedRecord>> {
    const ids = rows
      .filter(({ values }) => this.replacedFields.some((field) => values[field] === undefined))
      .map(({ id }) => id)
      // PostgreSQL rejects NUL in a parameter. Validation reports such an id.
      .filter((id) => !id.includes('\0'));
    if (ids.length === 0) return new Map();
    const records = await this.layout.store.readRecords(this.context.database, ids);
    return new Map(records.map((record) => [record.id, record]));
  }

  private validateDraft(draft: Draft): KeyedRecord | undefined {
    const isFirstUseOfId = this.registerId(draft);
    const result = this.recordSchema.safeParse(draft.values, { error: describeIssue });
    for (const { path, message } of result.error?.issues ?? []) {
      this.context.errors.add({ ...locateField(draft, path), message });
    }
    return isFirstUseOfId ? result.data : undefined;
  }

  /** Returns false, and adds an error, when an earlier draft has the same id. */
  private registerId({ id, rowNumber }: Draft): boolean {
    const { errors } = this.context;
    const firstRowNumber = this.rowNumbersById.get(id);
    if (firstRowNumber === undefined || id === '') {
      this.rowNumbersById.set(copyCellText(id), rowNumber);
      return true;
    }
    const message = `Duplicate id ${quoteValue(id)}, first in ${errors.nameRow(firstRowNumber)}`;
    errors.add({ rowNumber, field: 'id', message });
    return false;
  }
}
