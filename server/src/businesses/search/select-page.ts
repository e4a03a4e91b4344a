import { getPageOffset, PAGE_SIZE } from '@chamberline/contract/lists';
import quickselect from 'quickselect';

/** Returns one page of the sorted `values` in linear time, at any depth. Reorders `values`. */
export function selectPage(
  values: Int32Array,
  page: number,
  compare: (left: number, right: number) => number,
): number[] {
  const start = getPageOffset(page);
  const end = Math.min(start + PAGE_SIZE, values.length);
  if (start >= end) return [];
  // quickselect only reads and writes by index, which a typed array supports.
  const array = values as unknown as number[];
  quickselect(array, end - 1, 0, values.length - 1, compare);
  quickselect(array, start, 0, end - 1, compare);
  return [...values.subarray(start, end)].sort(compare);
}
