import type { ChartSeries } from '../../domain/charts/chart-data';
import { ensureContrast, GRAPHIC_CONTRAST, mixColors } from '../color-contrast';

/** A theme's `colors` satisfies this. */
export interface ChartPalette {
  surface: string;
  onSurface: string;
  onSurfaceVariant: string;
  outline: string;
  outlineVariant: string;
  positive: string;
}

/** How far each further series of the same color moves towards the text color. */
const SHADE_STEP = 0.45;

function getRoleColor(
  { role, color }: ChartSeries,
  shadeIndex: number,
  palette: ChartPalette,
): string {
  const getShade = (index: number): string =>
    mixColors(color, palette.onSurface, 1 - (1 - SHADE_STEP) ** index);
  switch (role) {
    case 'meter':
      return getShade(shadeIndex);
    case 'low':
      return getShade(1);
    case 'earliestYear':
      return palette.onSurface;
    case 'previousYear':
    case 'basePrice':
      return palette.outlineVariant;
    case 'advances':
      return palette.outline;
    default:
      return color;
  }
}

/** Returns one legible color for each series. Meters that share a color get shades of it. */
export function listSeriesColors(series: readonly ChartSeries[], palette: ChartPalette): string[] {
  return series.map((current, index) => {
    const shadeIndex = series.slice(0, index).filter(({ color }) => color === current.color).length;
    return ensureContrast(
      getRoleColor(current, shadeIndex, palette),
      palette.surface,
      GRAPHIC_CONTRAST,
    );
  });
}
