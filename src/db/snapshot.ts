import { group } from 'd3-array';
import { not } from 'drizzle-orm';

import type { Household } from '../domain/household';
import type { HouseholdSettings } from '../domain/household-settings';
import { EMPTY_SERIES } from '../domain/readings/reading-series';
import { buildCollections } from '../domain/records';
import type { ChangeTracker } from './change-tracker';
import type { Database } from './database';
import { loadDeviceSettings, type DeviceSettingValues } from './device-settings';
import { records } from './schema';
import { loadAllSeries, refreshSeries } from './series-blocks';

/** The committed state of the database, as held in memory. */
export interface Snapshot {
  household: Household;
  deviceSettings: DeviceSettingValues;
}

export async function loadSnapshot(
  database: Database,
  defaultSettings: HouseholdSettings,
): Promise<Snapshot> {
  const rows = await database
    .select({ collection: records.collection, data: records.data })
    .from(records)
    .where(not(records.deleted));
  const rowsByCollection = group(rows, (row) => row.collection);
  const collections = buildCollections(
    (name) => rowsByCollection.get(name)?.map((row) => row.data) ?? [],
  );
  return {
    household: {
      ...collections,
      settings: collections.householdSettings[0] ?? defaultSettings,
      seriesByCounter: await loadAllSeries(database),
    },
    deviceSettings: await loadDeviceSettings(database),
  };
}

async function updateHousehold(
  database: Database,
  household: Household,
  changes: ChangeTracker,
): Promise<Household> {
  const collections = buildCollections((name) => {
    const changedRecords = changes.records.get(name);
    if (!changedRecords) return household[name];
    const previousRecords: readonly { id: string }[] = household[name];
    return [
      ...previousRecords.filter((record) => !changedRecords.has(record.id)),
      ...[...changedRecords.values()].filter((record) => record !== null),
    ];
  });

  const seriesByCounter = new Map(household.seriesByCounter);
  for (const [counterKey, range] of changes.counterRanges) {
    const series = await refreshSeries(
      database,
      seriesByCounter.get(counterKey) ?? EMPTY_SERIES,
      range,
    );
    if (series.takenAt.length > 0) seriesByCounter.set(counterKey, series);
    else seriesByCounter.delete(counterKey);
  }
  const settings = collections.householdSettings[0] ?? household.settings;
  return { ...collections, settings, seriesByCounter };
}

/** Must run inside the transaction that made `changes`, because it also updates `series_blocks`. */
export async function updateSnapshot(
  database: Database,
  { household, deviceSettings }: Snapshot,
  changes: ChangeTracker,
): Promise<Snapshot> {
  return {
    household: changes.isHouseholdChanged()
      ? await updateHousehold(database, household, changes)
      : household,
    deviceSettings: new Map([...deviceSettings, ...changes.deviceSettings]),
  };
}
