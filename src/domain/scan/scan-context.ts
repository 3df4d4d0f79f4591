import { measureUse } from '../curve/curve';
import { getTariffCurve } from '../curve/meter-curve';
import { getSerial, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import { findPointBefore, type CounterPoint } from '../readings/check-reading';
import type { Tariff } from '../readings/reading';
import { DAY_MS, type Instant } from '../time/time-range';

const HISTORY_MS = 365 * DAY_MS;

/** What the ranking knows of a counter. Values are in the meter's unit. */
export interface ScanContext extends Pick<
  Meter,
  'wholeDigits' | 'decimals' | 'serial' | 'mayRunBackwards'
> {
  previous: number | null;
  /** The use that is expected since `previous`. */
  usualUse: number | null;
}

export function getScanContext(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  takenAt: Instant,
): ScanContext {
  const estimateUseSince = ({ takenAt: end }: CounterPoint): number | null => {
    const curve = getTariffCurve(household, meter, tariff);
    const { amount, coveredMs, coverage } = measureUse(curve, { start: end - HISTORY_MS, end });
    if (coverage === 'none') return null;
    // Use within a day is bursty, so less counts as one day.
    return (Math.abs(amount) / coveredMs) * Math.max(takenAt - end, DAY_MS);
  };
  const previous = findPointBefore(household, meter, tariff, takenAt + 1);
  return {
    wholeDigits: meter.wholeDigits,
    decimals: meter.decimals,
    mayRunBackwards: meter.mayRunBackwards,
    serial: getSerial(household, meter, takenAt),
    previous: previous && toUnits(previous.valueMicros),
    usualUse: previous && estimateUseSince(previous),
  };
}
