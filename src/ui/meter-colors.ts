import { useMemo } from 'react';

import { ensureContrast, GRAPHIC_CONTRAST, mixColors, TEXT_CONTRAST } from './color-contrast';
import { useAppTheme, type AppTheme } from './theme';

interface MeterColors {
  /** For chart marks on a surface. */
  mark: string;
  /** A tinted background. */
  container: string;
  /** For text and icons on `container` or on a surface. */
  onContainer: string;
}

/** Derives legible tones from any color that a user picks. */
export function getMeterColors(color: string, theme: AppTheme): MeterColors {
  const { surface } = theme.colors;
  const container = mixColors(surface, color, theme.dark ? 0.22 : 0.18);
  const onSurface = ensureContrast(color, surface, TEXT_CONTRAST);
  return {
    mark: ensureContrast(color, surface, GRAPHIC_CONTRAST),
    container,
    onContainer: ensureContrast(onSurface, container, TEXT_CONTRAST),
  };
}

export function useMeterColors(color: string): MeterColors {
  const theme = useAppTheme();
  return useMemo(() => getMeterColors(color, theme), [color, theme]);
}
