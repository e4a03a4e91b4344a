import { quoteValue } from '../cells/cell-error';
import type { Problem } from '../import/problem-list';

export function createPhoneWarning(phone: string, rowNumber: number): Problem {
  const message = `${quoteValue(phone)} is not certain, so the app shows it and does not dial it`;
  return { rowNumber, field: 'phone', message };
}
