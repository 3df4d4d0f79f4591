import { getCounterLog } from '../curve/meter-curve';
import { getSerial, type Household } from '../household';
import { isReadable, listTariffs, type Meter } from '../meters/meter';
import type { CounterPoint } from '../readings/check-reading';
import type { Tariff } from '../readings/reading';
import { sliceSeries } from '../readings/reading-series';
import { getDayRange, type LocalDate } from '../time/local-date';
import type { TimeRange } from '../time/time-range';

/** Holds only values that somebody entered. Nothing is interpolated, because people sign it. */
export interface HandoverCounter {
  tariff: Tariff;
  /** The last value of the handover day. */
  reading: CounterPoint | null;
}

export interface HandoverMeter {
  meter: Meter;
  /** Of the counter that is installed at the end of the handover day. */
  serial: string | null;
  counters: HandoverCounter[];
}

function findLastReading(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  day: TimeRange,
): CounterPoint | null {
  // The entries of a usage meter are amounts, not values of its counter.
  if (!isReadable(meter)) return null;
  const { takenAt, valueMicros } = sliceSeries(getCounterLog(household, meter, tariff).points, day);
  const index = takenAt.length - 1;
  return index < 0 ? null : { takenAt: takenAt[index], valueMicros: valueMicros[index] };
}

/** Omits virtual meters, which nobody can read, and vehicles. */
export function listHandoverMeters(
  household: Household,
  meters: readonly Meter[],
  date: LocalDate,
): HandoverMeter[] {
  const { timeZone } = household.settings;
  const day = getDayRange(date, date, timeZone);
  return meters.filter(isHandedOver).map((meter) => ({
    meter,
    serial: getSerial(household, meter, day.end),
    counters: listTariffs(meter).map((tariff) => ({
      tariff,
      reading: findLastReading(household, meter, tariff, day),
    })),
  }));
}

export function isHandedOver(meter: Meter): boolean {
  return meter.mode !== 'virtual' && meter.mode !== 'vehicle';
}

/** Tells whether the app could hold a reading for the handover day, but does not. */
export function isReadingMissing({ meter, counters }: HandoverMeter): boolean {
  return isReadable(meter) && counters.some(({ reading }) => reading === null);
}
