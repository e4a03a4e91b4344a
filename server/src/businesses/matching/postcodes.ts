import { foldText } from '../../search/fold-text';

const COUNTRY_PREFIX = /^([a-z]{1,3}\s*[-–]|a|at|ch|d|de|fl|i|it)\s*(?=\d{4})/i;
/** "SW1A 1AA" and "110 00" have two words. */
const POSTCODE_WORD_COUNTS = [2, 1];

export interface PostcodeQuery {
  postcode: string;
  town: string;
}

/** "A-4020" gives "4020", and "SW1A 1AA" gives "sw1a1aa". */
export function normalisePostcode(postcode: string): string {
  return foldText(postcode.replace(COUNTRY_PREFIX, '')).replace(/[^a-z\d]/g, '');
}

/** The leading characters that the postcodes of one town usually share. */
export function getPostcodeArea(postcode: string): string {
  const normalised = normalisePostcode(postcode);
  // Four-digit systems give a town one code or a few; longer ones give a city hundreds.
  return normalised.slice(0, normalised.length <= 4 ? 3 : 2);
}

/** Lists the ways to read `text` as a postcode before or after a town, longest postcode first. */
export function listPostcodeQueries(text: string): PostcodeQuery[] {
  if (!/\d/.test(text)) return [];
  const words = text.replace(COUNTRY_PREFIX, '').match(/\d{4,}|[^\s,]+/g) ?? [];
  return POSTCODE_WORD_COUNTS.flatMap((count) => [
    { postcode: words.slice(0, count).join(' '), town: words.slice(count).join(' ') },
    { postcode: words.slice(-count).join(' '), town: words.slice(0, -count).join(' ') },
  ]).filter(({ postcode }) => /\d/.test(postcode));
}
