import { findBilledMeterOn } from '../billing/billed-cost';
import { getCostCurve } from '../billing/cost-curve';
import { roundMoney, type Money } from '../billing/money';
import { measureUnitPrice } from '../billing/price-schedule';
import { measureUse } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import { getDismissedUntil, type Dismissal } from '../dismissal';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { getMeterFlow } from '../solar/meter-flow';
import { findSolarSystem, resolveSolarSystem } from '../solar/solar-system';
import { toLocalDate } from '../time/local-date';
import { DAY_MS, type TimeRange } from '../time/time-range';
import { detectExcess, type Excess } from './detect-excess';

/** House use that ends earlier than this before an assessed range is no longer being recorded. */
const MAX_HOUSE_USE_LAG_MS = 7 * DAY_MS;

export interface UnusualUse extends Excess {
  /** `annualExcess` at the unit price within `range`. Null without a price. */
  annualCost: Money | null;
  /** Saving this record dismisses the finding. */
  dismissal: Dismissal;
}

function isAssessed(household: Household, meter: Meter): boolean {
  if (meter.archived || meter.mayRunBackwards || meter.mode === 'vehicle') return false;
  // Any other virtual meter would repeat the finding of its source.
  if (meter.mode === 'virtual') return resolveSolarSystem(household, meter) !== null;
  return getMeterFlow(household, meter) === 'consumption';
}

/** With solar panels, import rises in every dull month, so house use is assessed instead. */
function isReplacedByHouseUse(household: Household, meter: Meter, range: TimeRange): boolean {
  const system = findSolarSystem(household, meter.id);
  if (!system || system.houseUse.id === meter.id) return false;
  const knownUntil = getMeterCurve(household, system.houseUse).times.at(-1) ?? -Infinity;
  return knownUntil > range.start - MAX_HOUSE_USE_LAG_MS;
}

/** Returns the price of one more unit, also where another meter carries the contract. */
function measureMarginalPrice(household: Household, meter: Meter, range: TimeRange): number | null {
  const suppliedMeter = resolveSolarSystem(household, meter)?.importMeters[0] ?? meter;
  const lastDay = toLocalDate(range.end - 1, household.settings.timeZone);
  const billedMeter = findBilledMeterOn(household, suppliedMeter, lastDay);
  const unitPrice = measureUnitPrice(household, billedMeter, range);
  if (unitPrice === null) return null;
  const [billedAmount, suppliedAmount] = [billedMeter, suppliedMeter].map(
    (measuredMeter) => measureUse(getMeterCurve(household, measuredMeter), range).amount,
  );
  return (unitPrice * billedAmount) / suppliedAmount;
}

/** A tank has no base price, so its cost is proportional to its use. */
function measureStockPrice(household: Household, meter: Meter, excess: Excess): number | null {
  const cost = measureUse(getCostCurve(household, meter), excess.range);
  return cost.coverage === 'complete' ? cost.amount / excess.amount : null;
}

/** Assesses the use up to the meter's last reading. Null if it overlaps a dismissed finding. */
export function findUnusualUse(household: Household, meter: Meter): UnusualUse | null {
  if (!isAssessed(household, meter)) return null;
  const curve = getMeterCurve(household, meter);
  const kind = meter.mode === 'tank' ? 'heat' : meter.kind;
  const excess = detectExcess(curve, kind, household.settings.timeZone);
  if (!excess || isReplacedByHouseUse(household, meter, excess.range)) return null;

  const dismissal = { id: `${meter.id}/unusualUse`, meterId: meter.id, until: excess.range.end };
  if (getDismissedUntil(household.dismissals, dismissal.id) > excess.range.start) return null;

  const unitPrice =
    meter.mode === 'tank'
      ? measureStockPrice(household, meter, excess)
      : measureMarginalPrice(household, meter, excess.range);
  const annualCost = unitPrice === null ? null : roundMoney(excess.annualExcess * unitPrice);
  return { ...excess, annualCost, dismissal };
}
