import type { ContactMatch, ContactResultList } from '@chamberline/contract/contacts';
import { paginateItems } from '@chamberline/contract/lists';
import type { RankedContact } from './ranking';
import { Tier } from './tiers';
import type { ValueMatch } from './value-matches';

function listHighlights({ value, hits }: ValueMatch): ContactMatch['highlights'] {
  const highlights: ContactMatch['highlights'] = [];
  let previousTokenIndex = -Infinity;
  for (const term of value.analysis.terms) {
    if (!hits.some(({ valueTerms }) => valueTerms.includes(term))) continue;
    const { start, end } = term.token;
    const previous = highlights.at(-1);
    if (previous && term.tokenIndex <= previousTokenIndex + 1) previous.end = end;
    else highlights.push({ start, end });
    previousTokenIndex = term.tokenIndex;
  }
  return highlights;
}

function describeMatch(match: ValueMatch): ContactMatch {
  return { field: match.value.field, text: match.value.text, highlights: listHighlights(match) };
}

export function createResultList(results: RankedContact[], page: number): ContactResultList {
  const list = paginateItems(results, page);
  const items = list.items.map(({ contact, matches: [bestMatch] }) => ({
    ...contact,
    match: bestMatch ? describeMatch(bestMatch) : null,
  }));
  return { ...list, items, approximate: results[0]?.tier === Tier.loose };
}
