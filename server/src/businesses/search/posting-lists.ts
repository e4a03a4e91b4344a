import type { EntryTable } from './entry-table';

// A posting repeats the fields that filters test, so that a scan reads memory in sequence.
export const POSITION_FIELD = 0;
export const PLACE_ID_FIELD = 1;
export const ATTRIBUTES_FIELD = 2;
export const POSTING_LENGTH = 3;

/** An inverted index of one column, over the entries that have `requiredFlags`. */
export class PostingLists {
  /** The list of an id is `postings` from `offsets[id]` up to `offsets[id + 1]`. */
  offsets: Int32Array = new Int32Array(1);
  postings = new Int32Array(0);

  constructor(
    private readonly columnName: 'tradeId' | 'placeId',
    private readonly requiredFlags = 0,
  ) {}

  countPostings(id: number): number {
    return (this.offsets[id + 1]! - this.offsets[id]!) / POSTING_LENGTH;
  }

  /** A counting sort of the entries by the column, whose ids are below `idCount`. */
  rebuildLists(entries: EntryTable, idCount: number): void {
    const ids = entries.columns[this.columnName].subarray(0, entries.length);
    const capacity = entries.capacity * POSTING_LENGTH;
    if (this.postings.length < capacity) this.postings = new Int32Array(capacity);

    const offsets = new Int32Array(idCount + 1);
    this.countEntries(ids, entries, idCount).forEach((count, id) => {
      offsets[id + 1] = offsets[id]! + count * POSTING_LENGTH;
    });
    this.offsets = offsets;
    this.writePostings(ids, entries);
  }

  private countEntries(ids: Int32Array, entries: EntryTable, idCount: number): Int32Array {
    const { requiredFlags } = this;
    const { attributes } = entries.columns;
    const counts = new Int32Array(idCount);
    for (let position = 0; position < ids.length; position += 1) {
      if ((attributes[position]! & requiredFlags) === requiredFlags) counts[ids[position]!]! += 1;
    }
    return counts;
  }

  private writePostings(ids: Int32Array, entries: EntryTable): void {
    const { postings, requiredFlags } = this;
    const { placeId, attributes } = entries.columns;
    const nextOffsets = this.offsets.slice();
    for (let position = 0; position < ids.length; position += 1) {
      if ((attributes[position]! & requiredFlags) !== requiredFlags) continue;
      const id = ids[position]!;
      const offset = nextOffsets[id]!;
      nextOffsets[id] = offset + POSTING_LENGTH;
      postings[offset + POSITION_FIELD] = position;
      postings[offset + PLACE_ID_FIELD] = placeId[position]!;
      postings[offset + ATTRIBUTES_FIELD] = attributes[position]!;
    }
  }
}
