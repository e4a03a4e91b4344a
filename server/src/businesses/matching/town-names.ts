import { foldSpellings, foldText } from '../../search/fold-text';

const PREPOSITIONS = 'am an auf bei beim im in ob unter vor by near on under upon'.split(' ');
const CONNECTIVES = new Set([...PREPOSITIONS, ...'dem den der the a b d i o v'.split(' ')]);
/** A hyphen after one of these is inside the name, as in "Neu-Ulm". */
const NAME_PREFIXES = `alt außer bad bayrisch deutsch gross groß hinter hoch inner klein kroatisch
  maria markt mitter neu nieder ober saint sankt st st\\. unter vorder windisch`.split(/\s+/);
const QUALIFIER_START = new RegExp(
  [
    String.raw`\s*[,(/]`,
    String.raw`\s+(\d|[-–]\s|[abiov]\.|(${PREPOSITIONS.join('|')})\s)`,
    String.raw`(?<!(^|\s)(${NAME_PREFIXES.join('|')}))-`,
  ].join('|'),
  'i',
);

/** "Frankfurt am Main" has the base "Frankfurt" and the qualifier " am Main". */
export function splitQualifier(town: string): { base: string; qualifier: string } {
  const qualifierStart = town.search(QUALIFIER_START);
  const base = town.slice(0, qualifierStart);
  const qualifier = town.slice(qualifierStart);
  const isDoubledName = qualifier === `-${base}`;
  return qualifierStart > 0 && !isDoubledName ? { base, qualifier } : { base: town, qualifier: '' };
}

/** True for " am Main" and " (Saale)", which tell namesakes apart; false for a city's district. */
export function hasLocator(town: string): boolean {
  return /^\s*[^\s,\d–-]/.test(splitQualifier(town).qualifier);
}

function expandAbbreviations(foldedText: string): string {
  return foldedText.replace(/\b(st|skt|saint)[.\s-]/g, 'sankt ').replace(/\bwr[.\s]/g, 'wiener ');
}

/** The folded words of each spelling of `text`. An abbreviated word keeps its full stop. */
export function listWordSpellings(text: string): string[][] {
  return foldSpellings(text).map(
    (spelling) => expandAbbreviations(spelling.replaceAll("'", '')).match(/[a-z\d]+\.?/g) ?? [],
  );
}

export function joinWords(words: string[], separator: '' | ' '): string {
  return words.join(separator).replaceAll('.', '');
}

/** Each spelling of `text` as folded words between single spaces. */
export function listSpellings(text: string): string[] {
  return listWordSpellings(text)
    .map((words) => joinWords(words, ' '))
    .filter((spelling) => spelling !== '');
}

/** As `listSpellings`, for text that may end within a word. */
export function listPrefixSpellings(text: string): string[] {
  return foldText(text) === 'st' ? ['st', 'sankt'] : listSpellings(text);
}

function dropConnectives(words: string[]): string[] {
  return words.filter(
    (word, index) => !CONNECTIVES.has(joinWords([word], '')) || index === words.length - 1,
  );
}

/** "m." abbreviates "main", and "ts" abbreviates "taunus". */
function isAbbreviationOf(shortWord: string, word: string): boolean {
  if (!/^[a-z]+\.$|^[b-df-hj-np-tv-z]+$/.test(shortWord) || shortWord[0] !== word[0]) return false;
  const letters = joinWords([shortWord], '');
  let matchedCount = 0;
  for (const letter of word) if (letter === letters[matchedCount]) matchedCount += 1;
  return matchedCount === letters.length;
}

/** "am Main", "a. M.", "/Main" and "(Main)" are one qualifier. */
export function isSameQualifier(typedWords: string[], qualifier: string): boolean {
  const typed = dropConnectives(typedWords);
  return listWordSpellings(qualifier).some((storedWords) => {
    const stored = dropConnectives(storedWords);
    return (
      joinWords(stored, '') === joinWords(typed, '') ||
      joinWords(storedWords, '') === joinWords(typedWords, '') ||
      (stored.length === typed.length &&
        stored.every((word, index) => {
          const typedWord = typed[index]!;
          return (
            word === typedWord ||
            isAbbreviationOf(word, typedWord) ||
            isAbbreviationOf(typedWord, word)
          );
        }))
    );
  });
}

/** "Andritz" is part of ",12.Bez.:Andritz". */
export function isPartOfQualifier(typedWords: string[], qualifier: string): boolean {
  const prefixes = dropConnectives(typedWords).map((word) => joinWords([word], ''));
  return listWordSpellings(qualifier).some((storedWords) =>
    prefixes.every((prefix) => storedWords.some((word) => word.startsWith(prefix))),
  );
}
