import { foldText } from './fold-text';
import { collapseDoubleLetters } from './typos';

/**
 * Maps a pattern of letters to its sound. The first pattern that matches wins. S is the sound in
 * "shoe" and "church", Y that in "eye", and W that in "how".
 */
type SoundRules = Record<string, string>;

const COMMON_RULES: SoundRules = {
  '^ma?c(?:k|c)?(?=[^aeiouhy]|(?<=c[ck]|^mc))': 'mak',
  'chs|x': 'ks',
  '[td]?sch|t?ch|sh|zh|d[žj]|[čćçšşșśžżđ]': 'S',
  'p[hf]|[vw]': 'f',
  'th|dt|d$': 't',
  'ts|t?z|c(?=[eiy])': 's',
  '[cq]|g(?=t|$)': 'k',
  'b(?=t|$)': 'p',
  '(?<=.)h|e(?=[lnr]$)': '',
  '[jy]': 'i',
};

const ENGLISH_RULES: SoundRules = {
  '^k(?=n)|^w(?=r)|(?<=m)[bp](?=s|$)|(?<=[ao])l(?=m)': '',
  // Unstressed final vowels: Clarke, Hughes, Allan, Graham.
  '(?<=[aeiouy].*[^aeiouy])(?:e$|[aeiouy](?=(?:[lmnrs]|ll|nn|tt?)e?$))': '',
  '(?:[eiuy]|ea)r(?![aeiouyr])': 'er',
  'eigh|e[aeiy]|ie': 'i',
  'igh|uy': 'i',
  'a[eiy]': 'a',
  'a[uw]|o[ae]|ow$': 'o',
  'o[uw]': 'W',
  'oo|ew|ue': 'u',
  '(?<=[aeiou])gh': '',
  'ch(?=[lr])': 'k',
  'j|d?ge(?=o|$)|d?g(?=[eiy])': 'S',
};

const GERMAN_RULES: SoundRules = {
  '[ae][ijy]': 'Y',
  au: 'W',
  'eu|äu': 'oi',
  'ä|ae|ö|oe': 'e',
  'ü|ue|ie': 'i',
  'oi(?=g)|ow$': 'o',
  '^ch(?=[alor])': 'k',
  qu: 'kf',
};

const GAELIC_RULES: SoundRules = {
  '^se[aá]': 'So',
  '^s(?=i[aon]|[eé][ao])': 'S',
  '[bm]h': 'f',
  '(?<=.)[dg]h': '',
  'aoi|ia|io': 'i',
  '^c|ch': 'k',
  eoi: 'o',
  '(?<=l)eo': 'W',
  'éa?': 'a',
};

const EASTERN_EUROPEAN_RULES: SoundRules = {
  'c[sz]|sz|zs|rz|gy|(?<=i)c$|^c(?=[ae])': 'S',
  ř: 'rS',
  ł: 'f',
  ğ: '',
  'c(?!h)': 's',
};

const ROMANCE_RULES: SoundRules = {
  'e?au(?:lt$|[dtx]$)?': 'o',
  ou: 'u',
  'oi(?:[sx]$)?': 'fa',
  'qu|c?ch(?=[ei])': 'k',
  'gu(?=[ei])': 'g',
  gn: 'ni',
  'gli?(?=[aeio])': 'li',
  '(?:[cs]?c|g?g)(?:i(?=[aou])|(?=[ei]))|j': 'S',
  ç: 's',
  '(?<=[^aeiou])e$|(?<=[eo]|[ao]n)[dt]$': '',
};

function createRespeller(languageRules: SoundRules): (name: string) => string {
  const rules = [...Object.entries(languageRules), ...Object.entries(COMMON_RULES)];
  const pattern = new RegExp(rules.map(([letters]) => `(${letters})`).join('|'), 'g');
  const getSound = (letters: string, ...groups: unknown[]): string =>
    rules[groups.indexOf(letters)]?.[1] ?? letters;
  return (name) =>
    collapseDoubleLetters(name.replace(pattern, getSound).replace(/\P{ASCII}+/gu, foldText));
}

const HEARD_RESPELLERS = [ENGLISH_RULES, GERMAN_RULES].map(createRespeller);
const NATIVE_RESPELLERS = [GAELIC_RULES, EASTERN_EUROPEAN_RULES, ROMANCE_RULES].map(
  createRespeller,
);

/** The sounds that a speaker of English or German may have meant by the lower-case `name`. */
export function respellHeardName(name: string): string[] {
  return [...new Set(HEARD_RESPELLERS.map((respell) => respell(name)))];
}

/** The sounds that the lower-case `name` may have, since its language is unknown. */
export function respellWrittenName(name: string): string[] {
  return [...new Set([...HEARD_RESPELLERS, ...NATIVE_RESPELLERS].map((respell) => respell(name)))];
}
