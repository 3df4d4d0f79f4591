import { getBilledCostCurve } from '../billing/billed-cost';
import { getCostCurve, listCostComponents } from '../billing/cost-curve';
import { findBilledMeter, selectCostMeters } from '../billing/cost-meters';
import { sumMoney } from '../billing/money';
import { listMonthlySavings } from '../billing/savings';
import type { Curve } from '../curve/curve';
import { DependencyCache } from '../dependency-cache';
import type { Meter } from '../meters/meter';
import { earnsIncome, getMeterFlow } from '../solar/meter-flow';
import { getPeriodAxis, type ChartContext } from './chart-context';
import {
  getAxisRange,
  QUALITY,
  sumSeries,
  type ChartData,
  type ChartSeries,
  type SeriesIdentity,
} from './chart-data';
import type { StackPart } from './chart-subject';
import { createQualities, measureParts, type MeasureStack } from './period-stack';

function listCostMeters({ household, subject }: ChartContext): Meter[] {
  const meters = subject.groupMeters ?? [findBilledMeter(household, subject.meters[0])];
  return selectCostMeters(household, meters);
}

const negatedCurveCache = new DependencyCache<Curve>();

function getNegatedCurve(curve: Curve): Curve {
  return negatedCurveCache.getOrCompute(curve, 'negated', [], () => ({
    ...curve,
    totalMicros: curve.totalMicros.map((micros) => -micros),
  }));
}

export function listCostParts(context: ChartContext): StackPart[] {
  const { household, subject } = context;
  return listCostMeters(context).flatMap((meter): StackPart[] => {
    const { name, color } = meter;
    const curve = getBilledCostCurve(household, meter, subject.groupMeters ?? household.meters);
    if (subject.groupMeters) return [{ role: 'meter', name, color, curve }];
    if (earnsIncome(context.flow))
      return [{ role: 'income', color, curve: getNegatedCurve(curve) }];
    const hasComponents =
      meter.hasTariffs && curve.times.length > 0 && curve === getCostCurve(household, meter);
    if (!hasComponents) return [{ role: 'cost', color, curve }];

    const [high, low, fixed] = listCostComponents(household, meter);
    const tariffParts: StackPart[] = [
      { role: 'high', color, curve: high },
      { role: 'low', color, curve: low },
    ];
    const hasFixedCost = fixed.totalMicros.at(-1) !== 0;
    return hasFixedCost
      ? [{ role: 'basePrice', color, curve: fixed }, ...tariffParts]
      : tariffParts;
  });
}

/** Requires a subject with a price. */
export const measureCost: MeasureStack = (context, axis) => ({
  valueUnit: { type: 'money' },
  ...measureParts(
    listCostParts(context),
    axis,
    createQualities(context, axis, listCostMeters(context)),
  ),
});

/** Null if no month can be rated. */
export function computeSavingsChart(context: ChartContext): ChartData | null {
  const { household, subject } = context;
  const axis = getPeriodAxis(context, 'month');
  const range = getAxisRange(axis);
  const meters = listCostMeters(context).filter(
    (meter) => getMeterFlow(household, meter) === 'consumption',
  );
  if (meters.length === 0) return null;
  const qualities = createQualities(context, axis, meters);
  const series = meters.map((meter): ChartSeries => {
    const ratedMonths = listMonthlySavings(household, meter, range);
    const potentials = new Map(ratedMonths.map(({ month, potential }) => [month.start, potential]));
    const values = axis.edges
      .subarray(0, -1)
      .map((start, index) =>
        qualities[index] === QUALITY.partial ? NaN : (potentials.get(start) ?? NaN),
      );
    const identity: SeriesIdentity = subject.groupMeters
      ? { role: 'meter', name: meter.name }
      : { role: 'savings' };
    return { ...identity, color: meter.color, values, qualities };
  });

  const potentials = [...sumSeries(series).filter(Number.isFinite)];
  if (potentials.length === 0) return null;
  return {
    mark: 'stackedBars',
    axis,
    valueUnit: { type: 'money' },
    series,
    range,
    finding: { type: 'savings', total: sumMoney(potentials) },
  };
}
