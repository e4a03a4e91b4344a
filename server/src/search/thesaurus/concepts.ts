import type { SynonymGroups } from '@chamberline/contract/search';
import { type Language, LANGUAGES } from '../stems';
import businessLaw from './business-law.json' with { type: 'json' };
import businessLifeCycle from './business-life-cycle.json' with { type: 'json' };
import chamberServices from './chamber-services.json' with { type: 'json' };
import education from './education.json' with { type: 'json' };
import employment from './employment.json' with { type: 'json' };
import environment from './environment.json' with { type: 'json' };
import foreignTrade from './foreign-trade.json' with { type: 'json' };
import sectors from './sectors.json' with { type: 'json' };
import taxAndFinance from './tax-and-finance.json' with { type: 'json' };
import technology from './technology.json' with { type: 'json' };

/** `en` and `de` are comma-separated phrases that ask for the same advice. */
interface ConceptData extends Record<Language, string> {
  narrower?: ConceptData[];
}

export interface Concept {
  /** The language is null in the chamber's own groups. */
  labels: { text: string; language: Language | null }[];
  broader: Concept | null;
  narrower: Concept[];
}

const STARTER_DATA: ConceptData[] = [
  ...businessLaw,
  ...businessLifeCycle,
  ...chamberServices,
  ...education,
  ...employment,
  ...environment,
  ...foreignTrade,
  ...sectors,
  ...taxAndFinance,
  ...technology,
];

function flattenConcept(data: ConceptData, broader: Concept | null): Concept[] {
  const labels = LANGUAGES.flatMap((language) =>
    data[language].split(', ').map((text) => ({ text, language })),
  );
  const concept: Concept = { labels, broader, narrower: [] };
  broader?.narrower.push(concept);
  return [concept, ...(data.narrower ?? []).flatMap((child) => flattenConcept(child, concept))];
}

export function createConcepts(ownGroups: SynonymGroups): Concept[] {
  const ownConcepts = ownGroups.map((group) => ({
    labels: group.map((text) => ({ text, language: null })),
    broader: null,
    narrower: [],
  }));
  return [...STARTER_DATA.flatMap((data) => flattenConcept(data, null)), ...ownConcepts];
}

function listNeighbours({ broader, narrower }: Concept): Concept[] {
  return broader ? [broader, ...narrower] : narrower;
}

/** Returns the concepts one step away in the hierarchy, then those two steps away. */
export function listRelatedConcepts(concept: Concept): [near: Concept[], far: Concept[]] {
  const near = listNeighbours(concept);
  return [near, near.flatMap(listNeighbours).filter((other) => other !== concept)];
}
