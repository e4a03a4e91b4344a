/** One bit for each letter. Other characters share the letters' bits, which is merely less exact. */
function computeLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < maxBitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

/** Rules out most of a vocabulary with one integer test an item, before any text is compared. */
export class LetterFilter<Item> {
  private readonly items: Item[] = [];
  private readonly letterMasks: number[] = [];

  addItem(item: Item, spellings: string[]): void {
    this.items.push(item);
    this.letterMasks.push(computeLetterMask(spellings.join('')));
  }

  /** Finds the items that lack at most `maxMissingCount` letters of one of `typedSpellings`. */
  findCandidates(typedSpellings: string[], maxMissingCount: number): Item[] {
    const { items, letterMasks } = this;
    const candidates = new Set<Item>();
    for (const typedMask of typedSpellings.map(computeLetterMask)) {
      for (let index = 0; index < letterMasks.length; index += 1) {
        const missingLetters = typedMask & ~letterMasks[index]!;
        if (hasAtMostBits(missingLetters, maxMissingCount)) candidates.add(items[index]!);
      }
    }
    return [...candidates];
  }
}
