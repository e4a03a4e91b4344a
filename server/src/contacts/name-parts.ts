import type { NameParts } from '@chamberline/contract/contacts';
import { isNameParticle, isPrefixTitle, isSalutation, isSuffixTitle, isTitle } from './name-words';

type PersonalName = Pick<NameParts, 'given' | 'family'>;

interface NameRecord {
  name: string;
  givenName?: string;
  familyName?: string;
}

// A space is optional between "Dr." and a name, but "Ph.D." and "Dipl.-Ing." are one word each.
const WORD_BOUNDARY = /\s+|(?<=\p{Ll}\.)(?=\p{Lu}\p{Ll}{2})/u;

function splitWords(text: string): string[] {
  return text.split(WORD_BOUNDARY).filter(Boolean);
}

function countLeadingWords(words: string[], predicate: (word: string) => boolean): number {
  const index = words.findIndex((word) => !predicate(word));
  return index === -1 ? words.length : index;
}

/** After a full name and a comma, any abbreviation in capitals is a qualification: "CIPD". */
function isSuffixSegment(words: string[], nameWords: string[]): boolean {
  if (nameWords.length > 1 && words.every((word) => /^[A-Z]{3,}$/.test(word))) return true;
  return nameWords.length > 0 && words.some(isSuffixTitle) && words.every(isTitle);
}

/** The family name is the last word, or starts at the first particle: "Jan van der Berg". */
function splitGivenFirst(words: string[]): PersonalName {
  // A capitalised first word is a given name: "Ben Schmidt".
  const particleIndex = words.findIndex(
    (word, index) => isNameParticle(word) && (index > 0 || /^\p{Ll}/u.test(word)),
  );
  const familyIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return {
    given: words.slice(0, familyIndex).join(' '),
    family: words.slice(familyIndex).join(' '),
  };
}

/** Particles after the given name belong to the family name: "Berg, Jan van der". */
function splitFamilyFirst(familyWords: string[], otherWords: string[]): PersonalName {
  const particleCount = countLeadingWords(otherWords.slice(1).toReversed(), isNameParticle);
  const givenCount = otherWords.length - particleCount;
  return {
    given: otherWords.slice(0, givenCount).join(' '),
    family: [...otherWords.slice(givenCount), ...familyWords].join(' '),
  };
}

/** When staff give only one part, the other is what remains of the name. */
function splitByKnownParts(words: string[], givenName: string, familyName: string): PersonalName {
  const knownWords = splitWords(`${givenName} ${familyName}`);
  const remainder = words.filter((word) => !knownWords.includes(word)).join(' ');
  return { given: givenName || remainder, family: familyName || remainder };
}

/** Returns the titles and salutations anywhere in `text`. */
export function listTitles(text: string): string[] {
  return splitWords(text.replaceAll(',', ' ')).filter(
    (word) => isTitle(word) || isSalutation(word),
  );
}

/** Splits a display name into the components of a vCard's N property. */
export function parseNameParts({ name, givenName = '', familyName = '' }: NameRecord): NameParts {
  const prefixes: string[] = [];
  const suffixes: string[] = [];
  const segments: string[][] = [];

  for (const words of name.split(',').map(splitWords)) {
    if (isSuffixSegment(words, segments.flat())) {
      suffixes.push(...words);
      continue;
    }
    const prefixCount = countLeadingWords(
      words,
      (word) => isPrefixTitle(word) || isSalutation(word),
    );
    // The first segment always keeps a word, because "Herr" and "Lord" are family names too.
    const keptCount = segments.length === 0 ? 1 : 0;
    prefixes.push(...words.splice(0, Math.min(prefixCount, words.length - keptCount)));

    const trailingCount = countLeadingWords(words.slice(1).toReversed(), isTitle);
    const trailingTitles = words.splice(words.length - trailingCount);
    const trailingPrefixCount = countLeadingWords(trailingTitles, (word) => !isSuffixTitle(word));
    prefixes.push(...trailingTitles.slice(0, trailingPrefixCount));
    suffixes.push(...trailingTitles.slice(trailingPrefixCount));
    if (words.length > 0) segments.push(words);
  }

  const titles = { prefix: prefixes.join(' '), suffix: suffixes.join(' ') };
  const [firstSegment = [], ...otherSegments] = segments;
  if (givenName || familyName) {
    return { ...titles, ...splitByKnownParts(segments.flat(), givenName, familyName) };
  }
  if (otherSegments.length > 0) {
    return { ...titles, ...splitFamilyFirst(firstSegment, otherSegments.flat()) };
  }
  return { ...titles, ...splitGivenFirst(firstSegment) };
}
