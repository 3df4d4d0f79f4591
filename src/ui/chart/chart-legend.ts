import { QUALITY, type ChartData, type ChartSeries } from '../../domain/charts/chart-data';
import { createBarShapes } from './bar-marks';
import { AVERAGE_DASH } from './chart-geometry';
import { getSeriesLabel, type ChartLocale } from './chart-labels';
import { listSeriesColors, type ChartPalette } from './chart-palette';
import {
  createCirclePath,
  createLinePath,
  createRectanglePath,
  type ChartShape,
} from './chart-shapes';
import {
  AREA_OPACITY,
  DOT_RADIUS,
  ESTIMATE_DASH,
  FORECAST_DASH,
  LINE_WIDTH,
  THIN_LINE_WIDTH,
} from './line-marks';

export const SWATCH_SIZE = { width: 18, height: 12 };

const SWATCH_BOX = { x: 4, y: 1, width: 10, height: 10 };

export interface LegendEntry {
  label: string;
  /** Drawn in a box of `SWATCH_SIZE`. */
  shapes: ChartShape[];
}

function createBarSwatch(color: string, quality: number = QUALITY.measured): ChartShape[] {
  return createBarShapes([{ ...SWATCH_BOX, color, quality, roundedEnd: 'top' }]);
}

function createLineSwatch(stroke: string, strokeWidth: number, dash?: number[]): ChartShape[] {
  const y = SWATCH_SIZE.height / 2;
  return [
    {
      path: createLinePath([
        [1.5, y],
        [SWATCH_SIZE.width - 1.5, y],
      ]),
      stroke,
      strokeWidth,
      dash,
    },
  ];
}

function hasBars({ mark }: ChartData): boolean {
  return mark === 'stackedBars' || mark === 'groupedBars' || mark === 'changeBars';
}

function hasQuality({ values, qualities }: ChartSeries, quality: number): boolean {
  let index = qualities.indexOf(quality);
  while (index >= 0 && Number.isNaN(values[index])) index = qualities.indexOf(quality, index + 1);
  return index >= 0;
}

function listSeriesEntries(
  { t }: ChartLocale,
  data: ChartData,
  palette: ChartPalette,
): LegendEntry[] {
  const { series } = data;
  if (series.length === 1 && series[0].role !== 'meter') return [];
  const seriesColors = listSeriesColors(series, palette);
  return series.flatMap((line, index): LegendEntry | [] => {
    const color = seriesColors[index];
    const name = getSeriesLabel(t, line);
    const label = line.values.some(Number.isFinite) ? name : t('chartTexts.withoutData', { name });
    switch (line.role) {
      case 'forecastLow':
        return [];
      case 'forecastHigh':
        return {
          label: t('chartTexts.likelyRange'),
          shapes: [
            { path: createRectanglePath(SWATCH_BOX), fill: color, fillOpacity: AREA_OPACITY },
          ],
        };
      case 'forecast':
        return { label, shapes: createLineSwatch(color, LINE_WIDTH, FORECAST_DASH) };
      default:
        return {
          label,
          shapes: hasBars(data) ? createBarSwatch(color) : createLineSwatch(color, LINE_WIDTH),
        };
    }
  });
}

/** Explains the series, if there are several, and each special look that the chart uses. */
export function listLegendEntries(
  locale: ChartLocale,
  data: ChartData,
  palette: ChartPalette,
): LegendEntry[] {
  const { t } = locale;
  const entries = listSeriesEntries(locale, data, palette);
  const color =
    data.series.length > 1 ? palette.outline : listSeriesColors(data.series, palette)[0];

  if (data.finding.type === 'average') {
    const shapes = createLineSwatch(palette.onSurfaceVariant, 1, AVERAGE_DASH);
    entries.push({ label: t('chartTexts.averageLine'), shapes });
  }
  if (data.temperatures) {
    const shapes = createLineSwatch(palette.onSurface, THIN_LINE_WIDTH);
    entries.push({ label: t('chartTexts.temperature'), shapes });
  }
  if (data.series.some((series) => hasQuality(series, QUALITY.estimated))) {
    const shapes = hasBars(data)
      ? createBarSwatch(color, QUALITY.estimated)
      : createLineSwatch(color, LINE_WIDTH, ESTIMATE_DASH);
    entries.push({ label: t('chartTexts.estimated'), shapes });
  }
  if (data.series.some((series) => hasQuality(series, QUALITY.partial))) {
    const path = createCirclePath([SWATCH_SIZE.width / 2, SWATCH_SIZE.height / 2], DOT_RADIUS);
    const shapes = hasBars(data)
      ? createBarSwatch(color, QUALITY.partial)
      : [{ path, stroke: color, strokeWidth: THIN_LINE_WIDTH }];
    entries.push({ label: t('chartTexts.partial'), shapes });
  }
  return entries;
}
