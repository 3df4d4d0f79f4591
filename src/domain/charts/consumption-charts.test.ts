import { sum } from 'd3-array';

import {
  buildChartContext,
  buildRegularReadings,
  computeChartData,
  describeSeries,
  listChartValues,
} from '../../../test/support/chart-fixture';
import {
  BERLIN,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  parseLocal,
} from '../../../test/support/household-fixture';
import { createVirtualSource } from '../meters/virtual-source';
import { toLocalTime } from '../time/local-date';
import { DAY_MS, HOUR_MS } from '../time/time-range';
import { computeChart } from './chart-catalog';

const meter = buildMeter('Power');

function buildContext(valuesByTime: Record<string, number>, options = {}) {
  return buildChartContext(
    { meters: [meter], readings: buildReadings(meter, valuesByTime) },
    options,
  );
}

describe('consumption per period', () => {
  test('an hour chart has 23 bars on the day the clocks go forward', () => {
    const context = buildContext({ '2025-03-30': 0, '2025-03-30 12:00': 11, '2025-03-31': 35 });
    expect(listChartValues(context, 'consumptionPerHour')).toEqual([
      ...Array(11).fill('1 estimated'),
      ...Array(12).fill('2 estimated'),
    ]);
  });

  test('days inside a long gap between readings are estimated', () => {
    const context = buildContext({ '2025-06-01': 0, '2025-06-02': 8, '2025-06-04': 28 });
    expect(listChartValues(context, 'consumptionPerDay')).toEqual([
      8,
      '10 estimated',
      '10 estimated',
    ]);
  });

  test('ISO week 53 is one bar', () => {
    const context = buildContext({
      '2020-12-21': 0,
      '2020-12-28': 70,
      '2021-01-01': 110,
      '2021-01-11': 310,
    });
    expect(listChartValues(context, 'consumptionPerWeek')).toEqual([70, 100, 140]);
  });

  test('months without data are gaps, and months with some are partial', () => {
    const context = buildContext(
      { '2025-01-20 18:00': 5000, '2025-03-05 06:00': 5435 },
      { interval: { type: 'year', anchor: null } },
    );
    expect(listChartValues(context, 'consumptionPerMonth')).toEqual([
      '112.5 partial',
      280,
      '42.5 partial',
      ...Array(9).fill(null),
    ]);
  });

  test('partial months count towards the total but not the average', () => {
    const context = buildContext({ '2025-01-20 18:00': 5000, '2025-03-05 06:00': 5435 });
    expect(computeChartData(context, 'consumptionPerMonth').finding).toMatchObject({
      average: 280,
      total: 435,
    });
  });

  test('a quarter without use is zero, not a gap', () => {
    const context = buildContext({ '2025-01-01': 0, '2025-04-01': 900, '2025-07-01': 900 });
    expect(listChartValues(context, 'consumptionPerQuarter')).toEqual([900, 0]);
  });

  test('a year interval shows the years before it in the year chart', () => {
    const context = buildContext(
      { '2022-01-01': 0, '2023-01-01': 3000, '2024-01-01': 5800, '2025-01-01': 9000 },
      { interval: { type: 'year', anchor: parseLocal('2023-06-01') } },
    );
    expect(listChartValues(context, 'consumptionPerYear')).toEqual([3000, 2800]);
  });

  test('a custom range is cut at its exact dates', () => {
    const context = buildContext(
      { '2024-12-01': 0, '2025-01-01': 310, '2025-02-01': 620, '2025-03-01': 900 },
      { interval: { type: 'custom', firstDay: '2024-12-22', lastDay: '2025-02-05' } },
    );
    expect(listChartValues(context, 'consumptionPerMonth')).toEqual([
      '100 partial',
      310,
      '50 partial',
    ]);
  });

  test('a custom range without readings needs readings', () => {
    const context = buildContext(
      { '2025-01-01': 0, '2025-02-01': 310 },
      { interval: { type: 'custom', firstDay: '1990-01-01', lastDay: '1990-12-31' } },
    );
    expect(computeChart(context, 'consumptionPerMonth')).toBe('readings');
  });

  test('high and low tariffs are layers of one stack', () => {
    const tariffMeter = buildMeter('Power', { hasTariffs: true });
    const context = buildChartContext({
      meters: [tariffMeter],
      readings: [
        ...buildReadings(tariffMeter, { '2025-01-01': 0, '2025-02-01': 400 }, { tariff: 'high' }),
        ...buildReadings(tariffMeter, { '2025-01-01': 0, '2025-02-01': 650 }, { tariff: 'low' }),
      ],
    });
    const { series } = computeChartData(context, 'consumptionPerMonth');
    expect(series.map((layer) => [layer.role, ...describeSeries(layer)])).toEqual([
      ['high', 400],
      ['low', 650],
    ]);
  });

  test('temperatures are averaged for each period', () => {
    const readings = [
      ...buildReadings(meter, { '2025-01-01': 0 }, { temperature: -4 }),
      ...buildReadings(meter, { '2025-01-15': 100 }, { temperature: 1 }),
      ...buildReadings(meter, { '2025-01-20': 150, '2025-03-01': 500 }),
    ];
    const context = buildChartContext({ meters: [meter], readings }, { showsTemperature: true });
    expect([...computeChartData(context, 'consumptionPerMonth').temperatures!]).toEqual([
      -1.5,
      NaN,
    ]);
  });
});

test('continuous consumption pauses where there is no data', () => {
  const usageMeter = buildMeter('Heat', { mode: 'usage' });
  const readings = [
    ...buildReadings(usageMeter, { '2025-01-01': 20 }, { endsAt: parseLocal('2025-01-03') }),
    ...buildReadings(usageMeter, { '2025-01-04': 5 }, { endsAt: parseLocal('2025-01-05') }),
  ];
  const context = buildChartContext({ meters: [usageMeter], readings });
  expect(listChartValues(context, 'continuousConsumption')).toEqual([10, 20, null, 25]);
});

describe('change', () => {
  test.each([
    ['changePerWeek', ['2025-06-02', '2025-06-09', '2025-06-16', '2025-06-23']],
    ['changePerMonth', ['2025-01-01', '2025-02-01', '2025-03-01', '2025-04-01']],
    ['changePerQuarter', ['2025-01-01', '2025-04-01', '2025-07-01', '2025-10-01']],
    ['changePerYear', ['2022-01-01', '2023-01-01', '2024-01-01', '2025-01-01']],
  ] as const)('%s compares each period with the one before', (chartId, dates) => {
    const context = buildContext({
      [dates[0]]: 0,
      [dates[1]]: 100,
      [dates[2]]: 220,
      [dates[3]]: 310,
    });
    expect(listChartValues(context, chartId)).toEqual([null, 0.2, -0.25]);
  });

  test('partial periods stay out', () => {
    const context = buildContext({
      '2025-01-20': 0,
      '2025-02-01': 50,
      '2025-03-01': 150,
      '2025-04-01': 260,
      '2025-04-10': 290,
    });
    expect(listChartValues(context, 'changePerMonth')).toEqual([null, null, 0.1, null]);
  });

  test('January is compared with the December before the interval', () => {
    const context = buildContext(
      { '2024-12-01': 0, '2025-01-01': 100, '2025-02-01': 150 },
      { interval: { type: 'year', anchor: parseLocal('2025-01-15') } },
    );
    expect(listChartValues(context, 'changePerMonth')[0]).toBe(-0.5);
  });

  test('a rise from zero has no percentage', () => {
    const context = buildContext({ '2025-01-01': 0, '2025-02-01': 0, '2025-03-01': 50 });
    expect(computeChart(context, 'changePerMonth')).toBe('earlierUse');
  });

  test('monthly readings tell nothing about the change per week', () => {
    const context = buildContext({ '2025-01-01': 0, '2025-02-01': 100, '2025-03-01': 150 });
    expect(computeChart(context, 'changePerWeek')).toBe('frequentReadings');
  });
});

describe('trends', () => {
  test('case 33: readings on the 1st of each month are not enough for the weekday trend', () => {
    const context = buildContext({ '2025-05-01': 0, '2025-06-01': 300, '2025-07-01': 590 });
    expect(computeChart(context, 'weekdayTrend')).toBe('dailyReadings');
  });

  test('case 33: the weekday trend averages daily readings and leaves a 30-day gap out', () => {
    const dailyUse = [8, 8, 8, 8, 8, 14, 12, 8, 8, 8, 8, 8, 16, 10];
    const readings = [
      ...buildRegularReadings(
        meter,
        { start: '2025-06-02', stepMs: DAY_MS, stepCount: 14 },
        (_, index) => dailyUse[index],
      ),
      ...buildReadings(meter, { '2025-07-16': sum(dailyUse) + 600 }),
    ];
    const context = buildChartContext({ meters: [meter], readings });
    expect(listChartValues(context, 'weekdayTrend')).toEqual([8, 8, 8, 8, 8, 15, 11]);
  });

  test.each(['2025-03-28 07:00', '2025-10-24 07:00'])(
    'the hour trend follows local time across the clock change after %s',
    (start) => {
      const readings = buildRegularReadings(
        meter,
        { start, stepMs: HOUR_MS, stepCount: 120 },
        (instant) => parseInt(toLocalTime(instant, BERLIN)),
      );
      const context = buildChartContext({ meters: [meter], readings });
      expect(listChartValues(context, 'hourOfDayTrend')).toEqual([...Array(24).keys()]);
    },
  );

  test('the 23-hour day of a meter that is read every midnight gives no hour trend', () => {
    const context = buildContext({ '2025-03-29': 0, '2025-03-30': 10, '2025-03-31': 20 });
    expect(computeChart(context, 'hourOfDayTrend')).toBe('subDailyReadings');
  });

  test('monthly sources that are read hours apart give a virtual meter no hour trend', () => {
    const garage = buildMeter('Garage');
    const total = buildVirtualMeter('Total', [
      createVirtualSource('Power'),
      createVirtualSource('Garage'),
    ]);
    const readings = [
      ...buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 10, '2025-03-01': 20 }),
      ...buildReadings(garage, { '2025-01-01': 0, '2025-02-01 09:00': 10, '2025-03-01': 20 }),
    ];
    const context = buildChartContext({ meters: [total, meter, garage], readings });
    expect(computeChart(context, 'hourOfDayTrend')).toBe('subDailyReadings');
  });

  test('the month trend averages the complete months of all years', () => {
    const context = buildContext({
      '2024-01-01': 0,
      '2024-02-01': 300,
      '2024-03-01': 500,
      '2025-01-01': 3000,
      '2025-02-01': 3400,
      '2025-02-10': 3410,
    });
    expect(listChartValues(context, 'monthOfYearTrend').slice(0, 2)).toEqual([350, 200]);
  });
});

describe('comparisons', () => {
  const valuesByTime = {
    '2024-01-01': 0,
    '2024-02-01': 300,
    '2024-03-01': 500,
    '2024-04-01': 650,
    '2025-01-01': 3000,
    '2025-02-01': 3250,
    '2025-03-01': 3450,
    '2025-03-10': 3480,
  };

  test('the month comparison sets a year beside the one before', () => {
    const { series } = computeChartData(buildContext(valuesByTime), 'monthComparison');
    expect(series.map((year) => describeSeries(year).slice(0, 3))).toEqual([
      [300, 200, 150],
      [250, 200, '30 partial'],
    ]);
  });

  test('the finding compares only months that are complete in both years', () => {
    expect(computeChartData(buildContext(valuesByTime), 'monthComparison').finding).toEqual({
      type: 'comparison',
      ratio: -0.1,
      year: 2025,
      earlierYear: 2024,
      monthCount: 2,
    });
  });

  test('a year without data is a gap in the three-year comparison', () => {
    const { series } = computeChartData(buildContext(valuesByTime), 'threeYearComparison');
    expect(series.map((year) => describeSeries(year)[0])).toEqual([null, 300, 250]);
  });
});
