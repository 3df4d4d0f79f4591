import { sum } from 'd3-array';

import type { MeterKind } from '../meters/meter';
import { YEAR_MS } from '../time/time-range';
import { isSouthernZone } from './hemisphere';
import { buildMonthlyValues, MONTH_DURATIONS_MS, type MonthlyValues } from './monthly-values';

/** `solar` is for a meter that is known to count generation or feed-in. */
export type SeasonKind = MeterKind | 'solar';

export interface SeasonShape {
  /** Use per millisecond in each month, scaled to a yearly total of 1. */
  rates: MonthlyValues;
  /** The shape's relative probability before any reading is seen. */
  priorWeight: number;
}

function toRates(monthlyShares: MonthlyValues): MonthlyValues {
  const total = sum(monthlyShares);
  return buildMonthlyValues((month) => monthlyShares[month] / total / MONTH_DURATIONS_MS[month]);
}

function mixRates(base: MonthlyValues, other: MonthlyValues, otherShare: number): MonthlyValues {
  return buildMonthlyValues((month) => (1 - otherShare) * base[month] + otherShare * other[month]);
}

const FLAT = buildMonthlyValues(() => 1 / YEAR_MS);
/** The degree-day shares by which German heating bills are apportioned, per mille. */
const HEATING = toRates([170, 150, 130, 80, 40, 40 / 3, 40 / 3, 40 / 3, 30, 80, 120, 160]);
const HOUSEHOLD = toRates([100, 88, 90, 81, 77, 71, 72, 73, 74, 84, 90, 100]);
const COOLING = toRates([0, 0, 0, 20, 80, 190, 290, 260, 130, 30, 0, 0]);
const SOLAR = toRates([25, 45, 85, 115, 130, 135, 135, 120, 95, 65, 30, 20]);

/** The flat share of a heating shape is hot water. */
const HEATING_SHAPES: SeasonShape[] = [
  { rates: HEATING, priorWeight: 3 },
  { rates: mixRates(HEATING, FLAT, 0.15), priorWeight: 4 },
  { rates: mixRates(HEATING, FLAT, 0.3), priorWeight: 2 },
  { rates: mixRates(HEATING, FLAT, 0.6), priorWeight: 0.5 },
  { rates: FLAT, priorWeight: 0.25 },
];

const SHAPES_BY_KIND: Record<SeasonKind, SeasonShape[]> = {
  electricity: [
    { rates: HOUSEHOLD, priorWeight: 5 },
    { rates: FLAT, priorWeight: 2 },
    { rates: mixRates(HOUSEHOLD, HEATING, 0.3), priorWeight: 1 },
    { rates: mixRates(HOUSEHOLD, HEATING, 0.7), priorWeight: 0.25 },
    { rates: mixRates(HOUSEHOLD, COOLING, 0.15), priorWeight: 1 },
    { rates: mixRates(HOUSEHOLD, COOLING, 0.35), priorWeight: 0.5 },
    { rates: SOLAR, priorWeight: 0.25 },
  ],
  gas: HEATING_SHAPES,
  heat: HEATING_SHAPES,
  // Fuel is either heating oil or a vehicle's, with equal probability.
  fuel: [...HEATING_SHAPES, { rates: FLAT, priorWeight: 9 }],
  water: [
    { rates: FLAT, priorWeight: 9 },
    { rates: mixRates(FLAT, COOLING, 0.2), priorWeight: 1 },
  ],
  other: [{ rates: FLAT, priorWeight: 1 }],
  solar: [
    { rates: SOLAR, priorWeight: 3 },
    { rates: mixRates(SOLAR, FLAT, 0.5), priorWeight: 1 },
  ],
};

/** Lists the typical shapes of `kind`, shifted by six months south of the equator. */
export function listSeasonShapes(kind: SeasonKind, timeZone: string): SeasonShape[] {
  const monthShift = isSouthernZone(timeZone) ? 6 : 0;
  return SHAPES_BY_KIND[kind].map(({ rates, priorWeight }) => ({
    rates: buildMonthlyValues((month) => rates[(month + monthShift) % 12]),
    priorWeight,
  }));
}
