import fc from 'fast-check';

import { nodeCryptography } from '../../../dev/node/node-cryptography';
import { writeSampleHousehold } from '../../../dev/sample/sample-household';
import { createBackupDevice } from '../../../test/support/backup-device';
import {
  buildHourlyReadings,
  power,
  TWO_METERS,
  water,
} from '../../../test/support/backup-fixtures';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { MAX_MICROS } from '../../domain/numbers/micros';
import { READING_SOURCES, TARIFFS } from '../../domain/readings/reading';
import { MINUTE_MS } from '../../domain/time/time-range';
import { serializeDocument } from './backup-document';
import { InvalidBackupError } from './backup-errors';
import { assertBackupSize, parseBackupFile } from './parse-backup-file';

const readingArbitrary = fc
  .record({
    meterId: fc.constantFrom('Power', 'a/b'),
    tariff: fc.constantFrom(...TARIFFS),
    takenAt: fc.nat(60_000_000).map((minute) => minute * MINUTE_MS),
    valueMicros: fc.oneof(
      fc.integer({ min: -MAX_MICROS, max: MAX_MICROS }),
      fc.nat().map((value) => value * 1000),
    ),
    duration: fc.option(fc.integer({ min: 1, max: 1e9 })),
    rolloverDigits: fc.option(fc.integer({ min: 1, max: 9 })),
    temperature: fc.option(
      fc.integer({ min: -400, max: 1200 }).map((tenths) => (tenths / 10 - 32) / 1.8),
    ),
    note: fc.option(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom('"a":[', '],\n', '\u2028', '12', 'null'),
      ),
    ),
    source: fc.constantFrom(...READING_SOURCES),
  })
  .map(({ duration, ...reading }) => ({
    ...reading,
    endsAt: duration && reading.takenAt + duration,
  }));

const parseText = (text: string) => parseBackupFile(nodeCryptography, Buffer.from(text));

let fileText: string;

beforeAll(async () => {
  fileText = Buffer.from(await (await createBackupDevice(TWO_METERS)).createFileBytes()).toString();
});

test('any readings replace any others exactly', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(readingArbitrary),
      fc.array(readingArbitrary),
      async (saved, replaced) => {
        const source = await createBackupDevice({ meters: [power], readings: saved });
        const target = await createBackupDevice({
          meters: [water],
          readings: [...saved.slice(2), ...replaced],
        });
        await target.restoreFile(await source.createFileBytes());
        expect(await target.dumpRows()).toEqual(await source.dumpRows());
        expect(target.store.getHousehold().seriesByCounter).toEqual(
          source.store.getHousehold().seriesByCounter,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every collection of the sample household is restored', async () => {
  const [source, target] = [await createBackupDevice(), await createBackupDevice()];
  await source.store.write((writer) => writeSampleHousehold(writer, source.clock.now));
  await target.restoreFile(await source.createFileBytes());
  expect(await target.dumpRows()).toEqual(await source.dumpRows());
});

test('a reading that a restore would refuse is never stored', async () => {
  const device = await createBackupDevice();
  const reading = { ...TWO_METERS.readings[0], valueMicros: MAX_MICROS + 1 };
  await expect(device.saveData({ readings: [reading] })).rejects.toThrow('out of range');
});

test('a backup is one JSON object', () => {
  expect(JSON.parse(fileText)).toMatchObject({
    schemaVersion: 1,
    createdAt: '2025-07-25T10:30:00.000Z',
    meterCount: 2,
    readingCount: 4,
    meters: TWO_METERS.meters,
    readings: [
      {
        meterId: 'Power',
        minuteDeltas: [29_145_480, 43_200],
        microsPerStep: 100_000,
        stepDeltas: [10_000, 2505],
      },
      { meterId: 'Water', note: 'Cellar' },
    ],
  });
});

test('a backup holds no device setting', async () => {
  const device = await createBackupDevice(TWO_METERS);
  await device.store.write((writer) =>
    writer.setDeviceSetting({ key: 'pin', defaultValue: '' }, 'pin-hash'),
  );
  expect(Buffer.from(await device.createFileBytes()).toString()).not.toContain('pin-hash');
});

test('a write during a backup is in it wholly', async () => {
  const readings = buildHourlyReadings('Power', 5000);
  const source = await createBackupDevice({ meters: [power], readings });
  const edits = [readings[0], readings[4999]].map((reading) => ({ ...reading, note: 'Edited' }));
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => source.saveData({ meters: [water], readings: edits }));

  const target = await createBackupDevice();
  await target.restoreFile((await source.backups.createFile('manual', { onProgress })).bytes);

  expect(target.store.getHousehold().meters).toHaveLength(2);
  expect(await target.dumpRows()).toEqual(await source.dumpRows());
});

test.each<[string, (text: string) => string]>([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['no final line end', (text) => text.trimEnd()],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 4)],
  ['no line ends', (text) => JSON.stringify(JSON.parse(text))],
])('a file saved with %s reads the same', async (_, reformat) => {
  expect(await parseText(reformat(fileText))).toEqual(await parseText(fileText));
});

test('a file truncated at any byte is refused', async () => {
  for (let length = 0; length < fileText.trimEnd().length; length++)
    await expect(parseText(fileText.slice(0, length))).rejects.toBeInstanceOf(InvalidBackupError);
});

test('a file with any one byte altered is refused', async () => {
  for (let index = 0; index < Buffer.byteLength(fileText.trimEnd()); index++) {
    const bytes = Buffer.from(fileText);
    bytes[index] ^= 0x40;
    await expect(parseBackupFile(nodeCryptography, bytes)).rejects.toBeInstanceOf(
      InvalidBackupError,
    );
  }
});

test('a file with an edited value is refused as damaged', async () => {
  await expect(parseText(fileText.replace('2505', '2506'))).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test.each(['', 'Date;Value\n2025-01-01;5', '{"schemaVersion":1,"meters":[]}', 'null', '\x89PNG'])(
  'the foreign file %j is refused as foreign',
  async (text) => {
    await expect(parseText(text)).rejects.toMatchObject({ reason: 'foreign' });
  },
);

test('a newer schemaVersion is refused by name, whatever follows it', async () => {
  const text = '{"format":"meter-reading-tracker-backup","schemaVersion":7,"data":"?"}';
  await expect(parseText(text)).rejects.toThrow('schemaVersion 7');
});

test('a file over the size limit is refused', () => {
  expect(() => assertBackupSize(200_000_001)).toThrow('exceeds 200 MB');
});

describe('a file with a valid checksum', () => {
  async function expectDamaged(changes: object) {
    const bytes = await serializeDocument(nodeCryptography, {
      ...JSON.parse(fileText),
      sha256: undefined,
      ...changes,
    });
    await expect(parseBackupFile(nodeCryptography, bytes)).rejects.toMatchObject({
      reason: 'damaged',
      message: expect.stringContaining(Object.keys(changes)[0]),
    });
  }

  test.each([
    { meters: [{ ...power, kind: 'steam' }] },
    { meters: [null] },
    { meters: 'none' },
    { householdSettings: [] },
    { readings: [null] },
  ])('is refused for invalid content %#', expectDamaged);

  test.each([
    { tariff: 'night' },
    { minuteDeltas: [100, 0] },
    { minuteDeltas: [1e12, 1] },
    { stepDeltas: [1] },
    { stepDeltas: [1, '2'] },
    { stepDeltas: [1e15, 0] },
    { note: ['one'] },
    { durationMs: 'long' },
    { temperature: '20' },
    { source: 'guess' },
  ])('is refused for a block with %j', (changes) =>
    expectDamaged({ readings: [{ ...JSON.parse(fileText).readings[0], ...changes }] }),
  );

  test('is refused for overlapping blocks', () => {
    const [block] = JSON.parse(fileText).readings;
    return expectDamaged({ readings: [block, block] });
  });
});
