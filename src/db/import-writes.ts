import { sum } from 'd3-array';

import { findMeter, type Household } from '../domain/household';
import { toReading, type ImportPlan } from '../domain/import/plan/plan-import';
import { isPurchaseKind } from '../domain/import/series/import-series';
import { reportProgress, type JobControl } from '../domain/job-control';
import type { Reading } from '../domain/readings/reading';
import { deleteMeter } from './meter-writes';
import type { Writer } from './writer';

/** Small enough that building a batch does not block the user interface. */
const BATCH_SIZE = 5000;

async function processReadings(
  plan: ImportPlan,
  control: JobControl,
  processBatch: (readings: Reading[]) => Promise<void>,
): Promise<void> {
  const counters = plan.counters.filter(({ seriesKind }) => !isPurchaseKind(seriesKind));
  const totalCount = sum(counters, ({ entries }) => entries.length);
  let processedCount = 0;
  for (const counter of counters) {
    for (let start = 0; start < counter.entries.length; start += BATCH_SIZE) {
      const entries = counter.entries.slice(start, start + BATCH_SIZE);
      await processBatch(entries.map((entry) => toReading(counter, entry)));
      processedCount += entries.length;
      await reportProgress(control, processedCount / totalCount);
    }
  }
}

/** Cancelling throws, which rolls the transaction back. */
export async function writeImport(
  writer: Writer,
  plan: ImportPlan,
  control: JobControl = {},
): Promise<void> {
  await writer.saveRecords('meters', plan.meters);
  await writer.saveRecords('exchanges', plan.exchanges);
  await writer.saveRecords('deliveries', plan.deliveries);
  await writer.saveRecords('fillUps', plan.fillUps);
  await processReadings(plan, control, (readings) => writer.saveReadings(readings));
}

/** `households` holds the snapshot for which `plan` was made, and the current one. */
export async function undoImport(
  writer: Writer,
  plan: ImportPlan,
  households: { beforeImport: Household; current: Household },
  control: JobControl = {},
): Promise<void> {
  const { beforeImport, current } = households;
  await processReadings(plan, control, (readings) => writer.deleteReadings(readings));
  for (const name of ['deliveries', 'fillUps'] as const)
    await writer.deleteRecords(
      name,
      plan[name].map(({ id }) => id),
    );
  for (const { id } of plan.exchanges) {
    const previous = beforeImport.exchanges.find((exchange) => exchange.id === id);
    await (previous
      ? writer.saveRecords('exchanges', [previous])
      : writer.deleteRecords('exchanges', [id]));
  }
  for (const { id } of plan.meters) {
    const previous = findMeter(beforeImport, id);
    await (previous ? writer.saveRecords('meters', [previous]) : deleteMeter(writer, current, id));
  }
}
