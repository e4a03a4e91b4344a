import {
  type CountryCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { parsePhoneText } from './phone-text';

// Austrian and German numbers vary in length, and an extension is dialled as part of the number.
const DIRECT_DIALLING_CALLING_CODES = ['43', '49'];
const MAX_E164_DIGIT_COUNT = 15;
const MAX_AREA_CODE_LENGTH = 5;
const MIN_SUBSCRIBER_NUMBER_LENGTH = 3;
const MAX_RANGE_SIZE = 10;

const SECOND_NUMBER = /^\D*(?:\d\D*){7}.*?(?<!\d)0[1-9](?:\D*\d){5}/;
const SWITCHBOARD_SUFFIX = /(?: ?- ?00?| 0)$/;
const EXTENSION_SUFFIX = /[ /)-]\d+ ?- ?\d+$/;

function extractDigits(text: string): string {
  return text.replaceAll(/\D/g, '');
}

function parseNumber(text: string, defaultCountry: CountryCode): PhoneNumber | undefined {
  const compactText = (text.startsWith('+') ? '+' : '') + extractDigits(text);
  return parsePhoneNumberFromString(compactText, { defaultCountry, extract: false });
}

function getValidE164(number: PhoneNumber | undefined): string | null {
  const isValid = number?.isValid() && extractDigits(number.number).length <= MAX_E164_DIGIT_COUNT;
  return number && isValid ? number.number : null;
}

/** "5310 1234" may lack its area code, and "43 316 601" its plus sign. */
function lacksPrefix(text: string, number: PhoneNumber): boolean {
  if (/^\(?[+0]/.test(text)) return false;
  return !extractDigits(text).endsWith(extractDigits(number.formatNational()));
}

/** A slash or bracket ends an area code ("0316/601"). A later one lists alternatives ("12/13"). */
function listsAlternatives(text: string, number: PhoneNumber): boolean {
  const segments = text.split(/[/()]/);
  if (segments.length === 1) return false;
  const subscriberLength = extractDigits(segments.at(-1) ?? '').length;
  const areaCodeLength = number.nationalNumber.length - subscriberLength;
  return subscriberLength < MIN_SUBSCRIBER_NUMBER_LENGTH || areaCodeLength > MAX_AREA_CODE_LENGTH;
}

/** "5310-12-15" names the extensions 12 to 15. */
function endsWithRange(text: string): boolean {
  const [, first = '', last = ''] = /(?<!\d)(\d{2,}) ?- ?(\d+)$/.exec(text) ?? [];
  const difference = Number(last) - Number(first);
  return first.length === last.length && difference > 0 && difference < MAX_RANGE_SIZE;
}

/** The extension replaces the switchboard's "-0", and conflicts with any other extension. */
function joinExtension(mainNumber: string, extension: string): string | null {
  if (SWITCHBOARD_SUFFIX.test(mainNumber)) return mainNumber.replace(SWITCHBOARD_SUFFIX, extension);
  return EXTENSION_SUFFIX.test(mainNumber) ? null : mainNumber + extension;
}

/** Returns E.164, with `,12` for an extension, or null when `phone` is not certain. */
export function parseDialNumber(phone: string, defaultCountry: CountryCode): string | null {
  const phoneText = parsePhoneText(phone);
  if (!phoneText) return null;
  const { mainNumber, extension } = phoneText;
  const number = parseNumber(mainNumber, defaultCountry);
  if (!number || lacksPrefix(mainNumber, number) || listsAlternatives(mainNumber, number)) {
    return null;
  }

  if (!DIRECT_DIALLING_CALLING_CODES.includes(number.countryCallingCode)) {
    const e164 = getValidE164(number);
    return e164 && extension ? `${e164},${extension}` : e164;
  }

  // Where the length varies, surplus digits still make a valid number.
  if (SECOND_NUMBER.test(mainNumber) || endsWithRange(mainNumber)) return null;
  if (extension === '') return getValidE164(number);
  if (number.getType() === 'MOBILE') return null;
  const directNumber = joinExtension(mainNumber, extension);
  return directNumber && getValidE164(parseNumber(directNumber, defaultCountry));
}
