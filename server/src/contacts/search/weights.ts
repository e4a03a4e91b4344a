import type { TypoKind } from '../../search/typos';
import type { Field } from './contact-index';

/** How far each kind of hit is trusted. An identical word has strength 1. */
export const STRENGTH = {
  subjectPrefix: 0.85,
  synonym: 0.8,
  translation: 0.74,
  infix: 0.7,
  namePrefix: 0.75,
  sameSound: 0.8,
  nearConcept: 0.65,
  farConcept: 0.55,
  /** Adds to a contact who is found anyway, and finds nobody by itself. */
  supporting: 0.35,
};

export const TYPO_STRENGTH: Record<TypoKind, number> = {
  slip: 0.8,
  oneEdit: 0.75,
  twoEdits: 0.62,
  doubtful: STRENGTH.supporting,
};

export const FIELD_WEIGHT: Record<Field, number> = {
  name: 1,
  topic: 1,
  keyword: 0.97,
  department: 0.8,
  role: 0.8,
};
