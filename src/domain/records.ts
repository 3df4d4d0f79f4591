import type { InferType } from 'yup';

import { contractSchema } from './billing/contract';
import { chartConfigSchema } from './charts/chart-config';
import { dismissalSchema } from './dismissal';
import { householdSettingsSchema } from './household-settings';
import { groupSchema } from './meters/group';
import { meterSchema } from './meters/meter';
import { offerSchema } from './offers/offer';
import { purchaseSchema } from './purchases/purchase';
import { exchangeSchema } from './readings/exchange';
import { reminderSchema } from './reminders/reminder';
import { readingConflictSchema } from './sync/reading-conflict';
import { fillUpSchema } from './vehicles/fill-up';

/**
 * Every kind of household data except readings. A collection listed here is stored, backed up
 * and synced. A record with a `meterId` field is deleted with that meter.
 */
export const RECORD_SCHEMAS = {
  chartConfigs: chartConfigSchema,
  contracts: contractSchema,
  deliveries: purchaseSchema,
  dismissals: dismissalSchema,
  exchanges: exchangeSchema,
  fillUps: fillUpSchema,
  groups: groupSchema,
  householdSettings: householdSettingsSchema,
  meters: meterSchema,
  offers: offerSchema,
  readingConflicts: readingConflictSchema,
  reminders: reminderSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordOf<Name extends CollectionName> = InferType<(typeof RECORD_SCHEMAS)[Name]>;

export type Collections = { readonly [Name in CollectionName]: readonly RecordOf<Name>[] };

export function buildCollections(
  getRecords: (name: CollectionName) => readonly { id: string }[],
): Collections {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, getRecords(name)]),
  ) as Collections;
}

interface Sortable {
  id: string;
  sortIndex: number;
}

/** Breaks ties by id, so that all devices show the same order. */
export function sortRecords<Item extends Sortable>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
  );
}

export function getNextSortIndex(records: readonly Sortable[]): number {
  return Math.max(-1, ...records.map((record) => record.sortIndex)) + 1;
}
