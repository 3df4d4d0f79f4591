import { computeChart, isChartData } from '../charts/chart-catalog';
import type { ChartContext } from '../charts/chart-context';
import type { ChartData } from '../charts/chart-data';
import { listConsumptionParts } from '../charts/chart-subject';
import type { Meter } from '../meters/meter';

/** Stacks `meters` month by month over the interval of `context`. Null if they have no data there. */
export function computeMonthlyStack(context: ChartContext, meters: Meter[]): ChartData | null {
  const subject = { ...context.subject, meters, groupMeters: meters };
  const parts = listConsumptionParts(context.household, subject);
  const result = computeChart({ ...context, subject, parts }, 'consumptionPerMonth');
  return isChartData(result) ? result : null;
}
