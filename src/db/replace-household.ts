import { group } from 'd3-array';

import type { HouseholdData } from '../domain/backup/household-data';
import { decodeReadingBlock, getBlockRange } from '../domain/backup/reading-block';
import { getCounterKey, type Household } from '../domain/household';
import { reportProgress, type JobControl } from '../domain/job-control';
import type { Reading } from '../domain/readings/reading';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../domain/records';
import { getFullCounterRange, queryCounterPage } from './counter-readings';
import type { CounterRange } from './series-blocks';
import type { Writer } from './writer';

async function replaceRecords(
  writer: Writer,
  name: CollectionName,
  currentRecords: readonly RecordOf<CollectionName>[],
  newRecords: readonly RecordOf<CollectionName>[],
): Promise<void> {
  const newIds = new Set(newRecords.map(({ id }) => id));
  const currentJson = new Set(currentRecords.map((record) => JSON.stringify(record)));
  await writer.deleteRecords(
    name,
    currentRecords.map(({ id }) => id).filter((id) => !newIds.has(id)),
  );
  await writer.saveRecords(
    name,
    newRecords.filter((record) => !currentJson.has(JSON.stringify(record))),
  );
}

function hasSameContent(first: Reading, second: Reading): boolean {
  return (
    first.valueMicros === second.valueMicros &&
    first.endsAt === second.endsAt &&
    first.rolloverDigits === second.rolloverDigits &&
    first.temperature === second.temperature &&
    first.note === second.note &&
    first.source === second.source
  );
}

async function replaceCounterRange(
  writer: Writer,
  range: CounterRange,
  newReadings: readonly Reading[],
): Promise<void> {
  const unsavedByTime = new Map(newReadings.map((reading) => [reading.takenAt, reading]));
  let remainingRange: CounterRange | null = range;
  while (remainingRange) {
    const page = await queryCounterPage(writer.database, remainingRange);
    await writer.deleteReadings(page.readings.filter(({ takenAt }) => !unsavedByTime.has(takenAt)));
    for (const reading of page.readings) {
      const newReading = unsavedByTime.get(reading.takenAt);
      if (newReading && hasSameContent(reading, newReading)) unsavedByTime.delete(reading.takenAt);
    }
    remainingRange = page.remainingRange;
  }
  await writer.saveReadings([...unsavedByTime.values()]);
}

/**
 * Makes the database, whose state is `household`, hold exactly `data`. Only the rows that differ
 * are written, so only they reach other devices.
 */
export async function replaceHousehold(
  writer: Writer,
  household: Household,
  data: HouseholdData,
  control: JobControl,
): Promise<void> {
  for (const name of COLLECTION_NAMES)
    await replaceRecords(writer, name, household[name], data.collections[name]);

  const blocksByCounter = group(data.readingBlocks, (block) =>
    getCounterKey(block.meterId, block.tariff),
  );
  for (const counterKey of household.seriesByCounter.keys()) {
    if (!blocksByCounter.has(counterKey))
      await replaceCounterRange(writer, getFullCounterRange(counterKey), []);
  }

  let writtenBlockCount = 0;
  for (const [counterKey, blocks] of blocksByCounter) {
    const fullRange = getFullCounterRange(counterKey);
    const laterStarts = blocks.slice(1).map((block) => getBlockRange(block).start);
    const boundaries = [fullRange.start, ...laterStarts, fullRange.end];
    for (const [index, block] of blocks.entries()) {
      const range = { ...fullRange, start: boundaries[index], end: boundaries[index + 1] };
      await replaceCounterRange(writer, range, decodeReadingBlock(block));
      writtenBlockCount++;
      await reportProgress(control, writtenBlockCount / data.readingBlocks.length);
    }
  }
}
