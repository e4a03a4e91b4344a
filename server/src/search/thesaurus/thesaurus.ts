import type { SynonymGroups } from '@chamberline/contract/search';
import { GERMAN_FILLER_WORDS } from '../filler-words';
import { foldSpellings } from '../fold-text';
import { InflectedLexicon } from '../lexicon';
import type { Reading, Term } from '../readings';
import { type Language, LANGUAGES } from '../stems';
import { compareWords, tokeniseText, type Word } from '../words';
import { type Concept, createConcepts } from './concepts';
import interchangeableWords from './interchangeable-words.json' with { type: 'json' };

interface Phrase {
  concept: Concept;
  language: Language | null;
  /** The word that the phrase is indexed under. */
  keyWord: Word;
  otherWords: Word[];
}

/** An occurrence of a concept in a query or in a contact's text. */
export interface ConceptMention {
  concept: Concept;
  language: Language | null;
  terms: Term[];
  strength: number;
}

const INTERCHANGED_SIMILARITY = 0.9;
const MAX_TOKEN_DISTANCE = 5;

const CONNECTIVES = new Set('a an the and of to for at und der die das vom bei mit'.split(' '));

const GROUP_BY_SPELLING = new Map(
  interchangeableWords.flatMap((group) =>
    group
      .split(' ')
      .flatMap(foldSpellings)
      .map((spelling) => [spelling, group]),
  ),
);

function compareToPhraseWord(phrase: Phrase, phraseWord: Word, reading: Reading): number {
  const languages = phrase.language ? [phrase.language] : LANGUAGES;
  const similarity = compareWords(phraseWord, reading.word, languages);
  if (similarity > 0) return similarity * reading.strength;
  const group = GROUP_BY_SPELLING.get(phraseWord.key);
  const isInterchangeable = group && group === GROUP_BY_SPELLING.get(reading.word.key);
  return isInterchangeable ? INTERCHANGED_SIMILARITY * reading.strength : 0;
}

function canExtend(terms: Term[], reading: Reading): boolean {
  return reading.terms.every(
    (term) =>
      !terms.includes(term) &&
      terms.some(({ tokenIndex }) => Math.abs(tokenIndex - term.tokenIndex) <= MAX_TOKEN_DISTANCE),
  );
}

/** A phrase matches when all its words occur close together, in any order. */
function matchPhrase(phrase: Phrase, keyReading: Reading, readings: Reading[]): ConceptMention[] {
  const terms = [...keyReading.terms];
  let strength = compareToPhraseWord(phrase, phrase.keyWord, keyReading);
  if (strength === 0) return [];
  for (const word of phrase.otherWords) {
    const reading = readings.find(
      (other) => compareToPhraseWord(phrase, word, other) > 0 && canExtend(terms, other),
    );
    if (!reading) return [];
    terms.push(...reading.terms);
    strength = Math.min(strength, compareToPhraseWord(phrase, word, reading));
  }
  return [{ concept: phrase.concept, language: phrase.language, terms, strength }];
}

/** "Fire safety" supersedes "fire". Nothing supersedes one of the chamber's own phrases. */
function isSuperseded(mention: ConceptMention, other: ConceptMention): boolean {
  if (mention.language === null) return false;
  const isBetter = other.terms.length > mention.terms.length || other.strength > mention.strength;
  return isBetter && mention.terms.every((term) => other.terms.includes(term));
}

/** The starter concepts and the chamber's own synonym groups. */
export class Thesaurus {
  readonly lexicon = new InflectedLexicon<Phrase>();
  readonly spellings: Record<Language, Set<string>> = {
    en: new Set(),
    de: new Set(GERMAN_FILLER_WORDS),
  };

  constructor(readonly ownGroups: SynonymGroups) {
    for (const concept of createConcepts(ownGroups)) {
      for (const { text, language } of concept.labels) this.addPhrase(concept, text, language);
    }
  }

  hasWord(word: Word): boolean {
    return this.lexicon.findForms(word).some((entry) => this.compareForms(word, entry.word) > 0);
  }

  /** An English word takes no German ending: "flower" is not "flow", nor "Rente" "rent". */
  compareForms(typed: Word, indexed: Word): number {
    const { en, de } = this.spellings;
    const isEnglish = en.has(indexed.key) && !de.has(indexed.key);
    if (isEnglish && de.has(typed.key) && !en.has(typed.key)) return 0;
    return compareWords(typed, indexed, isEnglish ? ['en'] : LANGUAGES);
  }

  findMentions(readings: Reading[]): ConceptMention[] {
    const mentions = readings.flatMap((reading) =>
      this.lexicon
        .findForms(reading.word)
        .flatMap(({ postings }) => postings)
        .flatMap((phrase) => matchPhrase(phrase, reading, readings)),
    );
    return mentions.filter((mention) => !mentions.some((other) => isSuperseded(mention, other)));
  }

  private addPhrase(concept: Concept, text: string, language: Language | null): void {
    const words = tokeniseText(text)
      .filter(({ word, isAcronym }) => isAcronym || !CONNECTIVES.has(word.key))
      .map(({ word }) => word);
    for (const word of words) {
      this.lexicon.addWord(word);
      if (language) word.spellings.forEach((spelling) => this.spellings[language].add(spelling));
    }
    const keyWord = words.find(({ key }) => !GROUP_BY_SPELLING.has(key)) ?? words[0];
    if (!keyWord) return;
    const otherWords = words.toSpliced(words.indexOf(keyWord), 1);
    this.lexicon.addWord(keyWord).postings.push({ concept, language, keyWord, otherWords });
  }
}
