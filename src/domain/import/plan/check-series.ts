import type { Meter } from '../../meters/meter';
import type { Instant } from '../../time/time-range';
import { getDistanceUnit } from '../../vehicles/distance-unit';
import { getConversionFactor } from '../cells/units';
import {
  createSkippedRow,
  sortEntries,
  type ImportEntry,
  type ImportSeries,
  type SkippedRow,
} from '../series/import-series';
import { isValidTime, isValidValue } from '../series/row-rules';
import type { SkipEntry } from './counter-points';
import { planCounter, type CounterInput, type CounterOutcome } from './plan-counter';
import { getValueFactor } from './targets';

interface SeriesCheck extends Pick<CounterInput, 'household' | 'meter' | 'tariff' | 'choices'> {
  /** The series that go to one counter. */
  allSeries: readonly ImportSeries[];
  now: Instant;
}

interface CheckedSeries {
  outcome: CounterOutcome;
  skippedRows: SkippedRow[];
}

/** The preview plans again on each keystroke, which leaves most checks as they were. */
const lastCheckBySeries = new WeakMap<
  ImportSeries,
  { household: SeriesCheck['household']; key: string; result: CheckedSeries }
>();

/** Converts to the meter's unit, and applies the rules that hold for any single reading. */
function prepareEntries(
  series: ImportSeries,
  meter: Meter,
  now: Instant,
  skipEntry: SkipEntry,
): ImportEntry[] {
  const factor = getValueFactor(series, meter) ?? 1;
  const distanceFactor =
    getConversionFactor(series.distanceUnit ?? null, getDistanceUnit(meter)) ?? 1;
  const entries =
    factor === 1 && distanceFactor === 1
      ? series.entries
      : series.entries.map((entry) => ({
          ...entry,
          valueMicros: Math.round(entry.valueMicros * factor),
          purchase: entry.purchase && {
            ...entry.purchase,
            odometerMicros: Math.round(entry.purchase.odometerMicros * distanceFactor),
          },
        }));
  // The entries are sorted, so the last one tells whether any unconverted reading breaks a rule.
  if (factor === 1 && meter.mode !== 'usage' && entries[entries.length - 1].takenAt <= now)
    return entries;
  return entries.filter((entry) => {
    const { takenAt, endsAt } = entry;
    if (takenAt > now) skipEntry(entry, 'future');
    else if (endsAt !== null && !(isValidTime(takenAt) && isValidTime(endsAt) && takenAt < endsAt))
      skipEntry(entry, 'badDate');
    else if (factor > 1 && !isValidValue(entry.valueMicros)) skipEntry(entry, 'badValue');
    else return true;
    return false;
  });
}

function runCheck({ allSeries, now, ...counter }: SeriesCheck): CheckedSeries {
  const [{ id: seriesId, name, statesEvents, kind: seriesKind }] = allSeries;
  const skippedRows: SkippedRow[] = [];
  const skipEntry: SkipEntry = (entry, reason) =>
    skippedRows.push(createSkippedRow(entry, reason, name));
  const parts = allSeries.map((series) => prepareEntries(series, counter.meter, now, skipEntry));
  const entries = parts.length === 1 ? parts[0] : sortEntries(parts.flat());
  const outcome = planCounter({
    ...counter,
    seriesId,
    seriesKind,
    statesEvents,
    entries,
    skipEntry,
  });
  return { outcome, skippedRows };
}

/** Of a new meter only mode and unit matter, and `now` only before a series' last entry. */
function getCheckKey({ allSeries, household, meter, tariff, choices, now }: SeriesCheck): string {
  const [{ id: seriesId }] = allSeries;
  return JSON.stringify([
    allSeries.map(({ id, entries }) => [id, Math.min(now, entries[entries.length - 1].takenAt)]),
    household.meters.includes(meter) && meter.id,
    meter.mode,
    meter.unit,
    tariff,
    choices.runsBackwards[seriesId],
    Object.entries(choices.resolutions).filter(([key]) => key.startsWith(seriesId)),
  ]);
}

/** Checks the values for one counter, unless nothing that affects them has changed. */
export function checkSeries(check: SeriesCheck): CheckedSeries {
  const { household, allSeries } = check;
  const key = getCheckKey(check);
  const lastCheck = lastCheckBySeries.get(allSeries[0]);
  if (lastCheck?.household === household && lastCheck.key === key) return lastCheck.result;
  const result = runCheck(check);
  lastCheckBySeries.set(allSeries[0], { household, key, result });
  return result;
}
