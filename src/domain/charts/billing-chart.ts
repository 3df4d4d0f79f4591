import { sort, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { listAdvances } from '../billing/advances';
import { findBilledMeterOn } from '../billing/billed-cost';
import { findCurrentBilling, type CurrentBilling } from '../billing/household-balance';
import { getPaymentSign } from '../billing/price-spans';
import { projectBill } from '../billing/projected-cost';
import { getStartOfDate, toLocalDate } from '../time/local-date';
import { listPeriods } from '../time/periods';
import type { Instant } from '../time/time-range';
import { getPeriodAxis, type ChartContext } from './chart-context';
import type { ChartData, ChartSeries, UnnamedRole } from './chart-data';
import { markEstimatedPeriods } from './reading-gaps';

type GetAmount = (instant: Instant) => number;

/** Bills each month's end, `measuredUntil` and `end` exactly, and interpolates between them. */
function createRunningCost(
  billing: CurrentBilling,
  measuredUntil: Instant,
  end: Instant,
): GetAmount {
  const { period } = billing.statement;
  const monthEnds = listPeriods(period, 'month', billing.household.settings.timeZone)
    .map((month) => month.end)
    .filter((monthEnd) => monthEnd < end);
  const instants = sort(new Set([period.start, ...monthEnds, measuredUntil, end]));
  const costs = instants.map((until) => projectBill(billing, period, { until }).total);
  return scaleLinear(instants, costs);
}

function createRunningAdvances({ household, contract, statement }: CurrentBilling): GetAmount {
  const payments = listAdvances(contract, statement.period).map(({ dueOn, amount }) => ({
    dueAt: getStartOfDate(dueOn, household.settings.timeZone),
    amount: getPaymentSign(contract) * amount,
  }));
  return (instant) => sum(payments, ({ dueAt, amount }) => (dueAt < instant ? amount : 0));
}

/** Sets the running cost, and its forecast, against the advances. Null without any cost to show. */
export function computeBillingChart(context: ChartContext): ChartData | null {
  const { household, subject, now, timeZone } = context;
  const [meter] = subject.meters;
  const today = toLocalDate(now, timeZone);
  const billing = findCurrentBilling(household, findBilledMeterOn(household, meter, today), today);
  if (!billing) return null;
  const { period, toDate, projection, missingStart } = billing.statement;
  const settlement = projection ?? toDate;
  if (!settlement) return null;

  const axis = getPeriodAxis(context, 'day', period);
  // Feed-in is drawn as positive income.
  const sign = getPaymentSign(billing.contract);
  const createSeries = (
    role: UnnamedRole,
    getAmount: (end: Instant, start: Instant) => number,
  ): ChartSeries => {
    const values = axis.edges
      .subarray(1)
      .map((end, index) => sign * getAmount(end, axis.edges[index]));
    return { role, color: meter.color, values, qualities: new Uint8Array(values.length) };
  };

  const measuredUntil = toDate?.until ?? period.start;
  const getCost = createRunningCost(billing, measuredUntil, settlement.until);
  const cost = createSeries(sign < 0 ? 'income' : 'cost', (end, start) =>
    start < measuredUntil ? getCost(Math.min(end, measuredUntil)) : NaN,
  );
  if (missingStart) markEstimatedPeriods(cost.qualities, axis.edges, [missingStart], 0);
  const series = [cost, createSeries('advances', createRunningAdvances(billing))];

  if (projection && measuredUntil < period.end) {
    // The range widens from nothing at the last reading to that of the statement.
    const createForecast = (role: UnnamedRole, balance: number): ChartSeries =>
      createSeries(role, (end) => {
        const progress = (end - measuredUntil) / (period.end - measuredUntil);
        return progress < 0 ? NaN : getCost(end) + progress * (projection.balance - balance);
      });
    const { lowBalance, highBalance } = projection;
    series.push(
      createForecast('forecast', projection.balance),
      createForecast('forecastLow', sign < 0 ? lowBalance : highBalance),
      createForecast('forecastHigh', sign < 0 ? highBalance : lowBalance),
    );
  }

  const projectionStage = projection?.isFinal ? 'final' : 'forecast';
  return {
    mark: 'projection',
    axis,
    valueUnit: { type: 'money' },
    series,
    range: period,
    finding: {
      type: 'balance',
      balance: settlement.balance,
      stage: projection ? projectionStage : 'toDate',
    },
  };
}
