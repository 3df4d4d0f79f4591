import { EARLIEST_INSTANT, LATEST_INSTANT } from '../domain/field-schemas';
import { getCounterKey } from '../domain/household';
import { TARIFFS, type ReadingKey } from '../domain/readings/reading';
import type { CollectionName } from '../domain/records';
import type { CounterRange } from './series-blocks';

/** Null marks a deleted record. */
type ChangedRecords = Map<string, { id: string } | null>;

/** Collects what one transaction changed, so that only that part of the snapshot is replaced. */
export class ChangeTracker {
  readonly records = new Map<CollectionName, ChangedRecords>();
  readonly counterRanges = new Map<string, CounterRange>();
  readonly deviceSettings = new Map<string, unknown>();

  isHouseholdChanged(): boolean {
    return this.records.size > 0 || this.counterRanges.size > 0;
  }

  trackRecord(collection: CollectionName, id: string, record: { id: string } | null): void {
    const changedRecords: ChangedRecords = this.records.get(collection) ?? new Map<string, null>();
    this.records.set(collection, changedRecords.set(id, record));
  }

  trackAllReadings(meterId: string): void {
    for (const tariff of TARIFFS) {
      this.trackReadings([
        { meterId, tariff, takenAt: EARLIEST_INSTANT },
        { meterId, tariff, takenAt: LATEST_INSTANT },
      ]);
    }
  }

  trackReadings(keys: readonly ReadingKey[]): void {
    for (const { meterId, tariff, takenAt } of keys) {
      const counterKey = getCounterKey(meterId, tariff);
      const range = this.counterRanges.get(counterKey);
      if (range) {
        range.start = Math.min(range.start, takenAt);
        range.end = Math.max(range.end, takenAt + 1);
      } else {
        this.counterRanges.set(counterKey, { meterId, tariff, start: takenAt, end: takenAt + 1 });
      }
    }
  }
}
