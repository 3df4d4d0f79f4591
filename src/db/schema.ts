import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { READING_SOURCES, TARIFFS } from '../domain/readings/reading';
import type { CollectionName } from '../domain/records';

// These definitions type the queries. Keys and constraints are in migrations.ts.

const syncColumns = {
  stamp: integer('stamp').notNull(),
  tieBreak: integer('tie_break').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
  syncedStamp: integer('synced_stamp'),
};

export const records = sqliteTable('records', {
  collection: text('collection').$type<CollectionName>().notNull(),
  id: text('id').notNull(),
  data: text('data', { mode: 'json' }).$type<{ id: string }>().notNull(),
  ...syncColumns,
});

export const readings = sqliteTable('readings', {
  meterId: text('meter_id').notNull(),
  takenAt: integer('taken_at').notNull(),
  tariff: text('tariff', { enum: TARIFFS }).notNull(),
  valueMicros: integer('value_micros').notNull(),
  endsAt: integer('ends_at'),
  rolloverDigits: integer('rollover_digits'),
  temperature: real('temperature'),
  note: text('note'),
  source: text('source', { enum: READING_SOURCES }).notNull(),
  ...syncColumns,
});

export const seriesBlocks = sqliteTable('series_blocks', {
  counterKey: text('counter_key').notNull(),
  blockIndex: integer('block_index').notNull(),
  data: text('data').notNull(),
});

export const deviceSettings = sqliteTable('device_settings', {
  key: text('key').notNull(),
  value: text('value').notNull(),
});
