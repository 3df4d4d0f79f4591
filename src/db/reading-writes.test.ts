import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import {
  buildMeter,
  buildReadings,
  describeMonths,
  writeFixture,
} from '../../test/support/household-fixture';
import { getMeterCurve } from '../domain/curve/meter-curve';
import { getSeries } from '../domain/household';
import type { Reading } from '../domain/readings/reading';
import { replaceReadings } from './reading-writes';

const meter = buildMeter('Power');
const [rolloverReading] = buildReadings(meter, { '2025-01-11': 30 }, { rolloverDigits: 5 });

async function replaceRolloverReading(newReadings: Reading[]) {
  const neighbors = buildReadings(meter, { '2025-01-01': 99950, '2025-02-01': 200 });
  const store = await openNodeStore(openNodeDatabase());
  await store.write((writer) =>
    writeFixture(writer, { readings: [...neighbors, rolloverReading] }),
  );
  await store.write((writer) =>
    replaceReadings(writer, meter.id, rolloverReading.takenAt, newReadings),
  );
  return store.getHousehold();
}

test('a rollover is kept when its reading moves past the next one', async () => {
  const household = await replaceRolloverReading(buildReadings(meter, { '2025-02-11': 300 }));
  expect(describeMonths(getMeterCurve(household, meter), '2025-01')).toEqual(['250']);
});

test('editing the note of a rollover reading marks no second reading', async () => {
  const household = await replaceRolloverReading([{ ...rolloverReading, note: 'Checked' }]);
  expect([...getSeries(household, meter.id, 'single').rolloverDigits]).toEqual([NaN, 5, NaN]);
});
