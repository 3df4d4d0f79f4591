import { and, eq } from 'drizzle-orm';

import type { CollectionName, RecordOf } from '../domain/records';
import { records } from './schema';
import type { Writer } from './writer';

/**
 * Saves only the fields in which `edited` differs from `original`, so that a change to another
 * field is kept if a sync or another write stored it after `original` was read.
 */
export async function saveEditedFields<Name extends CollectionName>(
  writer: Writer,
  collection: Name,
  original: RecordOf<Name>,
  edited: RecordOf<Name>,
): Promise<void> {
  const storedRows = await writer.database
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.collection, collection), eq(records.id, edited.id)));
  const originalValues = new Map(Object.entries(original));
  const editedValues = new Map(Object.entries(edited));
  const editedFields = Object.keys({ ...original, ...edited })
    .map((name): [string, unknown] => [name, editedValues.get(name)])
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues.get(name)));
  await writer.saveRecords(collection, [
    { ...edited, ...storedRows.at(0)?.data, ...Object.fromEntries(editedFields) },
  ]);
}
