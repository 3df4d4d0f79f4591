import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { useMemo } from 'react';

import { useAppTheme, type AppTheme } from './theme';

extend([a11yPlugin, mixPlugin]);

const TEXT_CONTRAST = 4.6;
const GRAPHIC_CONTRAST = 3;
const LIGHTNESS_STEP = 0.02;

export interface MeterColors {
  /** For chart marks on a surface. */
  mark: string;
  /** A tinted background. */
  container: string;
  /** For text and icons on `container` or on a surface. */
  onContainer: string;
}

/** Terminates because `background` is a surface tone, which black or white always contrasts with. */
function ensureContrast(color: string, background: string, minimumContrast: number): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjusted = colord(color);
  while (adjusted.contrast(background) < minimumContrast) adjusted = adjusted.lighten(step);
  return adjusted.toHex();
}

/** Derives legible tones from any color that a user picks. */
export function getMeterColors(color: string, theme: AppTheme): MeterColors {
  const { surface } = theme.colors;
  const container = colord(surface)
    .mix(color, theme.dark ? 0.22 : 0.18)
    .toHex();
  return {
    mark: ensureContrast(color, surface, GRAPHIC_CONTRAST),
    container,
    onContainer: ensureContrast(color, container, TEXT_CONTRAST),
  };
}

export function useMeterColors(color: string): MeterColors {
  const theme = useAppTheme();
  return useMemo(() => getMeterColors(color, theme), [color, theme]);
}
