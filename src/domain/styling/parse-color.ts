import { colord } from 'colord';

/**
 * Three digits need the `#`, because a spreadsheet shortens 000123 to 123. Eight digits are not
 * accepted: the alpha channel comes first on Android and last in CSS.
 */
const HEX_PATTERN = /^(?:#|0x)?([0-9a-f]{6})$|^#([0-9a-f]{3})$/i;
const CSS_FUNCTION_PATTERN = /^(rgb|hsl)\(/i;

/** Returns `#rrggbb` for a hex, `rgb()` or `hsl()` code, and null for any other text. */
export function parseColor(text: string): string | null {
  const hexMatch = HEX_PATTERN.exec(text.replace(/\s/g, ''));
  if (hexMatch) return colord(`#${hexMatch[1] ?? hexMatch[2]}`).toHex();
  if (!CSS_FUNCTION_PATTERN.test(text.trim())) return null;
  const color = colord(text.trim());
  return color.isValid() ? color.alpha(1).toHex() : null;
}
