export interface SeededRandom {
  /** Uniform in [0, 1). */
  getFraction(): number;
  /** Uniform in [0, limit). */
  getInteger(limit: number): number;
  isChosen(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Zipf-like: an item's probability falls with its index. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

// The Park-Miller generator. Its products stay below 2^53, so they are exact.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;
const ZIPF_OFFSET = 2;

export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  const getFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (limit: number): number => Math.floor(getFraction() * limit);
  return {
    getFraction,
    getInteger,
    isChosen: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)]!,
    pickSkewedItem: (items) => {
      const rank = ZIPF_OFFSET * (1 + items.length / ZIPF_OFFSET) ** getFraction();
      return items[Math.floor(rank) - ZIPF_OFFSET]!;
    },
  };
}
