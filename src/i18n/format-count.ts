import type { Formatter } from './formatter';

/** `count` selects the plural form, and `number` is the text that a message shows. */
export function formatCount(
  { formatNumber }: Formatter,
  count: number,
): { count: number; number: string } {
  return { count, number: formatNumber(count) };
}
