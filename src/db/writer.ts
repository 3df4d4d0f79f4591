import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Reading, ReadingKey } from '../domain/readings/reading';
import { isStorableReading } from '../domain/readings/storable-reading';
import { RECORD_SCHEMAS, type CollectionName, type RecordOf } from '../domain/records';
import type { Instant } from '../domain/time/time-range';
import { ChangeTracker } from './change-tracker';
import type { Database } from './database';
import { upsertDeviceSetting, type DeviceSetting } from './device-settings';
import { readings, records } from './schema';

interface SyncUpdate {
  stamp: SQL;
  tieBreak: number;
  deleted: boolean;
  dirty: true;
}

/**
 * The one write path, valid for one transaction. Every change to a household row sets its stamp,
 * tie-break and dirty flag. A delete leaves a marker, so that it can reach other devices.
 */
export class Writer {
  readonly changes = new ChangeTracker();
  private readonly tieBreak = Math.floor(Math.random() * 2 ** 31);

  constructor(
    /** For reads that must see this transaction's writes. */
    readonly database: Database,
    private now: Instant,
  ) {}

  /** Stamps the following writes as made at `instant`, so that later edits from other devices win. */
  backdateWrites(instant: Instant): void {
    this.now = Math.min(this.now, instant);
  }

  /** Inserts or replaces. Validates first, so that every stored record can be restored. */
  async saveRecords<Name extends CollectionName>(
    collection: Name,
    newRecords: readonly RecordOf<Name>[],
  ): Promise<void> {
    const update = this.createSyncUpdate({ deleted: false });
    for (const data of newRecords) {
      RECORD_SCHEMAS[collection].validateSync(data, { strict: true });
      await this.database
        .insert(records)
        .values({ collection, id: data.id, data, ...update, stamp: this.now })
        .onConflictDoUpdate({ target: [records.collection, records.id], set: { data, ...update } });
      this.changes.trackRecord(collection, data.id, data);
    }
  }

  async deleteRecords(collection: CollectionName, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.database
      .update(records)
      .set(this.createSyncUpdate({ deleted: true }))
      .where(
        and(eq(records.collection, collection), inArray(records.id, ids), not(records.deleted)),
      );
    for (const id of ids) this.changes.trackRecord(collection, id, null);
  }

  /** Inserts or replaces. One `json_each` statement is ten times as fast as one for each row. */
  async saveReadings(newReadings: readonly Reading[]): Promise<void> {
    if (newReadings.length === 0) return;
    const invalidReading = newReadings.find((reading) => !isStorableReading(reading));
    if (invalidReading)
      throw new Error(`A field is out of range in reading ${JSON.stringify(invalidReading)}`);

    const rows = newReadings.map((reading) => [
      reading.meterId,
      reading.takenAt,
      reading.tariff,
      reading.valueMicros,
      reading.endsAt,
      reading.rolloverDigits,
      reading.temperature,
      reading.note,
      reading.source,
    ]);
    // SQLite requires a WHERE clause between a SELECT and ON CONFLICT.
    await this.database.run(sql`
      INSERT INTO readings (meter_id, taken_at, tariff, value_micros, ends_at, rollover_digits,
        temperature, note, source, stamp, tie_break, deleted, dirty)
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
        value ->> 6, value ->> 7, value ->> 8, ${this.now}, ${this.tieBreak}, 0, 1
      FROM json_each(${JSON.stringify(rows)}) WHERE true
      ON CONFLICT DO UPDATE SET value_micros = excluded.value_micros, ends_at = excluded.ends_at,
        rollover_digits = excluded.rollover_digits, temperature = excluded.temperature,
        note = excluded.note, source = excluded.source, stamp = ${this.getNextStamp()},
        tie_break = excluded.tie_break, deleted = 0, dirty = 1`);
    this.changes.trackReadings(newReadings);
  }

  async deleteReadings(keys: readonly ReadingKey[]): Promise<void> {
    if (keys.length === 0) return;
    const rows = keys.map((key) => [key.meterId, key.takenAt, key.tariff]);
    await this.markReadingsDeleted(sql`(meter_id, taken_at, tariff) IN
      (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${JSON.stringify(rows)}))`);
    this.changes.trackReadings(keys);
  }

  async deleteAllReadings(meterId: string): Promise<void> {
    await this.markReadingsDeleted(eq(readings.meterId, meterId));
    this.changes.trackAllReadings(meterId);
  }

  async setDeviceSetting<Value>(setting: DeviceSetting<Value>, value: Value): Promise<void> {
    await upsertDeviceSetting(this.database, setting.key, value);
    this.changes.deviceSettings.set(setting.key, value);
  }

  private async markReadingsDeleted(condition: SQL): Promise<void> {
    await this.database
      .update(readings)
      .set(this.createSyncUpdate({ deleted: true }))
      .where(and(condition, not(readings.deleted)));
  }

  /** An edit outranks the version that it replaces, however wrong the device's clock is. */
  private getNextStamp(): SQL {
    return sql`max(${this.now}, stamp + 1)`;
  }

  private createSyncUpdate({ deleted }: { deleted: boolean }): SyncUpdate {
    return { stamp: this.getNextStamp(), tieBreak: this.tieBreak, deleted, dirty: true };
  }
}
