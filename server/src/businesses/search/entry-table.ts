export const HAS_WEBSITE = 1;
export const HAS_EMAIL = 2;
export const HAS_COORDINATES = 4;
export const IS_FIRST_OF_FIRM = 8;
export const LEGAL_FORM_SHIFT = 4;

/** One trade of one listed firm. A firm without trades has one entry, for the empty trade. */
export interface Entry {
  serialId: number;
  tradeId: number;
  placeId: number;
  /** The flags above in the low bits, and the legal form's id in the others. */
  attributes: number;
  x: number;
  y: number;
  z: number;
}

type Columns = Record<keyof Entry, Int32Array>;

const GROWTH_FACTOR = 1.25;
const PREFILTER_MASK = 0xffff;

function createColumns(capacity: number): Columns {
  return {
    serialId: new Int32Array(capacity),
    tradeId: new Int32Array(capacity),
    placeId: new Int32Array(capacity),
    attributes: new Int32Array(capacity),
    x: new Int32Array(capacity),
    y: new Int32Array(capacity),
    z: new Int32Array(capacity),
  };
}

/** Entries in name order, stored by column. The entries of one firm are adjacent. */
export class EntryTable {
  length = 0;
  columns = createColumns(0);

  get capacity(): number {
    return this.columns.serialId.length;
  }

  reserveCapacity(entryCount: number): void {
    if (entryCount <= this.capacity) return;
    const columns = createColumns(Math.ceil(entryCount * GROWTH_FACTOR));
    for (const name of Object.keys(columns) as (keyof Entry)[]) {
      columns[name].set(this.columns[name]);
    }
    this.columns = columns;
  }

  appendEntry(entry: Entry): void {
    this.reserveCapacity(this.length + 1);
    this.writeEntry(this.length, entry);
    this.length += 1;
  }

  removeFirms(serialIds: number[]): void {
    const positions = this.findPositions(serialIds);
    for (const column of Object.values(this.columns)) {
      positions.forEach((position, removedCount) => {
        const end = positions[removedCount + 1] ?? this.length;
        column.copyWithin(position - removedCount, position + 1, end);
      });
    }
    this.length -= positions.length;
  }

  /** Inserts each run of entries after the firm that is its key, or first for the key null. */
  insertRuns(runsByPredecessor: Map<number | null, Entry[]>): void {
    const { serialId } = this.columns;
    const predecessorIds = [...runsByPredecessor.keys()].filter((id) => id !== null);
    const runStarts = this.findPositions(predecessorIds)
      .map((position) => position + 1)
      .filter((start) => start === this.length || serialId[start] !== serialId[start - 1]);
    const insertions = [0, ...runStarts].flatMap((position) => {
      const run = runsByPredecessor.get(position === 0 ? null : serialId[position - 1]!) ?? [];
      return run.map((entry) => ({ position, entry }));
    });

    this.reserveCapacity(this.length + insertions.length);
    const columns = Object.values(this.columns);
    // Backwards, so that every stored entry moves once.
    for (let index = insertions.length - 1; index >= 0; index -= 1) {
      const { position, entry } = insertions[index]!;
      const end = insertions[index + 1]?.position ?? this.length;
      for (const column of columns) column.copyWithin(position + index + 1, position, end);
      this.writeEntry(position + index, entry);
    }
    this.length += insertions.length;
  }

  private writeEntry(position: number, entry: Entry): void {
    const { columns } = this;
    columns.serialId[position] = entry.serialId;
    columns.tradeId[position] = entry.tradeId;
    columns.placeId[position] = entry.placeId;
    columns.attributes[position] = entry.attributes;
    columns.x[position] = entry.x;
    columns.y[position] = entry.y;
    columns.z[position] = entry.z;
  }

  private findPositions(serialIds: number[]): number[] {
    const serialIdSet = new Set(serialIds);
    // Testing the low bits first avoids a hash lookup for nearly every entry.
    const prefilter = new Uint8Array(PREFILTER_MASK + 1);
    for (const id of serialIds) prefilter[id & PREFILTER_MASK] = 1;

    const positions: number[] = [];
    for (let position = 0; position < this.length; position += 1) {
      const id = this.columns.serialId[position]!;
      if (prefilter[id & PREFILTER_MASK] && serialIdSet.has(id)) positions.push(position);
    }
    return positions;
  }
}
