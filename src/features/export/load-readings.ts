import { queryCounterPage, type CounterPage } from '../../db/counter-readings';
import type { CounterRange } from '../../db/series-blocks';
import type { Store } from '../../db/store';
import {
  countExportedReadings,
  getReadingRange,
  type ExportScope,
} from '../../domain/export/export-scope';
import { reportProgress, type JobControl } from '../../domain/job-control';
import { listTariffs } from '../../domain/meters/meter';
import type { Reading } from '../../domain/readings/reading';

/** Loads the scope's readings with their notes, which the household snapshot does not hold. */
export async function loadReadings(
  store: Store,
  scope: ExportScope,
  control: JobControl,
): Promise<Reading[]> {
  const expectedCount = Math.max(1, countExportedReadings(scope));
  const loadPage = (range: CounterRange): Promise<CounterPage> =>
    store.read((database) => queryCounterPage(database, range));

  const readings: Reading[] = [];
  for (const meter of scope.meters) {
    const { start, end } = getReadingRange(meter, scope.range);
    for (const tariff of listTariffs(meter)) {
      let range: CounterRange | null = { meterId: meter.id, tariff, start, end };
      while (range) {
        const page = await loadPage(range);
        readings.push(...page.readings);
        range = page.remainingRange;
        await reportProgress(control, Math.min(1, readings.length / expectedCount));
      }
    }
  }
  return readings;
}
