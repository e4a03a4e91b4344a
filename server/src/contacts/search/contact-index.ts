import type { Contact, ContactMatch } from '@chamberline/contract/contacts';
import { isStopWord } from '../../search/filler-words';
import { InflectedLexicon, Lexicon } from '../../search/lexicon';
import { appendValue } from '../../search/multimap';
import { getWrittenPronunciation, type Pronunciation } from '../../search/phonetics';
import type { Reading } from '../../search/readings';
import type { Concept } from '../../search/thesaurus/concepts';
import type { ConceptMention, Thesaurus } from '../../search/thesaurus/thesaurus';
import type { AnalysedValue, TextAnalyser } from './text-analyser';

export type Field = ContactMatch['field'];

/** One distinct text of a field. It is matched once, however many contacts share it. */
export interface FieldValue {
  field: Field;
  text: string;
  analysis: AnalysedValue;
  contactIndexes: number[];
}

export interface Posting {
  value: FieldValue;
  reading: Reading;
}

export interface ContactIndex {
  /** Sorted by id, which breaks ties. */
  contacts: Contact[];
  thesaurus: Thesaurus;
  names: Lexicon<Posting>;
  /** The words of topics, keywords, departments and roles. */
  subjects: InflectedLexicon<Posting>;
  namesByPhoneticCode: Map<string, { pronunciation: Pronunciation; postings: Posting[] }[]>;
  mentionsByConcept: Map<Concept, { value: FieldValue; mention: ConceptMention }[]>;
}

const FIELD_READERS: [Field, (contact: Contact) => string[]][] = [
  ['name', ({ name }) => [name]],
  ['topic', ({ topics }) => topics],
  ['keyword', ({ keywords }) => keywords],
  ['department', ({ department }) => [department]],
  ['role', ({ role }) => [role]],
];

function addName(index: ContactIndex, value: FieldValue): void {
  const { readings, mainTerms } = value.analysis;
  for (const reading of readings) {
    if (!reading.terms.every((term) => mainTerms.includes(term))) continue;
    index.names.addWord(reading.word).postings.push({ value, reading });
  }
}

function addSubject(index: ContactIndex, value: FieldValue): void {
  for (const reading of value.analysis.readings) {
    if (reading.terms.every(({ token }) => isStopWord(token))) continue;
    index.subjects.addWord(reading.word).postings.push({ value, reading });
  }
  for (const mention of value.analysis.mentions) {
    appendValue(index.mentionsByConcept, mention.concept, { value, mention });
  }
}

function addPronunciations(index: ContactIndex): void {
  for (const { word, postings } of index.names.entryByText.values()) {
    const pronunciation = getWrittenPronunciation(word.text);
    const name = { pronunciation, postings };
    for (const code of pronunciation.codes) appendValue(index.namesByPhoneticCode, code, name);
  }
}

export function buildContactIndex(contacts: Contact[], analyser: TextAnalyser): ContactIndex {
  const index: ContactIndex = {
    contacts,
    thesaurus: analyser.thesaurus,
    names: new Lexicon(),
    subjects: new InflectedLexicon(),
    namesByPhoneticCode: new Map(),
    mentionsByConcept: new Map(),
  };
  for (const [field, readTexts] of FIELD_READERS) {
    const indexesByText = new Map<string, number[]>();
    for (const [contactIndex, contact] of contacts.entries()) {
      for (const text of new Set(readTexts(contact))) {
        appendValue(indexesByText, text, contactIndex);
      }
    }
    const analyseText = field === 'name' ? analyser.analyseName : analyser.analyseSubject;
    const addValue = field === 'name' ? addName : addSubject;
    for (const [text, contactIndexes] of indexesByText) {
      addValue(index, { field, text, contactIndexes, analysis: analyseText(text) });
    }
  }
  addPronunciations(index);
  return index;
}
