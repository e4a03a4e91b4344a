const BITS_PER_WORD = 32;

/** An inverted index of one column: the ascending positions at which each id occurs. */
export class PostingLists {
  /** The list of an id is `positions` from `offsets[id]` up to `offsets[id + 1]`. */
  private offsets = new Int32Array(1);
  private positions = new Int32Array(0);
  private bitset = new Int32Array(0);

  /** Runs a counting sort on the first `entryCount` ids of `column`, all below `idCount`. */
  rebuildLists(column: Int32Array, entryCount: number, idCount: number): void {
    if (this.positions.length !== column.length) {
      this.positions = new Int32Array(column.length);
      this.bitset = new Int32Array(Math.ceil(column.length / BITS_PER_WORD));
    }
    const { positions } = this;
    const offsets = new Int32Array(idCount + 1);
    for (let position = 0; position < entryCount; position += 1) offsets[column[position]!]! += 1;
    for (let id = 1; id <= idCount; id += 1) offsets[id]! += offsets[id - 1]!;
    for (let position = entryCount - 1; position >= 0; position -= 1) {
      const id = column[position]!;
      offsets[id]! -= 1;
      positions[offsets[id]!] = position;
    }
    this.offsets = offsets;
  }

  countPositions(ids: number[]): number {
    return ids.reduce((count, id) => count + this.offsets[id + 1]! - this.offsets[id]!, 0);
  }

  /** Returns the ascending positions of the distinct `ids`, in an array that the caller owns. */
  mergePositions(ids: number[]): Int32Array {
    const { offsets, positions, bitset } = this;
    if (ids.length === 1) return positions.slice(offsets[ids[0]!], offsets[ids[0]! + 1]);

    bitset.fill(0);
    for (const id of ids) {
      for (let offset = offsets[id]!; offset < offsets[id + 1]!; offset += 1) {
        const position = positions[offset]!;
        bitset[Math.floor(position / BITS_PER_WORD)]! |= 1 << (position % BITS_PER_WORD);
      }
    }
    const merged = new Int32Array(this.countPositions(ids));
    let mergedCount = 0;
    for (let wordIndex = 0; wordIndex < bitset.length; wordIndex += 1) {
      for (let word = bitset[wordIndex]!; word !== 0; word &= word - 1) {
        const lowestBitIndex = BITS_PER_WORD - 1 - Math.clz32(word & -word);
        merged[mergedCount] = wordIndex * BITS_PER_WORD + lowestBitIndex;
        mergedCount += 1;
      }
    }
    return merged;
  }
}
