import { splitCompound } from '../../search/compounds';
import { isFillerTerm, isFillerWord } from '../../search/filler-words';
import { type AnalysedText, analyseTokens, type Reading, type Term } from '../../search/readings';
import type { ConceptMention } from '../../search/thesaurus/thesaurus';
import { findCorrections } from '../../search/typos';
import { type Token, tokeniseText, type Word } from '../../search/words';
import { listTitles, parseNameParts } from '../name-parts';
import type { ContactIndex } from './contact-index';
import { selectTerms } from './text-analyser';
import { STRENGTH, TYPO_STRENGTH } from './weights';

export interface Query extends AnalysedText {
  /** The terms that are looked up in the index. The others only add to a match. */
  searchTerms: Term[];
  /** What a complete match covers: content words, and fillers that are part of a phrase. */
  requiredTerms: Term[];
  titleTerms: Term[];
  /** The family name, if the query were a name. */
  familyNameTerms: Term[];
  mentions: ConceptMention[];
}

// These bound the cost of a query.
const MAX_TOKEN_COUNT = 50;
const MAX_SEARCH_TERM_COUNT = 20;
const MAX_CORRECTED_WORD_COUNT = 4;

// The thesaurus is large enough to hold a near miss of many a short word: "hiking", "hiring".
const MIN_THESAURUS_EDIT_LENGTH = { slip: 5, oneEdit: 9, twoEdits: 10, doubtful: Infinity };

function startsIndexedWord({ names, subjects, thesaurus }: ContactIndex, word: Word): boolean {
  return (
    names.hasPrefix(word) ||
    subjects.hasPrefix(word) ||
    subjects.findForms(word).some((entry) => thesaurus.compareForms(word, entry.word) > 0)
  );
}

function splitQueryToken(index: ContactIndex, token: Token): Word[] {
  const { word } = token;
  const { en: englishSpellings, de: germanSpellings } = index.thesaurus.spellings;
  if (isFillerWord(token) || startsIndexedWord(index, word)) return [word];

  const isKnown = (spelling: string): boolean =>
    germanSpellings.has(spelling) || index.subjects.hasSpelling(spelling);
  const parts = splitCompound(word, isKnown);
  // "Übergeben" means more than "über" and "geben".
  if (parts.every((part) => isFillerWord({ word: part }))) return [word];
  // An English word such as "healthcare" splits only when all its parts are known.
  if (parts.every(({ key }) => isKnown(key))) return parts;
  return englishSpellings.has(word.key) ? [word] : parts;
}

function correctReading({ subjects, thesaurus }: ContactIndex, reading: Reading): Reading[] {
  const { word: typedWord, terms } = reading;
  const corrections = [
    ...findCorrections(subjects, typedWord).filter(({ word }) => !isFillerWord({ word })),
    ...findCorrections(thesaurus.lexicon, typedWord).filter(
      ({ kind }) => typedWord.key.length >= MIN_THESAURUS_EDIT_LENGTH[kind],
    ),
  ];
  const correctionByKey = new Map(
    corrections.map((correction) => [correction.word.key, correction]),
  );
  return [...correctionByKey.values()].map(({ word, kind }) => ({
    kind: 'corrected',
    word,
    terms,
    strength: TYPO_STRENGTH[kind],
  }));
}

/** A word is corrected only when neither the directory nor the thesaurus has it as typed. */
function createCorrectedReadings(index: ContactIndex, readings: Reading[]): Reading[] {
  return readings
    .filter(({ kind, terms }) => kind === 'typed' && !terms.every(isFillerTerm))
    .filter(({ word }) => !startsIndexedWord(index, word) && !index.thesaurus.hasWord(word))
    .sort((left, right) => right.word.key.length - left.word.key.length)
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .flatMap((reading) => correctReading(index, reading));
}

/** Joined fillers count only when they spell a word exactly: "in die" is not a form of "Indien". */
function isAccidentalJoin(
  { names, subjects, thesaurus }: ContactIndex,
  { kind, terms, word }: Reading,
): boolean {
  if (kind !== 'joined' || !terms.every(isFillerTerm)) return false;
  return ![names, subjects, thesaurus.lexicon].some((lexicon) => lexicon.hasSpelling(word.key));
}

/** Fillers and titles count as content only when the query has nothing else: "Will", "Mag". */
function selectContentTerms(terms: Term[], titleTerms: Term[], mentionedTerms: Term[]): Term[] {
  const untitledTerms = terms.filter((term) => !titleTerms.includes(term));
  const contentTerms = untitledTerms.filter((term) => !isFillerTerm(term));
  return [contentTerms, mentionedTerms, untitledTerms].find(({ length }) => length > 0) ?? terms;
}

/** An initial starts too many names to be worth looking up beside a longer word. */
function selectSearchTerms(contentTerms: Term[]): Term[] {
  const longerTerms = contentTerms.filter(({ word }) => word.key.length > 1);
  return (longerTerms.length > 0 ? longerTerms : contentTerms).slice(0, MAX_SEARCH_TERM_COUNT);
}

export function parseQuery(index: ContactIndex, text: string): Query {
  const analysis = analyseTokens(tokeniseText(text).slice(0, MAX_TOKEN_COUNT), {
    splitToken: (token) => splitQueryToken(index, token),
    canJoin: () => true,
  });
  const { terms } = analysis;
  const typedReadings = analysis.readings.filter((reading) => !isAccidentalJoin(index, reading));
  const readings = [...typedReadings, ...createCorrectedReadings(index, typedReadings)];
  const mentions = index.thesaurus.findMentions(
    readings.filter(({ strength }) => strength > STRENGTH.supporting),
  );
  const mentionedTerms = [...new Set(mentions.flatMap((mention) => mention.terms))];
  const titleTerms = selectTerms(terms, listTitles(text).join(' '));
  const contentTerms = selectContentTerms(terms, titleTerms, mentionedTerms);
  const searchTerms = selectSearchTerms(contentTerms);
  return {
    terms,
    readings: readings.filter((reading) =>
      reading.terms.some((term) => searchTerms.includes(term)),
    ),
    searchTerms,
    requiredTerms: [...new Set([...contentTerms, ...mentionedTerms])],
    titleTerms: titleTerms.filter((term) => !searchTerms.includes(term)),
    familyNameTerms: selectTerms(terms, parseNameParts({ name: text }).family),
    mentions,
  };
}
