import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const EXTENSION = /[\s,;(/-]*(?:ext(?:ension|n)?|x|dw|durchwahl|kl(?:appe)?)[.:\s]*(\d{1,6})\)?$/i;
const COUNTRIES_WITH_DIRECT_DIALLING: (CountryCode | undefined)[] = ['AT', 'DE'];
// A slash after the area code is formatting ("0316/601"); a later one lists alternatives ("12/13").
const ALTERNATIVE_NUMBERS = /(\d\D*){8,}\/|\/\s*\d{1,2}$/;

/** Returns E.164, with `,12` for an extension, or null when `phone` is not certain. */
export function parseDialNumber(phone: string, defaultCountry: CountryCode): string | null {
  const extension = EXTENSION.exec(phone)?.[1] ?? '';
  const mainNumber = phone.replace(EXTENSION, '');
  if (ALTERNATIVE_NUMBERS.test(mainNumber)) return null;

  const parsed = parsePhoneNumberFromString(mainNumber, { defaultCountry, extract: false });
  if (!parsed?.isValid() || parsed.ext) return null;
  if (extension === '') return parsed.number;
  const separator = COUNTRIES_WITH_DIRECT_DIALLING.includes(parsed.country) ? '' : ',';
  return parsed.number + separator + extension;
}
