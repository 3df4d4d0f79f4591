import { max, median, pairs } from 'd3-array';

import { takeSample } from '../cells/cell';
import { DATE_ORDERS, resolveDate, type DateFields, type DateOrder } from '../cells/date-cell';

/** An order stays plausible if its penalty is less than this above the lowest. */
const DECISIVE_PENALTY = 2;

/** The longest interval between dates, as a multiple of the usual one, that still counts as regular. */
const IRREGULAR_GAP_FACTOR = 100;

const SAMPLE_SIZE = 200;

/** How unusual each order is with a separator. With points, the day nearly always comes first. */
function getPriorPenalty(order: DateOrder, text: string): number {
  if (text.includes('.')) return order === 'dmy' ? 0 : 5;
  if (order !== 'ymd') return 0;
  return text.includes('-') ? 1 : 4;
}

function measureOrder(
  dates: readonly DateFields[],
  order: DateOrder,
): { invalidCount: number; reversalCount: number; isIrregular: boolean } {
  const days = dates.map((date) => resolveDate(date, order)).filter((day) => !Number.isNaN(day));
  const steps = pairs(days, (previous, next) => next - previous);
  const forwardCount = steps.filter((step) => step > 0).length;
  const gaps = steps.map(Math.abs);
  return {
    invalidCount: dates.length - days.length,
    reversalCount: Math.min(forwardCount, steps.length - forwardCount),
    isIrregular:
      (max(gaps) ?? 0) > IRREGULAR_GAP_FACTOR * (median(takeSample(gaps, SAMPLE_SIZE)) ?? Infinity),
  };
}

/**
 * Returns the plausible orders of a column, the likeliest first. `dates` are its distinct dates in
 * file order. Invalid dates, dates out of sequence and irregular spacing count against an order.
 */
export function listPlausibleOrders(dates: readonly DateFields[]): DateOrder[] {
  const ambiguousDates = dates.filter(({ order }) => order === null);
  if (ambiguousDates.length === 0) return ['ymd'];

  const candidates = DATE_ORDERS.map((order) => ({
    order,
    ...measureOrder(ambiguousDates, order),
  })).filter(({ invalidCount }) => invalidCount < ambiguousDates.length);
  if (candidates.length === 0) return ['dmy'];
  const fewestInvalid = Math.min(...candidates.map(({ invalidCount }) => invalidCount));
  const isSorted = candidates.some(
    ({ invalidCount, reversalCount }) =>
      invalidCount === fewestInvalid && reversalCount <= ambiguousDates.length / 10,
  );
  const ranking = candidates
    .map(({ order, invalidCount, reversalCount, isIrregular }) => ({
      order,
      penalty:
        getPriorPenalty(order, ambiguousDates[0].text) +
        2 * DECISIVE_PENALTY * invalidCount +
        (isSorted ? reversalCount + (isIrregular ? DECISIVE_PENALTY : 0) : 0),
    }))
    .sort((first, second) => first.penalty - second.penalty);

  const [best, ...others] = ranking;
  const differsFromBest = (order: DateOrder): boolean =>
    ambiguousDates.some(
      (date) => !Object.is(resolveDate(date, order), resolveDate(date, best.order)),
    );
  const alternatives = others.filter(
    ({ order, penalty }) => penalty < best.penalty + DECISIVE_PENALTY && differsFromBest(order),
  );
  return [best, ...alternatives].map(({ order }) => order);
}
