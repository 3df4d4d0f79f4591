import { SAMPLE_SETTINGS } from '../../dev/sample/sample-household';
import type { Writer } from '../../src/db/writer';
import { measureUse, type Curve } from '../../src/domain/curve/curve';
import { getCounterKey, type Household } from '../../src/domain/household';
import { createMeter, type Meter } from '../../src/domain/meters/meter';
import type { VirtualSource } from '../../src/domain/meters/virtual-source';
import { toMicros } from '../../src/domain/numbers/micros';
import { createExchange } from '../../src/domain/readings/exchange';
import { createReading, type Reading, type Tariff } from '../../src/domain/readings/reading';
import { createSeries } from '../../src/domain/readings/reading-series';
import { buildCollections, COLLECTION_NAMES, type Collections } from '../../src/domain/records';
import { createWallClock } from '../../src/domain/time/local-date';
import { getPeriod, type PeriodUnit } from '../../src/domain/time/periods';
import { toInstant } from '../../src/domain/time/time-zone';
import { rollup } from 'd3-array';

export const BERLIN = 'Europe/Berlin';

/** Test data that can become a snapshot, a database, or a running app's contents. */
export type HouseholdFixture = Partial<Collections> & { readings?: Reading[] };

/** Parses `2025-01-20` or `2025-01-20 18:00` as local time. */
export function parseLocal(text: string, timeZone = BERLIN) {
  const [date, time] = text.split(' ');
  return toInstant(createWallClock(date, time), timeZone);
}

/** The meter's name is also its id. */
export function buildMeter(name: string, fields: Partial<Meter> = {}) {
  return createMeter({ id: name, name, kind: 'electricity', createdAt: 0, ...fields });
}

export function buildVirtualMeter(
  name: string,
  sources: VirtualSource[],
  fields: Partial<Meter> = {},
) {
  return buildMeter(name, { mode: 'virtual', sources, ...fields });
}

export function buildReadings(
  meter: Meter,
  valuesByTime: Record<string, number>,
  { timeZone = BERLIN, ...fields }: Partial<Reading> & { timeZone?: string } = {},
) {
  return Object.entries(valuesByTime).map(([time, value]) =>
    createReading({
      meterId: meter.id,
      takenAt: parseLocal(time, timeZone),
      valueMicros: toMicros(value),
      ...fields,
    }),
  );
}

/** `values` holds the old final and the new start value of each tariff. */
export function buildExchange(
  meter: Meter,
  time: string,
  values: Partial<Record<Tariff, [number, number]>>,
  newSerial: string | null = null,
) {
  const counters = Object.entries(values).map(([tariff, [oldFinal, newStart]]) => ({
    tariff: tariff as Tariff,
    oldFinalMicros: toMicros(oldFinal),
    newStartMicros: toMicros(newStart),
  }));
  return createExchange({ meterId: meter.id, exchangedAt: parseLocal(time), counters, newSerial });
}

export function buildHousehold(fixture: HouseholdFixture, timeZone = BERLIN): Household {
  return {
    ...buildCollections((name) => fixture[name] ?? []),
    settings: { ...SAMPLE_SETTINGS, timeZone },
    seriesByCounter: rollup(fixture.readings ?? [], createSeries, (reading) =>
      getCounterKey(reading.meterId, reading.tariff),
    ),
  };
}

export async function writeFixture(writer: Writer, fixture: HouseholdFixture) {
  for (const name of COLLECTION_NAMES) await writer.saveRecords(name, fixture[name] ?? []);
  await writer.saveReadings(fixture.readings ?? []);
}

/** Describes the period that contains `date` as `280`, `112.5 partial` or `no data`. */
export function describePeriod(curve: Curve, unit: PeriodUnit, date: string, timeZone = BERLIN) {
  const { amount, coverage } = measureUse(
    curve,
    getPeriod(parseLocal(date, timeZone), unit, timeZone),
  );
  if (coverage === 'none') return 'no data';
  const rounded = String(Number(amount.toFixed(3)));
  return coverage === 'partial' ? `${rounded} partial` : rounded;
}

/** `months` are given as `2025-01`. */
export function describeMonths(curve: Curve, ...months: string[]) {
  return months.map((month) => describePeriod(curve, 'month', `${month}-01`));
}
