import { sum } from 'd3-array';
import fc from 'fast-check';
import zoneMetadata from 'moment-timezone/data/meta/latest.json';

import { BERLIN, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { CurveBuilder } from '../curve/curve-builder';
import { METER_KINDS } from '../meters/meter';
import { addMonths } from '../time/local-date';
import { forecastFromEarlierUse, forecastUse } from './forecast-use';
import { isSouthernZone } from './hemisphere';
import type { SeasonKind } from './season-shapes';

const HEATING_YEAR = [1700, 1500, 1300, 800, 400, 130, 130, 140, 300, 800, 1200, 1600];
/** No typical shape has a peak in October. */
const HARVEST_YEAR = [100, 100, 100, 100, 100, 100, 100, 100, 100, 900, 100, 100];

/** Month 0 is January 2021. */
function getMonthRange(firstMonth: number, monthCount: number, timeZone = BERLIN) {
  const [start, end] = [firstMonth, firstMonth + monthCount].map((offset) =>
    parseLocal(addMonths('2021-01-01', offset), timeZone),
  );
  return { start, end };
}

/** A null amount leaves a gap. */
function buildCurve(amounts: (number | null)[], { stepMonths = 1, timeZone = BERLIN } = {}) {
  const builder = new CurveBuilder();
  amounts.forEach((amount, index) => {
    const { start, end } = getMonthRange(index * stepMonths, stepMonths, timeZone);
    if (amount !== null) builder.addSegment(start, end, amount * 1e6);
  });
  return builder.toCurve();
}

function forecastMonths(
  amounts: (number | null)[],
  kind: SeasonKind,
  firstMonth: number,
  monthCount = 1,
) {
  return forecastUse(buildCurve(amounts), kind, BERLIN, getMonthRange(firstMonth, monthCount));
}

function scaleAmounts(amounts: number[], factor: number) {
  return amounts.map((amount) => amount * factor);
}

test('a covered range is measured and has no uncertainty', () => {
  expect(forecastMonths(HEATING_YEAR, 'gas', 0, 3)).toMatchObject({
    total: 4500,
    low: 4500,
    high: 4500,
    estimatedMs: 0,
  });
});

test("a meter's own earlier years outweigh the typical shapes", () => {
  expect(
    forecastMonths([...HARVEST_YEAR, ...HARVEST_YEAR], 'electricity', 33).total,
  ).toBeGreaterThan(800);
});

test('a recent year weighs more than an older one', () => {
  const amounts = [...scaleAmounts(HEATING_YEAR, 2), ...HEATING_YEAR];
  expect(forecastMonths(amounts, 'gas', 24, 12).total).toBeLessThan(1.35 * sum(HEATING_YEAR));
});

test('a year that runs high raises the forecast for its remainder', () => {
  const forecastSecondHalf = (factor: number) =>
    forecastMonths(
      [...HEATING_YEAR, ...scaleAmounts(HEATING_YEAR.slice(0, 6), factor)],
      'gas',
      18,
      6,
    ).total;
  const ratio = forecastSecondHalf(1.4) / forecastSecondHalf(1);
  expect(ratio).toBeGreaterThan(1.15);
  expect(ratio).toBeLessThan(1.4);
});

test('yearly readings do not flatten the heating season', () => {
  const curve = buildCurve([12000, 12000, 12000], { stepMonths: 12 });
  const forecastMonth = (month: number) =>
    forecastUse(curve, 'gas', BERLIN, getMonthRange(month, 1)).total;
  expect(forecastMonth(36)).toBeGreaterThan(4 * forecastMonth(42));
});

test('even use from winter to summer identifies gas that is not used for heating', () => {
  expect(forecastMonths([31, 28, 31, 30, 31, 30], 'gas', 0, 12).total).toBeCloseTo(365, -1);
});

test('rising use in spring identifies an electricity meter as solar', () => {
  const { total } = forecastMonths([100, 190, 330, 470, 510, 550], 'electricity', 11);
  expect(total).toBeLessThan(120);
});

test('heating peaks in July south of the equator', () => {
  const timeZone = 'Australia/Melbourne';
  const curve = buildCurve([12000], { stepMonths: 12, timeZone });
  const forecastMonth = (month: number) =>
    forecastUse(curve, 'heat', timeZone, getMonthRange(month, 1, timeZone)).total;
  expect(forecastMonth(18)).toBeGreaterThan(4 * forecastMonth(12));
});

test('isSouthernZone agrees with the latitude of every IANA zone beyond 10 degrees', () => {
  const misclassified = Object.values(zoneMetadata.zones).filter(
    ({ name, lat }) => Math.abs(lat) > 10 && isSouthernZone(name) !== lat < 0,
  );
  expect(misclassified.map(({ name }) => name)).toEqual([]);
});

test('a gap is estimated instead of counted as zero', () => {
  expect(forecastMonths([310, null, 310], 'other', 1).total).toBeCloseTo(280, 0);
});

test('an erratic meter gets a wider range than a steady one', () => {
  const measureWidth = (earlierFactor: number) => {
    const { low, high, total } = forecastMonths(
      [...scaleAmounts(HEATING_YEAR, earlierFactor), ...HEATING_YEAR],
      'gas',
      24,
      12,
    );
    return (high - low) / total;
  };
  expect(measureWidth(0.5)).toBeGreaterThan(1.5 * measureWidth(1));
});

test('forecastFromEarlierUse ignores the use that was measured in its range', () => {
  const { total } = forecastFromEarlierUse(
    buildCurve([310, 280, 9999]),
    'other',
    BERLIN,
    getMonthRange(2, 1),
  );
  expect(total).toBeCloseTo(310, 0);
});

test('an empty curve is too early and gives finite figures', () => {
  expect(forecastMonths([], 'gas', 0, 12)).toMatchObject({
    total: 0,
    low: 0,
    high: 0,
    isTooEarly: true,
  });
});

test('the total is finite and inside its range for any history', () => {
  const amounts = fc.array(
    fc.option(fc.oneof(fc.constant(0), fc.integer({ min: -500, max: 5000 }))),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...METER_KINDS),
      fc.nat(40),
      (history, kind, firstMonth) => {
        const { low, total, high } = forecastMonths(history, kind, firstMonth, 12);
        expect(Number.isFinite(high - low)).toBe(true);
        expect(total).toBeGreaterThanOrEqual(low);
        expect(total).toBeLessThanOrEqual(high);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
