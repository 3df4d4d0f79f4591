import { sum } from 'd3-array';

import { NOMINAL_PERIOD_MS } from '../charts/chart-context';
import { createCustomInterval } from '../charts/chart-interval';
import { measureUse } from '../curve/curve';
import { getTariffCurve } from '../curve/meter-curve';
import { getMeterFlow, type MeterFlow } from '../solar/meter-flow';
import { generatePeriodFigures, roundUse, type Remark } from './analysis';
import type { CsvCell } from './csv-writer';
import type { AnalysisUnit } from './export-options';
import { getUseRange, type ExportScope } from './export-scope';
import { assignUniqueNames } from './readings-csv';

const COLUMNS = [
  'meter',
  'flow',
  'firstDay',
  'lastDay',
  'use',
  'high',
  'low',
  'unit',
  'cost',
  'currency',
  'remarks',
] as const;

type AnalysisColumn = (typeof COLUMNS)[number];

export interface AnalysisCsvLabels {
  getColumnTitle: (column: AnalysisColumn) => string;
  describeFlow: (flow: MeterFlow) => string;
  describeRemarks: (remarks: readonly Remark[]) => string;
}

export function estimateAnalysisRowCount(scope: ExportScope, unit: AnalysisUnit): number {
  const ranges = scope.meters.flatMap((meter) => getUseRange(scope, meter) ?? []);
  return sum(ranges, ({ start, end }) => Math.ceil((end - start) / NOMINAL_PERIOD_MS[unit]));
}

/** Yields the header, then one row for each meter and period. An unknown figure is an empty cell. */
export function* generateAnalysisCsvRows(
  scope: ExportScope,
  unit: AnalysisUnit,
  labels: AnalysisCsvLabels,
): Generator<CsvCell[]> {
  const { household, meters } = scope;
  const { timeZone, currency } = household.settings;
  const hasTariffs = meters.some((meter) => meter.hasTariffs);
  const flows = meters.map((meter) => getMeterFlow(household, meter));
  const optionalColumns: Partial<Record<AnalysisColumn, boolean>> = {
    flow: flows.some((flow) => flow !== 'consumption'),
    high: hasTariffs,
    low: hasTariffs,
  };
  const columns = COLUMNS.filter((column) => optionalColumns[column] ?? true);
  const namedMeters = assignUniqueNames(meters);

  yield columns.map(labels.getColumnTitle);
  for (const [index, meter] of meters.entries()) {
    for (const { period, use, cost, remarks } of generatePeriodFigures(scope, meter, unit)) {
      const measureTariff = (tariff: 'high' | 'low'): number | null =>
        meter.hasTariffs
          ? roundUse(measureUse(getTariffCurve(household, meter, tariff), period))
          : null;
      const { firstDay, lastDay } = createCustomInterval(period, timeZone);
      const cells: Record<AnalysisColumn, CsvCell> = {
        meter: namedMeters[index].name,
        flow: labels.describeFlow(flows[index]),
        firstDay,
        lastDay,
        use,
        high: measureTariff('high'),
        low: measureTariff('low'),
        unit: meter.unit,
        cost,
        currency: cost === null ? null : currency,
        remarks: labels.describeRemarks(remarks),
      };
      yield columns.map((column) => cells[column]);
    }
  }
}
