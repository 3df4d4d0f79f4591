import { bisectLeft, sort } from 'd3-array';

import { getSeries, listPurchases, type Household } from '../../household';
import {
  getUnusedName,
  KIND_DEFAULTS,
  listTariffs,
  type Meter,
  type MeterKind,
  type MeterMode,
} from '../../meters/meter';
import { toUnits } from '../../numbers/micros';
import type { Tariff } from '../../readings/reading';
import {
  getReadingFactor,
  getReadingUnit,
  getTankSettings,
  PERCENT_UNIT,
} from '../../tanks/tank-settings';
import { getShare, takeSample } from '../cells/cell';
import { getConversionFactor } from '../cells/units';
import { findMeterKind } from '../cells/vocabulary';
import {
  isPurchaseKind,
  type ImportEntry,
  type ImportSeries,
  type SeriesKind,
} from '../series/import-series';
import type { Point } from './counter-points';
import { findBoundaryJump } from './plausible-use';

/** The counter that a series goes to. */
export interface ImportTarget {
  /** Null for a new meter. Series whose `newMeter` is equal share one. */
  meterId: string | null;
  tariff: Tariff;
  newMeter: Pick<Meter, 'name' | 'kind' | 'unit'>;
}

export interface TargetContext {
  household: Household;
  /** The meter from whose screen the import was started. */
  preferredMeterId?: string;
  /** Names a new meter that the file does not name. */
  getKindName: (kind: MeterKind, mode: MeterMode) => string;
}

export const MODE_BY_SERIES_KIND: Record<SeriesKind, MeterMode> = {
  cumulative: 'counter',
  interval: 'usage',
  level: 'tank',
  delivery: 'tank',
  fillUp: 'vehicle',
};

/** Returns the factor from the values of `series` to stored ones, or null if the units do not fit. */
export function getValueFactor({ kind, unit }: ImportSeries, meter: Meter): number | null {
  const factor = getConversionFactor(unit, meter.unit);
  if (kind !== 'level') return factor;
  if (!unit || unit === getReadingUnit(meter)) return 1;
  const { capacityMicros } = getTankSettings(meter);
  if (unit === PERCENT_UNIT) return capacityMicros === null ? null : toUnits(capacityMicros) / 100;
  return factor === null ? null : factor / getReadingFactor(meter);
}

const SAMPLE_SIZE = 20;

export function listCompatibleMeters(household: Household, series: ImportSeries): Meter[] {
  return household.meters.filter(
    (meter) =>
      meter.mode === MODE_BY_SERIES_KIND[series.kind] && getValueFactor(series, meter) !== null,
  );
}

/** Returns the times and values that the entries of `series` are compared with, oldest first. */
function getStoredValues(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  { kind }: ImportSeries,
): Record<'takenAt' | 'valueMicros', ArrayLike<number>> {
  if (!isPurchaseKind(kind)) return getSeries(household, meter.id, tariff);
  const purchases = sort(listPurchases(household, meter), ({ purchasedAt }) => purchasedAt);
  return {
    takenAt: purchases.map(({ purchasedAt }) => purchasedAt),
    valueMicros: purchases.map(({ amountMicros }) => amountMicros),
  };
}

/** Recognizes an earlier import of `series`, whatever the meter is called now. */
function containsEntries(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  series: ImportSeries,
): boolean {
  const stored = getStoredValues(household, meter, tariff, series);
  const factor = getValueFactor(series, meter) ?? 1;
  const isStored = ({ takenAt, valueMicros }: ImportEntry): boolean => {
    const index = bisectLeft(stored.takenAt, takenAt);
    return (
      stored.takenAt[index] === takenAt &&
      stored.valueMicros[index] === Math.round(valueMicros * factor)
    );
  };
  // Other meters have zeros at the same times, so zeros count only if every entry is stored.
  const sample = takeSample(series.entries, SAMPLE_SIZE).filter(
    ({ valueMicros }) => valueMicros !== 0,
  );
  return sample.length > 0 ? getShare(sample, isStored) > 0.5 : series.entries.every(isStored);
}

/** Tells whether a counter of the same name is another one, because the values do not connect. */
function hasBoundaryJump(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  series: ImportSeries,
): boolean {
  if (series.kind !== 'cumulative' || series.statesEvents || series.entries.length < 2)
    return false;
  const stored = getSeries(household, meter.id, tariff);
  const factor = getValueFactor(series, meter) ?? 1;
  const { entries } = series;
  // Where the two overlap in time, the review shows each value that disagrees.
  const isOverlapping =
    entries[0].takenAt <= stored.takenAt[stored.takenAt.length - 1] &&
    entries[entries.length - 1].takenAt >= stored.takenAt[0];
  if (isOverlapping) return false;

  const sample = [
    entries[0],
    ...takeSample(entries.slice(1, -1), SAMPLE_SIZE),
    entries[entries.length - 1],
  ];
  const points: Point[] = [
    ...Array.from(stored.takenAt, (takenAt, index) => ({
      takenAt,
      valueMicros: stored.valueMicros[index],
      rolloverDigits: null,
      event: null,
      rowNumber: null,
    })),
    ...sample.map((entry) => ({ ...entry, valueMicros: entry.valueMicros * factor })),
  ];
  return findBoundaryJump(points.sort((first, second) => first.takenAt - second.takenAt)) !== null;
}

/** Also matches the numbered name that an earlier import chose because `name` was in use. */
function isNamedAfter({ meters }: Household, meter: Meter, name: string): boolean {
  if (meter.name.toLowerCase() === name.toLowerCase()) return true;
  return meter.name.replace(/ \d+$/, '') === name && meters.some((other) => other.name === name);
}

type StoredCounter = Pick<ImportTarget, 'meterId' | 'tariff'>;
type MatchRule = (meter: Meter, tariff: Tariff, series: ImportSeries) => boolean;

/** Gives equally named columns of one table a number. In different tables they are one meter. */
function proposeNewMeters(
  allSeries: readonly ImportSeries[],
  { getKindName }: TargetContext,
): ImportTarget['newMeter'][] {
  const useCounts = new Map<string, number>();
  return allSeries.map((series) => {
    const { meterKind, meterName, unit, tariff, tableIndex, statesEvents } = series;
    const kind = meterKind ?? 'other';
    const name = meterName || getKindName(kind, MODE_BY_SERIES_KIND[series.kind]);
    // A tank's deliveries go to the same meter as its levels.
    const key = [tableIndex, name, tariff, series.kind === 'delivery'].join('/');
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    return {
      name: useCount > 1 ? `${name} ${useCount}` : name,
      kind,
      unit: unit === 'Wh' && !statesEvents ? 'kWh' : (unit ?? KIND_DEFAULTS[kind].unit),
    };
  });
}

/** Proposes a target for each of `allSeries`, in order. Earlier series have the first choice. */
export function proposeTargets(
  allSeries: readonly ImportSeries[],
  context: TargetContext,
): ImportTarget[] {
  const { household, preferredMeterId } = context;
  const newMeters = proposeNewMeters(allSeries, context);
  const getName = (series: ImportSeries): string => newMeters[allSeries.indexOf(series)].name;
  const fitsTariff = (tariff: Tariff, series: ImportSeries): boolean =>
    [tariff, 'single'].includes(series.tariff);
  const rules: MatchRule[] = [
    (meter, tariff, series) =>
      meter.id === preferredMeterId && tariff === series.tariff && meter.name === getName(series),
    (meter, tariff, series) =>
      meter.id === preferredMeterId &&
      fitsTariff(tariff, series) &&
      meter.kind === series.meterKind,
    (meter, tariff, series) =>
      meter.id === preferredMeterId &&
      fitsTariff(tariff, series) &&
      findMeterKind(series.name) === null,
    (meter, tariff, series) =>
      tariff === series.tariff &&
      meter.name === getName(series) &&
      containsEntries(household, meter, tariff, series),
    (meter, tariff, series) => containsEntries(household, meter, tariff, series),
    (meter, tariff, series) =>
      tariff === series.tariff &&
      isNamedAfter(household, meter, getName(series)) &&
      !hasBoundaryJump(household, meter, tariff, series),
  ];

  const counters = new Map<ImportSeries, StoredCounter>();
  const isTaken = (candidate: StoredCounter, { tableIndex, kind }: ImportSeries): boolean =>
    [...counters].some(
      ([other, { meterId, tariff }]) =>
        other.tableIndex === tableIndex &&
        other.kind === kind &&
        meterId === candidate.meterId &&
        tariff === candidate.tariff,
    );
  // Sorted, so that "Gas" is tried before "Gas 2".
  const compatibleMeters = allSeries.map((series) =>
    sort(listCompatibleMeters(household, series), (meter) => meter.name),
  );
  for (const matches of rules) {
    for (const [index, series] of allSeries.entries()) {
      if (counters.has(series)) continue;
      const counter = compatibleMeters[index]
        .flatMap((meter) =>
          listTariffs(meter)
            .filter((tariff) => matches(meter, tariff, series))
            .map((tariff) => ({ meterId: meter.id, tariff })),
        )
        .find((candidate) => !isTaken(candidate, series));
      if (counter) counters.set(series, counter);
    }
  }
  return allSeries.map((series, index) => ({
    meterId: null,
    tariff: series.tariff,
    ...counters.get(series),
    newMeter: {
      ...newMeters[index],
      name: getUnusedName(newMeters[index].name, [
        ...household.meters,
        ...newMeters.filter(({ name }) => name !== newMeters[index].name),
      ]),
    },
  }));
}
