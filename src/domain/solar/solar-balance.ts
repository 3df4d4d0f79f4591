import { sum } from 'd3-array';

import { hasPrice, measureCompleteCost } from '../billing/cost-curve';
import { roundMoney, sumMoney, type Money } from '../billing/money';
import { listCommonRanges } from '../curve/covered-ranges';
import { measureTerm } from '../curve/curve-term';
import { getSourceCurve, listCoverageCurves } from '../curve/meter-curve';
import { createSourceTerm } from '../curve/source-term';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import type { VirtualSource } from '../meters/virtual-source';
import { YEAR_MS, type TimeRange } from '../time/time-range';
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

function measureCost(
  household: Household,
  meters: readonly Meter[],
  ranges: readonly TimeRange[],
): Money | null {
  const costs = meters.flatMap((meter) =>
    ranges.map((range) => measureCompleteCost(household, meter, range)),
  );
  return costs.length > 0 && costs.every(Number.isFinite) ? roundMoney(sum(costs)) : null;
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
  const measureSource = (source: VirtualSource): number => {
    const curve = getSourceCurve(household, source);
    const term = createSourceTerm({ ...source, sign: 1 }, curve, household.settings.timeZone);
    return sum(ranges, (range) => measureTerm(term, range));
  };
  const generationSources = system.ownUse.sources.filter(({ sign }) => sign > 0);
  const exportSources = system.ownUse.sources.filter(({ sign }) => sign < 0);
  const importSources = system.houseUse.sources.filter(
    ({ meterId }) => meterId !== system.ownUse.id,
  );
  const generation = sum(generationSources, measureSource);
  const exported = sum(exportSources, measureSource);
  const imported = sum(importSources, measureSource);
  const ownUse = generation - exported;
  return {
    range: { start: ranges[0].start, end: ranges[ranges.length - 1].end },
    generation,
    export: exported,
    import: imported,
    ownUse,
    houseUse: ownUse + imported,
    ownUseShare: calculateShare(ownUse, generation),
    selfSufficiency: calculateShare(ownUse, ownUse + imported),
  };
}

/** Returns null if the system's meters have no time in common within `range`. */
export function measureSolarBalance(
  household: Household,
  system: SolarSystem,
  range: TimeRange,
): SolarBalance | null {
  const ranges = listCommonRanges(listCoverageCurves(household, system.houseUse), range);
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

/** Measures the last year that the meters share. It omits the costs, since it runs at launch. */
export function measureLatestYear(household: Household, system: SolarSystem): EnergyBalance | null {
  const curves = listCoverageCurves(household, system.houseUse);
  const end = listCommonRanges(curves, { start: -Infinity, end: Infinity }).at(-1)?.end ?? 0;
  const ranges = listCommonRanges(curves, { start: end - YEAR_MS, end });
  return ranges.length > 0 ? measureEnergy(household, system, ranges) : null;
}
