import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Membership } from './accounts';
import { getLocalTime } from './local-time';
import type { NoticeKind } from './notices';

const MAX_BACKDATED_DAYS = 30;

/** Both bounds are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  minDate: string;
  maxDate: string;
}

export function getEffectiveDateRange(now: Date, timeZone: string): DateRange {
  const today = parseISO(getLocalTime(now, timeZone).date);
  return {
    minDate: formatISO(addDays(today, -MAX_BACKDATED_DAYS), { representation: 'date' }),
    maxDate: formatISO(addYears(today, 1), { representation: 'date' }),
  };
}

export function isDateInRange(date: string, { minDate, maxDate }: DateRange): boolean {
  return minDate <= date && date <= maxDate;
}

/** Also the `error.code` of a rejected POST /notices. */
export type FilingRestriction = 'no_filing_right' | 'firm_already_dormant' | 'firm_already_active';

export function getFilingRestriction(
  { canFile, firmStatus }: Pick<Membership, 'canFile' | 'firmStatus'>,
  kind: NoticeKind,
): FilingRestriction | null {
  if (!canFile) return 'no_filing_right';
  if (kind === 'dormancy' && firmStatus === 'dormant') return 'firm_already_dormant';
  if (kind === 'resumption' && firmStatus === 'active') return 'firm_already_active';
  return null;
}
