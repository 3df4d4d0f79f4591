import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

// WCAG's 4.5 and 3, plus a margin for rounding each channel to 8 bits.
export const TEXT_CONTRAST = 4.6;
export const GRAPHIC_CONTRAST = 3.1;
const LIGHTNESS_STEP = 0.02;

export function mixColors(base: string, added: string, addedShare: number): string {
  return colord(base).mix(added, addedShare).toHex();
}

/** Terminates because `background` is a surface tone, which black or white always contrasts with. */
export function ensureContrast(color: string, background: string, minimumContrast: number): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjusted = colord(color);
  while (adjusted.contrast(background) < minimumContrast) adjusted = adjusted.lighten(step);
  return adjusted.toHex();
}
