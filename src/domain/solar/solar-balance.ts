import { sum } from 'd3-array';

import { getCostCurve, hasPrice } from '../billing/cost-curve';
import { roundMoney, sumMoney, type Money } from '../billing/money';
import { getCurveRange, isGap, measureUse, type Curve } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import { YEAR_MS } from '../forecast/monthly-values';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { intersectRanges, type TimeRange } from '../time/time-range';
import type { SolarSystem } from './solar-system';

/** All figures cover the same time: that in which every meter of the system has data. */
export interface EnergyBalance {
  /** From the first to the last instant of that time. */
  range: TimeRange;
  generation: number;
  export: number;
  import: number;
  ownUse: number;
  houseUse: number;
  /** `ownUse` ÷ `generation`. */
  ownUseShare: number | null;
  /** `ownUse` ÷ `houseUse`. */
  selfSufficiency: number | null;
}

export interface SolarBalance extends EnergyBalance {
  /** An amount of money is null if a part of the time has no price. */
  importCost: Money | null;
  feedInIncome: Money | null;
  /** `importCost` − `feedInIncome`. */
  netCost: Money | null;
}

function listCoveredRanges(curve: Curve, range: TimeRange): TimeRange[] {
  const curveRange = getCurveRange(curve);
  const overlap = curveRange && intersectRanges(curveRange, range);
  if (!overlap) return [];
  if (measureUse(curve, overlap).coverage === 'complete') return [overlap];

  const { times } = curve;
  const coveredRanges: TimeRange[] = [];
  let start = times[0];
  for (let index = 0; index < times.length; index++) {
    if (index < times.length - 1 && !isGap(curve, index)) continue;
    coveredRanges.push({ start, end: times[index] });
    start = times[index + 1];
  }
  return coveredRanges.flatMap((covered) => intersectRanges(covered, overlap) ?? []);
}

function measureCost(
  household: Household,
  meters: readonly Meter[],
  ranges: readonly TimeRange[],
): Money | null {
  const costs = meters.flatMap((meter) =>
    ranges.map((range) => measureUse(getCostCurve(household, meter), range)),
  );
  const isPriced = costs.length > 0 && costs.every(({ coverage }) => coverage === 'complete');
  return isPriced ? roundMoney(sum(costs, ({ amount }) => amount)) : null;
}

/** Returns null where the readings give no share between 0 and 1. */
function calculateShare(part: number, total: number): number | null {
  return total > 0 && part >= 0 && part <= total ? part / total : null;
}

function measureEnergy(
  household: Household,
  system: SolarSystem,
  ranges: readonly TimeRange[],
): EnergyBalance {
  const measureAmount = (meter: Meter): number =>
    sum(ranges, (range) => measureUse(getMeterCurve(household, meter), range).amount);
  const ownUse = measureAmount(system.ownUse);
  const exported = sum(system.exportMeters, measureAmount);
  const imported = sum(system.importMeters, measureAmount);
  return {
    range: { start: ranges[0].start, end: ranges[ranges.length - 1].end },
    generation: ownUse + exported,
    export: exported,
    import: imported,
    ownUse,
    houseUse: ownUse + imported,
    ownUseShare: calculateShare(ownUse, ownUse + exported),
    selfSufficiency: calculateShare(ownUse, ownUse + imported),
  };
}

/** Returns null if the system's meters have no time in common within `range`. */
export function measureSolarBalance(
  household: Household,
  system: SolarSystem,
  range: TimeRange,
): SolarBalance | null {
  const ranges = listCoveredRanges(getMeterCurve(household, system.houseUse), range);
  if (ranges.length === 0) return null;

  const earningMeters = [...system.exportMeters, ...system.generationMeters].filter((meter) =>
    hasPrice(household, meter),
  );
  const importCost = measureCost(household, system.importMeters, ranges);
  const feedInCost = measureCost(household, earningMeters, ranges);
  return {
    ...measureEnergy(household, system, ranges),
    importCost,
    feedInIncome: feedInCost === null ? null : roundMoney(-feedInCost),
    netCost: importCost === null || feedInCost === null ? null : sumMoney([importCost, feedInCost]),
  };
}

/** Measures the last year that the meters share. It builds no cost curve, since it runs at launch. */
export function measureLatestYear(household: Household, system: SolarSystem): EnergyBalance | null {
  const curve = getMeterCurve(household, system.houseUse);
  const end = curve.times.at(-1) ?? 0;
  const ranges = listCoveredRanges(curve, { start: end - YEAR_MS, end });
  return ranges.length > 0 ? measureEnergy(household, system, ranges) : null;
}
