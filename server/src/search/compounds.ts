import { getWord, type Word } from './words';

/** Tells whether a folded spelling is a word. */
export type SpellingPredicate = (spelling: string) => boolean;

interface Split {
  head: string;
  tail: string;
  knownLength: number;
}

const MIN_COMPOUND_LENGTH = 7;
const MAX_COMPOUND_LENGTH = 50;
const MIN_PART_LENGTH = 3;
const MIN_LENGTH_BESIDE_UNKNOWN_PART = 4;

// Linking elements and plural endings alike: "Arbeits-", "Kunden-", "-verträge".
const ENDINGS = ['s', 'e', 'n', 'en', 'es', 'er'];

function findBaseForm(part: string, isKnown: SpellingPredicate): string | undefined {
  if (isKnown(part)) return part;
  return ENDINGS.filter((ending) => part.endsWith(ending))
    .map((ending) => part.slice(0, -ending.length))
    .find((form) => form.length >= MIN_PART_LENGTH && isKnown(form));
}

function splitAt(spelling: string, index: number, isKnown: SpellingPredicate): Split | null {
  const [head, tail] = [spelling.slice(0, index), spelling.slice(index)];
  const knownTail = findBaseForm(tail, isKnown);
  // A first part may drop its ending: "Miet-" is "Miete", "Förder-" is "Förderung".
  const restoredHeads = knownTail ? [`${head}e`, `${head}en`, `${head}ung`] : [];
  const knownHead = findBaseForm(head, isKnown) ?? restoredHeads.find(isKnown);

  const split = { head: knownHead ?? head, tail: knownTail ?? tail };
  if (knownHead && knownTail) return { ...split, knownLength: spelling.length };
  if (Math.min(split.head.length, split.tail.length) < MIN_LENGTH_BESIDE_UNKNOWN_PART) return null;
  const knownPart = knownHead ?? knownTail;
  return knownPart ? { ...split, knownLength: knownPart.length } : null;
}

/** Splits `word` where known words cover most of it. Returns `[word]` if none starts or ends it. */
export function splitCompound(word: Word, isKnown: SpellingPredicate): Word[] {
  if (word.key.length < MIN_COMPOUND_LENGTH || word.key.length > MAX_COMPOUND_LENGTH) return [word];
  let best: Split | undefined;
  for (const spelling of word.spellings.toReversed()) {
    for (let index = MIN_PART_LENGTH; index <= spelling.length - MIN_PART_LENGTH; index += 1) {
      const split = splitAt(spelling, index, isKnown);
      if (split && split.knownLength > (best?.knownLength ?? 0)) best = split;
    }
  }
  if (!best) return [word];
  return [best.head, best.tail].flatMap((part) =>
    isKnown(part) ? getWord(part) : splitCompound(getWord(part), isKnown),
  );
}
