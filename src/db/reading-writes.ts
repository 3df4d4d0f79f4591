import type { ExchangeChange } from '../domain/readings/check-exchange';
import type { Reading } from '../domain/readings/reading';
import type { Instant } from '../domain/time/time-range';
import { findAdjacentReading, listReadingsAt } from './reading-queries';
import type { Writer } from './writer';

/** A counter rolled over whether or not the reading is kept, so the next lower one takes its mark. */
async function transferRolloverMarks(
  writer: Writer,
  removedReadings: readonly Reading[],
): Promise<void> {
  for (const reading of removedReadings) {
    const { rolloverDigits } = reading;
    if (rolloverDigits === null) continue;
    const next = await findAdjacentReading(writer.database, reading, 'next');
    if (!next) continue;
    const previous = await findAdjacentReading(writer.database, next, 'previous');
    if (previous && next.valueMicros < previous.valueMicros) {
      await writer.saveReadings([{ ...next, rolloverDigits }]);
    }
  }
}

/** A reading's time is part of its identity, so an edit is a delete and an insert. */
export async function replaceReadings(
  writer: Writer,
  meterId: string,
  replacedTakenAt: Instant | null,
  newReadings: readonly Reading[],
): Promise<void> {
  const replacedReadings =
    replacedTakenAt === null ? [] : await listReadingsAt(writer.database, meterId, replacedTakenAt);
  await writer.deleteReadings(replacedReadings);
  await writer.saveReadings(newReadings);
  await transferRolloverMarks(writer, replacedReadings);
}

export async function deleteReadingsKeepingRollovers(
  writer: Writer,
  deletedReadings: readonly Reading[],
): Promise<void> {
  await writer.deleteReadings(deletedReadings);
  await transferRolloverMarks(writer, deletedReadings);
}

export async function saveExchange(writer: Writer, change: ExchangeChange): Promise<void> {
  const { exchange, replacedExchangeId } = change;
  if (replacedExchangeId !== null) await writer.deleteRecords('exchanges', [replacedExchangeId]);
  await writer.saveRecords('exchanges', [exchange]);
  await replaceReadings(writer, exchange.meterId, change.replacedTakenAt, change.readings);
}
