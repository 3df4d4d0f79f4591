import { flatGroup, groups, sum } from 'd3-array';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../field-schemas';
import { findMeter, type Household } from '../../household';
import { createMeter, type Meter } from '../../meters/meter';
import { MICROS_PER_UNIT } from '../../numbers/micros';
import type { Purchase } from '../../purchases/purchase';
import { createExchange, type Exchange } from '../../readings/exchange';
import type { Reading, Tariff } from '../../readings/reading';
import { getNextSortIndex } from '../../records';
import { DEFAULT_TANK_SETTINGS, PERCENT_UNIT } from '../../tanks/tank-settings';
import type { Instant } from '../../time/time-range';
import type { FillUp } from '../../vehicles/fill-up';
import type { ImportAnalysis } from '../analyze-import';
import { takeSample } from '../cells/cell';
import { findNamedFlow } from '../cells/flow-words';
import { getConversionFactor } from '../cells/units';
import type { ImportEntry, ImportSeries, SeriesKind, SkippedRow } from '../series/import-series';
import { checkSeries } from './check-series';
import type { CounterOutcome, PlanChoices } from './plan-counter';
import { createPurchases } from './plan-purchases';
import { MODE_BY_SERIES_KIND, type ImportTarget } from './targets';

const MAX_SHOWN_DECIMALS = 3;
const SAMPLE_SIZE = 100;

export interface Assignment {
  series: ImportSeries;
  target: ImportTarget;
}

export interface PlanContext {
  household: Household;
  now: Instant;
  createId: () => string;
  choices: PlanChoices;
}

export interface PlannedCounter extends CounterOutcome {
  /** As it is before the import, or as it is first created. */
  meter: Meter;
  tariff: Tariff;
  seriesIds: string[];
  seriesKind: SeriesKind;
}

/** Everything that an import writes and leaves out. Making a plan changes nothing. */
export interface ImportPlan {
  counters: PlannedCounter[];
  /** New meters, and stored ones that may now run backwards. */
  meters: Meter[];
  exchanges: Exchange[];
  deliveries: Purchase[];
  fillUps: FillUp[];
  /** The values that become a reading, a purchase or a part of an exchange. */
  importedCount: number;
  /** In row order. */
  skippedRows: SkippedRow[];
}

function getModeFields(series: ImportSeries, unit: string): Partial<Meter> {
  const mode = MODE_BY_SERIES_KIND[series.kind];
  if (mode === 'tank')
    return { mode, tank: { ...DEFAULT_TANK_SETTINGS, isGaugeInPercent: unit === PERCENT_UNIT } };
  if (mode === 'vehicle')
    return { mode, distanceUnit: series.distanceUnit ?? (series.unit === 'gal' ? 'mi' : 'km') };
  return { mode };
}

function createTargetMeter(
  { series, target }: Assignment,
  sortIndex: number,
  context: PlanContext,
): Meter {
  const { name, kind, unit } = target.newMeter;
  const factor = getConversionFactor(series.unit, unit) ?? 1;
  const values = takeSample(series.entries, SAMPLE_SIZE).map(({ valueMicros }) =>
    Math.round(valueMicros * factor),
  );
  const isExactWith = (decimals: number): boolean =>
    values.every((value) => value % (MICROS_PER_UNIT / 10 ** decimals) === 0);
  return createMeter({
    id: context.createId(),
    name: name.trim().slice(0, MAX_NAME_LENGTH),
    kind,
    unit: unit.trim().slice(0, MAX_UNIT_LENGTH),
    ...getModeFields(series, unit.trim()),
    decimals: [0, 1, 2].find(isExactWith) ?? MAX_SHOWN_DECIMALS,
    hasTariffs: target.tariff !== 'single',
    flow: kind === 'electricity' ? findNamedFlow(series.name) : undefined,
    serial: series.entries[0].serial,
    createdAt: context.now,
    sortIndex,
  });
}

/** Joins the tariffs' exchanges of one minute, also with a stored exchange of the other tariff. */
function collectExchanges(household: Household, counters: readonly PlannedCounter[]): Exchange[] {
  const exchangeById = new Map<string, Exchange>();
  for (const { meter, tariff, exchanges } of counters) {
    for (const { exchangedAt, newSerial, ...values } of exchanges) {
      const created = createExchange({ meterId: meter.id, exchangedAt, newSerial, counters: [] });
      const exchange =
        exchangeById.get(created.id) ??
        household.exchanges.find(({ id }) => id === created.id) ??
        created;
      if (exchange.counters.some((counter) => counter.tariff === tariff)) continue;
      exchangeById.set(exchange.id, {
        ...exchange,
        counters: [...exchange.counters, { tariff, ...values }],
      });
    }
  }
  return [...exchangeById.values()];
}

function getMeterKey({ series, target }: Assignment): string {
  const { name, unit } = target.newMeter;
  return (
    target.meterId ??
    JSON.stringify([
      name.trim(),
      unit.trim(),
      MODE_BY_SERIES_KIND[series.kind],
      target.tariff === 'single',
    ])
  );
}

/** The last stage: checks the assigned series against the household, and lists what to write. */
export function planImport(
  analysis: ImportAnalysis,
  assignments: readonly Assignment[],
  context: PlanContext,
): ImportPlan {
  const { household, now, choices } = context;
  let skippedEntries: SkippedRow[] = [];
  const counters: PlannedCounter[] = [];
  const meters: Meter[] = [];

  for (const [, meterAssignments] of groups(assignments, getMeterKey)) {
    const storedMeter = findMeter(household, meterAssignments[0].target.meterId ?? '');
    const meter =
      storedMeter ??
      createTargetMeter(
        meterAssignments[0],
        getNextSortIndex([...household.meters, ...meters]),
        context,
      );
    const meterCounters = flatGroup(
      meterAssignments,
      ({ target }) => target.tariff,
      ({ series }) => series.kind,
    ).map(([tariff, seriesKind, counterAssignments]) => {
      const allSeries = counterAssignments.map(({ series }) => series);
      const { outcome, skippedRows } = checkSeries({
        allSeries,
        household,
        meter,
        tariff,
        choices,
        now,
      });
      skippedEntries = skippedEntries.concat(skippedRows);
      return { ...outcome, meter, tariff, seriesKind, seriesIds: allSeries.map(({ id }) => id) };
    });
    const mayRunBackwards =
      meter.mayRunBackwards || meterCounters.some(({ hasNegativeUse }) => hasNegativeUse);
    const receivesValues = meterCounters.some(
      ({ entries, exchanges }) => entries.length + exchanges.length > 0,
    );
    if (receivesValues && mayRunBackwards !== storedMeter?.mayRunBackwards)
      meters.push({ ...meter, mayRunBackwards });
    counters.push(...meterCounters);
  }

  const listPlannedPurchases = (kind: SeriesKind): (Purchase | FillUp)[] =>
    counters
      .filter(({ seriesKind }) => seriesKind === kind)
      .flatMap(({ meter, entries }) => createPurchases(household, meter, entries));
  const tableIndexes = new Set(assignments.map(({ series }) => series.tableIndex));
  const skippedRows = [
    [...tableIndexes].flatMap((tableIndex) => analysis.unusableRows[tableIndex]),
    assignments.flatMap(({ series }) => series.skippedRows),
    skippedEntries,
  ].flat();
  return {
    counters,
    meters,
    exchanges: collectExchanges(household, counters),
    deliveries: listPlannedPurchases('delivery'),
    fillUps: listPlannedPurchases('fillUp').filter((purchase) => 'odometerMicros' in purchase),
    importedCount: sum(assignments, ({ series }) => series.entries.length) - skippedEntries.length,
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

export function toReading({ meter, tariff }: PlannedCounter, entry: ImportEntry): Reading {
  const { takenAt, valueMicros, endsAt, rolloverDigits, temperature, note } = entry;
  return {
    meterId: meter.id,
    tariff,
    takenAt,
    valueMicros,
    endsAt,
    rolloverDigits,
    temperature,
    note,
    source: 'csv',
  };
}
