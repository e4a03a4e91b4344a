import type { Term } from '../../search/readings';
import type { Hit } from './hits';
import type { Query } from './query';
import type { ValueMatch } from './value-matches';

/** A contact in a lower tier precedes all contacts in higher ones, whatever their scores. */
export const Tier = {
  exactName: 1,
  namePrefix: 2,
  topicOrKeyword: 3,
  departmentOrRole: 4,
  acrossFields: 5,
  loose: 6,
};

const LITERAL_KINDS: Hit['kind'][] = ['word', 'fragment'];
const ALL_KINDS: Hit['kind'][] = [...LITERAL_KINDS, 'loose'];

export function coversTerms(matches: ValueMatch[], terms: Term[], kinds = ALL_KINDS): boolean {
  return terms.every((term) =>
    matches.some(({ hits }) =>
      hits.some(({ kind, queryTerms }) => kinds.includes(kind) && queryTerms.includes(term)),
    ),
  );
}

/** A name must account for fillers too, so that "I need a grant" does not put Mr Grant first. */
function getNameTier(query: Query, match: ValueMatch): number {
  const nameTerms = query.terms.filter((term) => !query.titleTerms.includes(term));
  if (!coversTerms([match], nameTerms, LITERAL_KINDS)) return Tier.loose;

  const isExact = match.coverage === 1 && coversTerms([match], nameTerms, ['word']);
  return isExact ? Tier.exactName : Tier.namePrefix;
}

export function getValueTier(query: Query, match: ValueMatch): number {
  const { field } = match.value;
  if (field === 'name') return getNameTier(query, match);
  if (!coversTerms([match], query.requiredTerms, LITERAL_KINDS)) return Tier.loose;
  return field === 'topic' || field === 'keyword' ? Tier.topicOrKeyword : Tier.departmentOrRole;
}

/** For a contact none of whose values holds the whole query. */
export function getCombinedTier(query: Query, matches: ValueMatch[]): number {
  return coversTerms(matches, query.requiredTerms, LITERAL_KINDS) ? Tier.acrossFields : Tier.loose;
}
