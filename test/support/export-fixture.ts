import { createNodeExportJob } from '../../dev/node/node-export-job';
import { openNodeStore } from '../../dev/node/node-store';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../src/domain/export/export-options';
import { ALL_TIME } from '../../src/domain/export/export-scope';
import type { JobControl } from '../../src/domain/job-control';
import type { TimeRange } from '../../src/domain/time/time-range';
import { createExportFile } from '../../src/features/export/create-export-file';
import type { Language } from '../../src/i18n/language';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  writeFixture,
  type HouseholdFixture,
} from './household-fixture';
import { createVirtualSource } from '../../src/domain/meters/virtual-source';

interface FixtureExportOptions extends Partial<ExportOptions> {
  language?: Language;
  range?: TimeRange;
  control?: JobControl;
}

/** Exports all of the fixture's meters, in their order, from real SQLite. */
export async function exportFixture(
  fixture: HouseholdFixture,
  { language, range = ALL_TIME, control = {}, ...options }: FixtureExportOptions = {},
) {
  const store = await openNodeStore();
  await store.write((writer) => writeFixture(writer, fixture));
  const household = buildHousehold(fixture);
  return createExportFile(
    { ...createNodeExportJob(store, language), control },
    { household, meters: household.meters, range },
    { ...DEFAULT_EXPORT_OPTIONS, ...options },
  );
}

/** One day with 0.1 m³ of cold and 0.2 m³ of hot water, their sum, and 50 kWh at 0.2825. */
export function buildExactDecimalsFixture() {
  const cold = buildMeter('Cold', { kind: 'water' });
  const hot = buildMeter('Hot', { kind: 'water' });
  const sources = [createVirtualSource(cold.id), createVirtualSource(hot.id)];
  const power = buildMeter('Power', { pricePerUnit: '0.2825' });
  return {
    meters: [cold, hot, buildVirtualMeter('Sum', sources, { kind: 'water' }), power],
    readings: [
      ...buildReadings(cold, { '2025-01-01': 1000, '2025-01-02': 1000.1 }),
      ...buildReadings(hot, { '2025-01-01': 1000.1, '2025-01-02': 1000.3 }),
      ...buildReadings(power, { '2025-01-01': 0, '2025-01-02': 50 }),
    ],
  };
}
