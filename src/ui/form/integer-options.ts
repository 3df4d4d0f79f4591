import { range as listIntegers } from 'd3-array';

import type { Option } from './select-sheet';

/** Includes `maximum`. */
export function listIntegerOptions(minimum: number, maximum: number): Option<number>[] {
  return listIntegers(minimum, maximum + 1).map((value) => ({ value, label: String(value) }));
}
