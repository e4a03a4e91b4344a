import type { SynonymGroups } from '@chamberline/contract/search';
import { splitCompound } from '../../search/compounds';
import { isFillerTerm, isFillerWord } from '../../search/filler-words';
import { memoiseByText } from '../../search/memoise';
import { type AnalysedText, analyseTokens, type Term } from '../../search/readings';
import { type ConceptMention, Thesaurus } from '../../search/thesaurus/thesaurus';
import { getWord, type Token, tokeniseText } from '../../search/words';
import { parseNameParts } from '../name-parts';
import { isNameParticle } from '../name-words';

export interface AnalysedValue extends AnalysedText {
  /** The terms that carry the meaning: not the titles of a name, nor the fillers of a topic. */
  mainTerms: Term[];
  familyNameTerms: Term[];
  mentions: ConceptMention[];
}

/** Analyses the directory's texts. Results are cached, so an analyser outlives an index. */
export interface TextAnalyser {
  thesaurus: Thesaurus;
  analyseName: (text: string) => AnalysedValue;
  analyseSubject: (text: string) => AnalysedValue;
}

/** Returns those of `terms` whose token also occurs in `text`. */
export function selectTerms(terms: Term[], text: string): Term[] {
  const keys = tokeniseText(text).map(({ word }) => word.key);
  return terms.filter(({ token }) => keys.includes(token.word.key));
}

function isHyphenated(text: string, left: Token, right: Token): boolean {
  return /^\S$/.test(text.slice(left.end, right.start));
}

function analyseName(text: string): AnalysedValue {
  const { terms, readings } = analyseTokens(tokeniseText(text), {
    splitToken: ({ word }) => [word],
    canJoin: (left, right) => isHyphenated(text, left, right) || isNameParticle(left.word.text),
  });
  const { given, family } = parseNameParts({ name: text });
  const mainTerms = selectTerms(terms, `${given} ${family}`);
  return { terms, readings, mainTerms, familyNameTerms: selectTerms(terms, family), mentions: [] };
}

export function createTextAnalyser(ownGroups: SynonymGroups): TextAnalyser {
  const thesaurus = new Thesaurus(ownGroups);
  const { en: englishSpellings, de: germanSpellings } = thesaurus.spellings;

  // English words are left whole: "membership" has nothing to do with ships.
  const splitGermanWord = memoiseByText((text) => {
    const word = getWord(text);
    if (englishSpellings.has(word.key)) return [word];
    return splitCompound(word, (spelling) => germanSpellings.has(spelling));
  });

  function analyseSubject(text: string): AnalysedValue {
    const tokens = tokeniseText(text);
    const { terms, readings } = analyseTokens(tokens, {
      splitToken: (token) =>
        isFillerWord(token) ? [token.word] : splitGermanWord(token.word.text),
      canJoin: (left, right) => tokens.length === 2 || isHyphenated(text, left, right),
    });
    const mentions = thesaurus.findMentions(readings);
    const contentTerms = terms.filter(
      (term) => !isFillerTerm(term) || mentions.some((mention) => mention.terms.includes(term)),
    );
    const mainTerms = contentTerms.length > 0 ? contentTerms : terms;
    return { terms, readings, mainTerms, familyNameTerms: [], mentions };
  }

  return {
    thesaurus,
    analyseName: memoiseByText(analyseName),
    analyseSubject: memoiseByText(analyseSubject),
  };
}
