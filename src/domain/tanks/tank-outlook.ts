import { bisector, range as listIntegers } from 'd3-array';

import { DependencyCache } from '../dependency-cache';
import { forecastUse } from '../forecast/forecast-use';
import { getSeasonModel } from '../forecast/season-model';
import type { SeasonKind } from '../forecast/season-shapes';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import { getPeriodStart } from '../time/periods';
import { DAY_MS, type Instant } from '../time/time-range';
import { listStockPrices } from './stock-prices';
import { getCapacityMicros, getTankLog, type TankLog } from './tank-log';
import { getTankSettings } from './tank-settings';

export const FORECAST_YEARS = 5;
const FORECAST_DAY_OFFSETS = listIntegers(FORECAST_YEARS * 365);

/** The shapes of `fuel` allow for a vehicle, which a tank is not. */
function getSeasonKind({ kind }: Meter): SeasonKind {
  return kind === 'fuel' ? 'heat' : kind;
}

export type OrderAdvice =
  | { type: 'orderNow' }
  | { type: 'orderBy'; at: Instant }
  | { type: 'beyondForecast' }
  | { type: 'tooEarly' };

export interface TankOutlook {
  /** The last level, plus later deliveries, minus the use forecast since. In the meter's unit. */
  stock: number;
  /** True if `stock` includes forecast use. */
  isEstimated: boolean;
  /** `stock` as a share of the capacity, from 0 to 1. Null without a capacity. */
  fillRatio: number | null;
  /** The stock at which to order. */
  reserve: number;
  /** The moving average cost of one unit of the stock. */
  unitPrice: number | null;
  advice: OrderAdvice;
  /** Null if it is too early to say, or more than `FORECAST_YEARS` ahead. */
  emptyAt: Instant | null;
}

/**
 * Adds the later deliveries to the last level. A delivery that would overfill the tank proves that
 * use was above the forecast, so the surplus does not count.
 */
function calculateSupply(
  { times, levelMicros, deliveries }: TankLog,
  capacity: number,
  forecastUseUntil: (end: Instant) => number,
): number {
  const lastIndex = times.length - 1;
  let supply = toUnits(levelMicros[lastIndex]);
  for (const { purchasedAt, amountMicros } of deliveries) {
    if (purchasedAt <= times[lastIndex]) continue;
    supply = Math.min(supply + toUnits(amountMicros), capacity + forecastUseUntil(purchasedAt));
  }
  return supply;
}

function calculateOutlook(
  log: TankLog,
  meter: Meter,
  todayStart: Instant,
  timeZone: string,
): TankOutlook {
  const { times, curve } = log;
  const readAt = times[times.length - 1];
  const kind = getSeasonKind(meter);
  const canForecast = curve.times.length > 0 && !getSeasonModel(curve, kind, timeZone).isTooEarly;

  const forecastUseUntil = (end: Instant): number =>
    canForecast && end > readAt
      ? forecastUse(curve, kind, timeZone, { start: readAt, end }).total
      : 0;
  const capacityMicros = getCapacityMicros(meter);
  const capacity = capacityMicros === null ? null : toUnits(capacityMicros);
  const supply = calculateSupply(log, capacity ?? Infinity, forecastUseUntil);
  // Noon keeps an offset of whole days on the same date across a clock change.
  const getNoon = (dayOffset: number): Instant => todayStart + (dayOffset + 0.5) * DAY_MS;
  const useBisector = bisector((dayOffset: number) => forecastUseUntil(getNoon(dayOffset)));
  const findTimeOfStock = (amount: number): Instant | null => {
    const dayOffset = useBisector.left(FORECAST_DAY_OFFSETS, supply - amount);
    return dayOffset < FORECAST_DAY_OFFSETS.length ? getNoon(dayOffset) : null;
  };

  const stock = Math.min(Math.max(0, supply - forecastUseUntil(todayStart)), capacity ?? Infinity);
  const fullAmount = Math.max(toUnits(log.fullMicros), stock);
  const reserve = (fullAmount * getTankSettings(meter).reservePercent) / 100;

  const getAdvice = (): OrderAdvice => {
    if (stock <= reserve) return { type: 'orderNow' };
    if (!canForecast) return { type: 'tooEarly' };
    const at = findTimeOfStock(reserve);
    return at === null ? { type: 'beyondForecast' } : { type: 'orderBy', at };
  };
  const unitPrice = listStockPrices(log, meter.pricePerUnit).at(-1)?.weight ?? NaN;
  return {
    stock,
    isEstimated: canForecast && todayStart > readAt,
    fillRatio: capacity === null ? null : stock / capacity,
    reserve,
    unitPrice: Number.isNaN(unitPrice) ? null : unitPrice,
    advice: getAdvice(),
    emptyAt: canForecast ? findTimeOfStock(0) : null,
  };
}

const outlookCache = new DependencyCache<TankOutlook>();

/** Returns the cached outlook for the day of `now`, or null before the first level. */
export function getTankOutlook(
  household: Household,
  meter: Meter,
  now: Instant,
): TankOutlook | null {
  const log = getTankLog(household, meter);
  if (log.times.length === 0) return null;
  const { timeZone } = household.settings;
  const todayStart = getPeriodStart(now, 'day', timeZone);
  return outlookCache.getOrCompute(log, timeZone, [todayStart], () =>
    calculateOutlook(log, meter, todayStart, timeZone),
  );
}
