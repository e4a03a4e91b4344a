import type { ContactIndex } from './contact-index';
import type { Hit } from './hits';
import { findNameHits } from './name-hits';
import { parseQuery, type Query } from './query';
import { rankContacts, type RankedContact } from './ranking';
import { computeMinEvidence } from './restraint';
import { scoreMatches } from './scores';
import { findSubjectHits } from './subject-hits';
import { groupHitsByValue, requireQuotedTerms } from './value-matches';

function followsTitle({ titleTerms }: Query, { queryTerms }: Hit): boolean {
  return titleTerms.some(({ tokenIndex }) => tokenIndex + 1 === queryTerms[0]?.tokenIndex);
}

function findHits(index: ContactIndex, query: Query): Hit[] {
  const subjectHits = findSubjectHits(index, query);
  if (query.titleTerms.length === 0) {
    const isAboutSubject =
      subjectHits.some(({ kind }) => kind === 'word') ||
      query.mentions.some(({ strength }) => strength === 1);
    return subjectHits.concat(findNameHits(index, query, isAboutSubject));
  }
  // "Frau Zoll" asks for a person, if there is one of such a name.
  const nameHits = findNameHits(index, query, false);
  const namesPerson = nameHits.some((hit) => followsTitle(query, hit));
  return nameHits.concat(subjectHits.filter((hit) => !namesPerson || !followsTitle(query, hit)));
}

/** Returns the contacts that match `text`, best first. docs/search.md states the rules. */
export function searchContacts(index: ContactIndex, text: string): RankedContact[] {
  const parsedQuery = parseQuery(index, text);
  const hits = findHits(index, parsedQuery);
  const matches = groupHitsByValue(parsedQuery, hits);
  const query = requireQuotedTerms(parsedQuery, matches);
  const minEvidence = computeMinEvidence(query, hits, index.thesaurus);
  return rankContacts(index.contacts, query, scoreMatches(query, matches), minEvidence);
}
