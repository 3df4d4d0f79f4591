import { openNodeStore } from '../../dev/node/node-store';
import { proposeImport, type ProposalSettings } from '../../dev/node/propose-import';
import { SAMPLE_SETTINGS } from '../../dev/sample/sample-household';
import { writeImport } from '../../src/db/import-writes';
import type { Store } from '../../src/db/store';
import type { Household } from '../../src/domain/household';
import { createCheckpoint } from '../../src/domain/import/checkpoint';
import { readImportSource } from '../../src/domain/import/import-source';
import type { ImportPlan } from '../../src/domain/import/plan/plan-import';
import { BERLIN, buildHousehold, writeFixture, type HouseholdFixture } from './household-fixture';

/** Three valid rows, a bad date in row 4 and a duplicate in row 6. */
export const CSV_WITH_TWO_BAD_ROWS = [
  'Date;Electricity (kWh)',
  '01.01.2025;1000',
  '01.02.2025;1120',
  '31.02.2025;1200',
  '01.03.2025;1250,5',
  '01.03.2025;1250,5',
].join('\n');

export function buildFile(content: string | Uint8Array, name = 'readings.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export async function previewFile(
  content: string | Uint8Array,
  settings: ProposalSettings = {},
  household: Household = buildHousehold({}),
) {
  return proposeImport(
    await readImportSource(buildFile(content), createCheckpoint()),
    household,
    settings,
  );
}

export async function openStoreWith(fixture: HouseholdFixture = {}, timeZone = BERLIN) {
  const store = await openNodeStore(undefined, {
    defaultSettings: { ...SAMPLE_SETTINGS, timeZone },
  });
  await store.write((writer) => writeFixture(writer, fixture));
  return store;
}

export async function importFile(store: Store, content: string, settings?: ProposalSettings) {
  const { plan } = await previewFile(content, settings, store.getHousehold());
  await store.write((writer) => writeImport(writer, plan));
  return plan;
}

/** Describes each skipped row as in `4 badDate`. */
export function describeSkippedRows(plan: ImportPlan) {
  return plan.skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`);
}
