import { isExchangePoint, isOldCounterValue, type CounterLog } from '../../readings/counter-log';
import type { ImportEntry, SkipReason } from '../series/import-series';

/** A value that the meter has already. An import never changes or removes one. */
export interface StoredPoint extends Pick<
  ImportEntry,
  'takenAt' | 'valueMicros' | 'rolloverDigits' | 'event'
> {
  rowNumber: null;
}

export type Point = ImportEntry | StoredPoint;

export type SkipEntry = (entry: ImportEntry, reason: SkipReason) => void;

export function isImported(point: Point): point is ImportEntry {
  return point.rowNumber !== null;
}

export function isExchangeValue({ event }: Point): boolean {
  return event === 'oldFinal' || event === 'newStart';
}

/** A fall to less than half is more than a misread digit or a meter that runs backwards explains. */
export function isSteepDrop(previous: Point, next: Point): boolean {
  return next.valueMicros < previous.valueMicros / 2 && next.valueMicros < previous.valueMicros;
}

function getStoredPoint(log: CounterLog, index: number): StoredPoint {
  const exchangeEvent = log.newStartIndexes.has(index) ? 'newStart' : 'oldFinal';
  return {
    rowNumber: null,
    takenAt: log.points.takenAt[index],
    valueMicros: log.points.valueMicros[index],
    rolloverDigits: log.points.rolloverDigits[index] || null,
    event: isExchangePoint(log, index) ? exchangeEvent : null,
  };
}

/** A minute holds at most one reading and one exchange. A second, far lower value may start an exchange. */
function mergeMinute(
  storedPoints: readonly StoredPoint[],
  entries: readonly ImportEntry[],
  skipEntry: SkipEntry,
): Point[] {
  const points: Point[] = [...storedPoints];
  const statesExchange =
    entries.some(({ event }) => event === 'oldFinal') &&
    entries.some(({ event }) => event === 'newStart');
  for (const statedEntry of entries) {
    // Half of an exchange is an ordinary reading.
    const entry =
      isExchangeValue(statedEntry) && !statesExchange
        ? { ...statedEntry, event: null }
        : statedEntry;
    const conflictingPoints = points.filter((point) =>
      isExchangeValue(entry) ? point.event === entry.event : !isExchangeValue(point),
    );
    const mayBeExchange = points.length === 1 && conflictingPoints.length === 1 && !statesExchange;
    if (
      (statesExchange ? conflictingPoints : points).some(
        ({ valueMicros }) => valueMicros === entry.valueMicros,
      )
    ) {
      skipEntry(entry, 'duplicate');
    } else if (conflictingPoints.length === 0 || (mayBeExchange && isSteepDrop(points[0], entry))) {
      points.push(entry);
    } else if (mayBeExchange && isImported(points[0]) && isSteepDrop(entry, points[0])) {
      points.unshift(entry);
    } else {
      skipEntry(entry, 'conflict');
    }
  }
  return points;
}

/** Puts a reading on the side of the exchange to which the counter log will assign it. */
function orderAroundExchange(points: Point[], previous: Point | undefined): Point[] {
  const oldFinal = points.find(({ event }) => event === 'oldFinal');
  const newStart = points.find(({ event }) => event === 'newStart');
  if (!oldFinal || !newStart) return points;
  const readings = points.filter((point) => !isExchangeValue(point));
  const counter = {
    tariff: 'single',
    oldFinalMicros: oldFinal.valueMicros,
    newStartMicros: newStart.valueMicros,
  } as const;
  const isBefore = readings.some(({ valueMicros }) =>
    isOldCounterValue(valueMicros, previous?.valueMicros, counter),
  );
  return isBefore ? [...readings, oldFinal, newStart] : [oldFinal, newStart, ...readings];
}

/** Merges sorted `entries` into the stored log, without duplicates and conflicts. */
export function mergePoints(
  log: CounterLog,
  entries: readonly ImportEntry[],
  skipEntry: SkipEntry,
): Point[] {
  const storedTimes = log.points.takenAt;
  const storedCount = storedTimes.length;
  const points: Point[] = [];
  let storedIndex = 0;
  let entryIndex = 0;
  while (entryIndex < entries.length) {
    const { takenAt } = entries[entryIndex];
    while (storedIndex < storedCount && storedTimes[storedIndex] < takenAt)
      points.push(getStoredPoint(log, storedIndex++));
    let endIndex = entryIndex + 1;
    while (endIndex < entries.length && entries[endIndex].takenAt === takenAt) endIndex++;

    if (
      endIndex === entryIndex + 1 &&
      (storedIndex === storedCount || storedTimes[storedIndex] > takenAt)
    ) {
      const entry = entries[entryIndex];
      points.push(
        entry.event !== null && isExchangeValue(entry) ? { ...entry, event: null } : entry,
      );
    } else {
      const storedPoints: StoredPoint[] = [];
      while (storedTimes[storedIndex] === takenAt)
        storedPoints.push(getStoredPoint(log, storedIndex++));
      const minutePoints = mergeMinute(
        storedPoints,
        entries.slice(entryIndex, endIndex),
        skipEntry,
      );
      points.push(...orderAroundExchange(minutePoints, points.at(-1)));
    }
    entryIndex = endIndex;
  }
  while (storedIndex < storedCount) points.push(getStoredPoint(log, storedIndex++));
  return points;
}
