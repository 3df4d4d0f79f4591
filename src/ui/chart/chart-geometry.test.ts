import { max, min } from 'd3-array';
import fc from 'fast-check';

import {
  buildChartContext,
  buildRegularReadings,
  computeChartData,
} from '../../../test/support/chart-fixture';
import { BERLIN, buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { createContract, createPrices } from '../../domain/billing/contract';
import { CHART_IDS, computeChart, isChartData } from '../../domain/charts/chart-catalog';
import type { ChartInterval } from '../../domain/charts/chart-interval';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/time-range';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { createChartGeometry } from './chart-geometry';
import { listLegendEntries } from './chart-legend';
import { describeFinding, describeScope, describeValues, toSpokenText } from './describe-chart';
import { thinSeries } from './thin-series';

const settings = { timeZone: BERLIN, currency: 'EUR' };
const english = { t: createI18n('en').t, formatter: createFormatter('en-GB', settings) };
const german = { t: createI18n('de').t, formatter: createFormatter('de-DE', settings) };
const palette = {
  surface: '#ffffff',
  onSurface: '#000000',
  onSurfaceVariant: '#555555',
  outline: '#777777',
  outlineVariant: '#dddddd',
  positive: '#007700',
};
const options = { width: 300, height: 200, fontSize: 11, palette };
const meter = buildMeter('Power', { pricePerUnit: '0.3', mayRunBackwards: true });

const monthlyContext = buildChartContext({
  meters: [meter],
  readings: buildReadings(meter, {
    '2025-01-01': 0,
    '2025-02-01': 300,
    '2025-03-01': 540,
    '2025-03-10': 600,
  }),
});
const monthlyChart = computeChartData(monthlyContext, 'consumptionPerMonth');

test('thinning keeps the smallest and the largest value', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, size: 'medium' }),
      fc.integer({ min: 1, max: 20 }),
      (numbers, columnCount) => {
        const columns = thinSeries(new Float64Array(numbers), columnCount);
        expect(columns.length).toBeLessThanOrEqual(columnCount);
        expect(max(columns, (column) => numbers[column.maxIndex])).toBe(max(numbers));
        expect(min(columns, (column) => numbers[column.minIndex])).toBe(min(numbers));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the peak of a year of hours can be selected in the thinned chart', () => {
  const readings = buildRegularReadings(
    meter,
    { start: '2024-01-01', stepMs: HOUR_MS, stepCount: 8784 },
    (_, index) => (index === 5000 ? 9 : 1),
  );
  const data = computeChartData(
    buildChartContext({ meters: [meter], readings }),
    'consumptionPerHour',
  );
  const { targets } = createChartGeometry(english, data, options);
  expect(targets.length).toBeLessThanOrEqual(options.width);
  expect(targets.map((target) => target.index)).toContain(5000);
});

test('the axes carry the unit and local month names', () => {
  const { labels } = createChartGeometry(german, monthlyChart, options);
  expect(labels.map((label) => label.text)).toEqual([
    'Jan',
    'Feb',
    'Mär',
    'kWh',
    '0',
    '100',
    '200',
    '300',
  ]);
});

test('the legend explains only the looks that the chart uses', () => {
  expect(listLegendEntries(english, monthlyChart, palette).map((entry) => entry.label)).toEqual([
    'Average',
    'Partial',
  ]);
});

test.each([
  ['consumptionPerMonth', '270\u00a0kWh a month on average'],
  ['continuousCosts', '€180.00 in total'],
  ['changePerMonth', 'February 2025: 20% less than the month before'],
  ['monthOfYearTrend', 'Highest in January, 300\u00a0kWh on average'],
] as const)('%s opens with its finding', (chartId, expected) => {
  expect(describeFinding(english, computeChartData(monthlyContext, chartId))).toBe(expected);
});

test('a partial value is spoken as partial', () => {
  expect(toSpokenText(describeValues(english, monthlyChart, 2))).toBe(
    '1 Mar – 9 Mar 2025, Consumption 60\u00a0kWh, Partial',
  );
});

const contextArbitrary = fc
  .record({
    start: fc.constantFrom('2023-12-31 23:30', '2025-01-01', '2025-03-29 18:07'),
    stepMs: fc.constantFrom(MINUTE_MS, HOUR_MS, 7 * HOUR_MS, DAY_MS, 30 * DAY_MS, 100 * DAY_MS),
    uses: fc.array(fc.constantFrom(0, 0, 0.001, -3, 12.5, 80_000), {
      minLength: 1,
      maxLength: 20,
      size: 'max',
    }),
    interval: fc.constantFrom<ChartInterval>(
      ...(['week', 'month', 'quarter', 'year'] as const).map((type) => ({ type, anchor: null })),
      { type: 'all' },
      { type: 'custom', firstDay: '2025-03-30', lastDay: '2025-03-30' },
      { type: 'custom', firstDay: '1971-01-01', lastDay: '2199-01-01' },
    ),
  })
  .map(({ start, stepMs, uses, interval }) => {
    const readings = buildRegularReadings(
      meter,
      { start, stepMs, stepCount: uses.length },
      (_, index) => uses[index],
    );
    const contract = createContract({
      id: 'contract',
      meterId: meter.id,
      startsOn: '2025-01-01',
      prices: createPrices('0.4'),
      advance: '50',
    });
    return buildChartContext(
      {
        meters: [meter],
        contracts: [contract],
        readings: readings.map((reading, index) => ({ ...reading, temperature: index - 5 })),
      },
      { interval, showsTemperature: true },
    );
  });

test('every chart of any readings and interval has finite geometry, dates and values', () => {
  fc.assert(
    fc.property(contextArbitrary, (context) => {
      for (const data of CHART_IDS.map((chartId) => computeChart(context, chartId)).filter(
        isChartData,
      )) {
        const { shapes, labels, targets, plotArea } = createChartGeometry(english, data, options);
        const texts = [describeFinding(english, data), describeScope(english, data)];
        expect(JSON.stringify([shapes, labels, texts])).not.toMatch(/NaN|Infinity|∞|null/);
        expect(
          labels.some((label) => label.y > plotArea.y + plotArea.height + options.fontSize),
        ).toBe(true);
        expect(targets).not.toHaveLength(0);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
