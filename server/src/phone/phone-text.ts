export interface PhoneText {
  /** Digits and separators, after a plus sign if the number was typed in international form. */
  mainNumber: string;
  /** Empty when no extension is labelled. */
  extension: string;
}

// "Fax" is absent on purpose: a fax number is never dialled.
const LABEL =
  'tel|telefon|telephone|phone|fon|t|mobile?|mob|handy|m|hotline|office|büro|direct|zentrale';

const NORMALISATIONS: [pattern: RegExp, replacement: string][] = [
  // Direction marks and zero-width spaces come along when a number is pasted.
  [/\p{Cf}/gu, ''],
  [/\p{Dash}/gu, '-'],
  [/\s+/g, ' '],
  // A spreadsheet marks a cell as text with a leading apostrophe.
  [/^[ ']+| $/g, ''],
  [new RegExp(`^(?:${LABEL})[.: ]+| ?\\((?:${LABEL})\\)$`, 'gi'), ''],
  [/^\((\+\d{1,3}|00\d{1,3})\)/, '$1 '],
  [/^\++ ?/, '+'],
];

const EXTENSION_LABEL = 'extension|extn?|x|#|durchwahl|dw|klappe|kl|nebenstelle|nst|apparat|app';
const PHONE_TEXT = new RegExp(
  String.raw`^(\+?[\d ()./-]*\d)(?:[ ,;(/-]*(?:${EXTENSION_LABEL})[ .:=-]*(\d{1,6})\)?)?$`,
  'i',
);

/** Returns null if `phone` holds anything besides a label, one number and one extension. */
export function parsePhoneText(phone: string): PhoneText | null {
  const text = NORMALISATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    phone,
  );
  const [, mainNumber, extension = ''] = PHONE_TEXT.exec(text) ?? [];
  return mainNumber ? { mainNumber, extension } : null;
}
