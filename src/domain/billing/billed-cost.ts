import { sort } from 'd3-array';

import { measureUse, type Curve } from '../curve/curve';
import { spliceCurves } from '../curve/splice-curves';
import { DependencyCache } from '../dependency-cache';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { addDays, getStartOfDate, type LocalDate } from '../time/local-date';
import { intersectRanges, type TimeRange } from '../time/time-range';
import { isInForce, listContracts } from './contract-queries';
import { getCostCurve } from './cost-curve';
import { findBilledMeter, listConversions, selectCostMeters } from './cost-meters';
import { roundMoney, sumMoney, type Money } from './money';

// The contract for one use can move between a meter and its conversion, as from m³ to kWh.

interface BilledSpan {
  meter: Meter;
  range: TimeRange;
}

function findMeterUnderContract(
  household: Household,
  candidates: readonly Meter[],
  date: LocalDate,
): Meter | undefined {
  return candidates.find(({ id }) =>
    listContracts(household, id).some((contract) => isInForce(contract, date)),
  );
}

/** Like `findBilledMeter`, but a contract in force on `date` takes precedence. */
export function findBilledMeterOn(household: Household, meter: Meter, date: LocalDate): Meter {
  const candidates = [meter, ...listConversions(household, meter)];
  return findMeterUnderContract(household, candidates, date) ?? findBilledMeter(household, meter);
}

/**
 * Divides all time between `meter` and its conversions among `members`. A conversion applies while
 * it has a contract in force and `meter` has none.
 */
function listBilledSpans(
  household: Household,
  meter: Meter,
  members: readonly Meter[],
): BilledSpan[] {
  const conversions = listConversions(household, meter).filter((other) => members.includes(other));
  const candidates = [meter, ...conversions];
  const changeDates = candidates
    .flatMap(({ id }) => listContracts(household, id))
    .flatMap(({ startsOn, endsOn }) => (endsOn ? [startsOn, addDays(endsOn, 1)] : [startsOn]));

  const spans = [{ meter, range: { start: -Infinity, end: Infinity } }];
  for (const date of sort(new Set(changeDates))) {
    const billedMeter = findMeterUnderContract(household, candidates, date) ?? meter;
    const previous = spans[spans.length - 1];
    if (billedMeter === previous.meter) continue;
    previous.range.end = getStartOfDate(date, household.settings.timeZone);
    spans.push({ meter: billedMeter, range: { start: previous.range.end, end: Infinity } });
  }
  return spans;
}

const curveCache = new DependencyCache<Curve>();

/** Returns the cost of the meter's use, from whichever meter `listBilledSpans` names at each time. */
export function getBilledCostCurve(
  household: Household,
  meter: Meter,
  members: readonly Meter[],
): Curve {
  const parts = listBilledSpans(household, meter, members).map((span) => ({
    curve: getCostCurve(household, span.meter),
    range: span.range,
  }));
  if (parts.length === 1) return parts[0].curve;
  const dependencies = parts.flatMap(({ curve, range }) => [curve, range.start]);
  return curveCache.getOrCompute(meter, 'billed', dependencies, () => spliceCurves(parts));
}

export interface TotalCost {
  total: Money;
  /** Their use is paid for through another meter. */
  omittedMeters: Meter[];
  /** They measure the same use, and each counts for a part of the time. */
  alternatingMeters: Meter[];
}

/** Adds the costs of `meters` in `range`, and pays for each use once. */
export function measureTotalCost(
  household: Household,
  meters: readonly Meter[],
  range: TimeRange,
): TotalCost {
  const costMeters = selectCostMeters(household, meters);
  const costs = costMeters.map((meter) =>
    roundMoney(measureUse(getBilledCostCurve(household, meter, meters), range).amount),
  );
  const billedSets = costMeters.map((meter) => {
    const spans = listBilledSpans(household, meter, meters);
    return new Set(spans.flatMap((span) => (intersectRanges(span.range, range) ? span.meter : [])));
  });
  // The number of meters that pay for the use of `meter`, or 0 if it is not one of them.
  const countBilledMeters = (meter: Meter): number =>
    billedSets.find((set) => set.has(meter))?.size ?? 0;
  return {
    total: sumMoney(costs),
    omittedMeters: meters.filter((meter) => countBilledMeters(meter) === 0),
    alternatingMeters: meters.filter((meter) => countBilledMeters(meter) > 1),
  };
}
