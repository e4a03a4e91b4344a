import { foldText } from '../search/fold-text';
import { memoiseByText } from '../search/memoise';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

const SALUTATIONS = createWordSet(`
  mr mrs ms miss mx mister madam sir dame lord lady frau herr herrn mme mlle
`);

const PREFIX_TITLES = createWordSet(`
  dr ddr drin doctor doktor doktorin prof profin professor professorin mag mmag magister magistra
  ing ingenieur ingenieurin dipl dkfm kommr komr kommerzialrat kommerzialratin hofrat hofratin
`);

// Without a full stop these may be names: Phil, Nat, Pol.
const ABBREVIATED_PREFIX_TITLES = createWordSet(`
  univ priv doz dra dott dkff kfm kffr wirt wirtsch inf ass jur iur rer soc oec nat pol techn
  phil med habil hc mult lic mstr bmstr hr fr arch dir mgr stb rev cllr hon
`);

const SUFFIX_TITLES = createWordSet(`
  jr jnr sr snr mba emba msc bsc llm llb phd dphil mphil beng bakk mpa mim
  obe mbe cbe kc qc esq aca fca acca fcca cpa cfa cta ceng mcipd fcipd hons
`);

// Without their capitals or dots these are names: Di Marco, Lin Ma, Meng, Jun, Sen.
const CASE_SENSITIVE_PREFIX_TITLES = createWordSet('DI DIin DI.in RA RAin KR PD (FH)');
const CASE_SENSITIVE_SUFFIX_TITLES = createWordSet(`
  BA B.A. MA M.A. MAS M.A.S. MEng M.Eng. BEd B.Ed. MEd M.Ed. MD JD II III IV jun. sen.
`);

const PARTICLES = createWordSet(`
  von vom van der den de del della dei di da das dos do du la le ten ter te zu zur zum af
  el al bin ibn ben st
`);

const foldWord = memoiseByText((word) => foldText(word).replaceAll(/[^a-z]/g, ''));

export function isSalutation(word: string): boolean {
  return SALUTATIONS.has(foldWord(word));
}

export function isSuffixTitle(word: string): boolean {
  return CASE_SENSITIVE_SUFFIX_TITLES.has(word) || SUFFIX_TITLES.has(foldWord(word));
}

/** A compound title such as "Dipl.-Ing." or "Mag.(FH)" is known by its first abbreviation. */
export function isPrefixTitle(word: string): boolean {
  const [firstAbbreviation = ''] = word.split('.');
  const keys = [word, firstAbbreviation].map(foldWord);
  return (
    CASE_SENSITIVE_PREFIX_TITLES.has(word) ||
    keys.some((key) => PREFIX_TITLES.has(key)) ||
    (word.includes('.') && keys.some((key) => ABBREVIATED_PREFIX_TITLES.has(key)))
  );
}

export function isTitle(word: string): boolean {
  return isPrefixTitle(word) || isSuffixTitle(word);
}

export function isNameParticle(word: string): boolean {
  return PARTICLES.has(foldWord(word));
}
