import { getCounterLog } from '../curve/meter-curve';
import { listExchanges, type Household } from '../household';
import { hasPurchases, listTariffs, type Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import {
  findReadingIndex,
  getStepMicros,
  precedesExchange,
  type CounterLog,
} from '../readings/counter-log';
import type { Exchange } from '../readings/exchange';
import type { Reading, Tariff } from '../readings/reading';
import { toAmountMicros } from '../tanks/tank-settings';
import { getWallClockTime } from '../time/local-date';
import type { Instant, TimeRange } from '../time/time-range';
import { getUtcOffsetMs, toWallClock } from '../time/time-zone';
import type { CsvCell } from './csv-writer';
import { ALL_TIME, getReadingRange } from './export-scope';
import { listPurchaseRows, type CsvRow } from './purchase-rows';
import {
  PURCHASE_CSV_COLUMNS,
  READINGS_CSV_COLUMNS,
  READINGS_CSV_LABELS,
  type CounterEvent,
  type CsvLanguage,
  type ReadingsCsvLabels,
} from './readings-csv-labels';

export interface ReadingsCsvOptions {
  language: CsvLanguage;
  /** Limits the readings and exchanges. Defaults to all time. */
  range?: TimeRange;
}

/** A reading, or one of the two values of an exchange. */
interface LogRow extends Pick<Reading, 'takenAt' | 'tariff' | 'valueMicros'> {
  reading?: Reading;
  event: CounterEvent | null;
  serial: string | null;
}

function listCounterRows(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  readings: readonly Reading[],
): LogRow[] {
  const log = getCounterLog(household, meter, tariff);
  const pendingExchanges = listExchanges(household, meter.id);
  const rows: LogRow[] = [];
  let { serial } = meter;

  const addExchange = ({ exchangedAt: takenAt, counters, newSerial }: Exchange): void => {
    const counter = counters.find((candidate) => candidate.tariff === tariff);
    if (counter) {
      rows.push(
        { takenAt, tariff, valueMicros: counter.oldFinalMicros, event: 'oldFinal', serial },
        {
          takenAt,
          tariff,
          valueMicros: counter.newStartMicros,
          event: 'newStart',
          serial: newSerial,
        },
      );
    }
    serial = newSerial;
  };
  const findEvent = ({ takenAt, rolloverDigits }: Reading): CounterEvent | null => {
    if (rolloverDigits !== null) return 'rollover';
    if (meter.mode !== 'counter' || !meter.mayRunBackwards) return null;
    return getStepMicros(log, findReadingIndex(log, takenAt)) < 0 ? 'backwards' : null;
  };

  for (const reading of [...readings].sort((first, second) => first.takenAt - second.takenAt)) {
    while (pendingExchanges.length > 0 && isAfterExchange(log, reading, pendingExchanges[0])) {
      addExchange(pendingExchanges[0]);
      pendingExchanges.shift();
    }
    const { takenAt, valueMicros } = reading;
    rows.push({ takenAt, tariff, valueMicros, reading, event: findEvent(reading), serial });
  }
  pendingExchanges.forEach(addExchange);
  return rows;
}

function isAfterExchange(
  log: CounterLog,
  { takenAt }: Reading,
  { exchangedAt }: Exchange,
): boolean {
  return takenAt === exchangedAt ? !precedesExchange(log, takenAt) : takenAt > exchangedAt;
}

/** Spreadsheets read this form as a date in every locale, but not with an offset appended. */
function formatLocalTime(instant: Instant, timeZone: string): string {
  return new Date(toWallClock(instant, timeZone)).toISOString().slice(0, 16).replace('T', ' ');
}

/** Names a second offset if the period's end has another one, as in `UTC+02:00/+01:00`. */
function formatOffsets(instants: readonly Instant[], timeZone: string): string {
  const offsets = new Set(instants.map((instant) => getUtcOffsetMs(instant, timeZone)));
  const texts = [...offsets].map(
    (offsetMs) => (offsetMs < 0 ? '-' : '+') + getWallClockTime(Math.abs(offsetMs)),
  );
  return `UTC${texts.join('/')}`;
}

function formatEvent({ event, reading }: LogRow, labels: ReadingsCsvLabels): string | null {
  if (reading?.rolloverDigits) return `${labels.events.rollover} ${10 ** reading.rolloverDigits}`;
  return event && labels.events[event];
}

function formatRow(row: LogRow, meter: Meter, labels: ReadingsCsvLabels, timeZone: string): CsvRow {
  const { takenAt, tariff, reading } = row;
  const endsAt = reading?.endsAt ?? null;
  const value = toUnits(toAmountMicros(meter, row.valueMicros));
  const cells = {
    endDate: endsAt === null ? null : formatLocalTime(endsAt, timeZone),
    tariff: tariff === 'single' ? null : labels.tariffs[tariff],
    reading: endsAt === null ? value : null,
    use: endsAt === null ? null : value,
    temperature: reading?.temperature ?? null,
    note: reading?.note ?? null,
    event: meter.mode === 'tank' ? labels.fuelEvents.level : formatEvent(row, labels),
    serial: row.serial,
  };
  return { takenAt, endsAt, cells };
}

/** The name identifies a meter in the file, so equal names get a number. */
export function assignUniqueNames(meters: readonly Meter[]): Meter[] {
  const usedNames = new Set<string>();
  return meters.map((meter) => {
    let { name } = meter;
    for (let number = 2; usedNames.has(name); number++) name = `${meter.name} (${number})`;
    usedNames.add(name);
    return { ...meter, name };
  });
}

/**
 * Yields the header, then the readings and exchanges of `meters` in a form that imports back to the
 * same data. `readings` may be in any order; they are passed in because `household` holds no notes.
 */
export function* generateReadingsCsvRows(
  household: Household,
  meters: readonly Meter[],
  readings: readonly Reading[],
  { language, range = ALL_TIME }: ReadingsCsvOptions,
): Generator<CsvCell[]> {
  const labels = READINGS_CSV_LABELS[language];
  const namedMeters = assignUniqueNames(meters);
  const { timeZone } = household.settings;
  const columns = [
    ...READINGS_CSV_COLUMNS,
    ...(meters.some(hasPurchases) ? PURCHASE_CSV_COLUMNS : []),
  ];

  yield columns.map((column) => labels.columns[column]);
  for (const [index, meter] of meters.entries()) {
    const { start, end } = getReadingRange(meter, range);
    const listReadings = (tariff: Tariff): Reading[] =>
      readings.filter((reading) => reading.meterId === meter.id && reading.tariff === tariff);
    const rows = listTariffs(meter)
      .flatMap((tariff) => listCounterRows(household, meter, tariff, listReadings(tariff)))
      .map((row) => formatRow(row, meter, labels, timeZone))
      .concat(listPurchaseRows({ household, range }, meter, labels))
      .filter(({ takenAt }) => takenAt >= start && takenAt < end)
      .sort((first, second) => first.takenAt - second.takenAt);
    for (const { takenAt, endsAt, cells } of rows) {
      const sharedCells: CsvRow['cells'] = {
        meter: namedMeters[index].name,
        date: formatLocalTime(takenAt, timeZone),
        unit: meter.unit,
        meterKind: labels.kinds[meter.kind],
        utcOffset: formatOffsets([takenAt, endsAt ?? takenAt], timeZone),
      };
      yield columns.map((column) => sharedCells[column] ?? cells[column] ?? null);
    }
  }
}
