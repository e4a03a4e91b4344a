import type { BusinessRecord } from '@chamberline/contract/office/businesses';
import { copyCellText } from '../files/table';
import type { ImportContext } from './file-layout';

// Countries whose postcodes have five digits and can start with a zero, with their calling codes.
const CALLING_CODES = { DE: '49', ES: '34', FI: '358', FR: '33', IT: '39', US: '1' };
const INTERNATIONAL_PHONE = /^\(?(\+|00)/;
const FIVE_DIGIT_COUNTRY_PHONE = new RegExp(
  `${INTERNATIONAL_PHONE.source} ?(${Object.values(CALLING_CODES).join('|')})`,
);

export interface PostcodeCheck {
  checkRecord(record: BusinessRecord, rowNumber: number): void;
  checkFile(): void;
}

/**
 * Warns of four digits where five are expected. A firm's country is that of its international
 * phone number, or of another firm's in the same town. Failing that, five digits are expected if
 * the chamber's country or most of the file has them.
 */
export function createPostcodeCheck({ profile, warnings }: ImportContext): PostcodeCheck {
  const undecidedPlaces = new Map<
    string,
    { postcode: string; town: string; rowNumbers: number[] }
  >();
  const fourDigitTowns = new Set<string>();
  let fiveDigitCount = 0;
  let fourDigitCount = 0;

  function addWarning(postcode: string, rowNumber: number): void {
    const message =
      `"${postcode}" may have lost its leading zero (0${postcode}). ` +
      'If so, format the column as text and correct it';
    warnings.add({ rowNumber, field: 'postcode', message });
  }

  function deferDecision(postcode: string, town: string, rowNumber: number): void {
    const place = undecidedPlaces.get(postcode + town) ?? { postcode, town, rowNumbers: [] };
    place.rowNumbers.push(rowNumber);
    undecidedPlaces.set(postcode + town, place);
  }

  return {
    checkRecord({ postcode, town, phone }, rowNumber) {
      if (/^\d{5}$/.test(postcode)) fiveDigitCount += 1;
      if (!/^[1-9]\d{3}$/.test(postcode)) return;
      fourDigitCount += 1;
      if (!phone || !INTERNATIONAL_PHONE.test(phone)) {
        deferDecision(postcode, copyCellText(town), rowNumber);
      } else if (FIVE_DIGIT_COUNTRY_PHONE.test(phone)) {
        addWarning(postcode, rowNumber);
      } else if (!fourDigitTowns.has(town)) {
        fourDigitTowns.add(copyCellText(town));
      }
    },
    checkFile() {
      if (!(profile.CHAMBER_COUNTRY in CALLING_CODES) && fiveDigitCount < fourDigitCount) return;
      for (const { postcode, town, rowNumbers } of undecidedPlaces.values()) {
        if (fourDigitTowns.has(town)) continue;
        for (const rowNumber of rowNumbers) addWarning(postcode, rowNumber);
      }
    },
  };
}
