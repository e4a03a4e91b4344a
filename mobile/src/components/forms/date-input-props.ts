import type { DateRange } from '@chamberline/contract/notice-rules';

/** Dates are `YYYY-MM-DD`. */
export interface DateInputProps extends DateRange {
  accessibleName: string;
  value: string;
  onChange: (date: string) => void;
}
