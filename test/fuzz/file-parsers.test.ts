import fc from 'fast-check';

import { nodeCryptography } from '../../dev/node/node-cryptography';
import { parseDocument, serializeDocument } from '../../src/cloud/backup/backup-document';
import { InvalidBackupError, NewerBackupError } from '../../src/cloud/backup/backup-errors';
import {
  decodeRows,
  encodeBatches,
  InvalidBatchError,
  parseBatch,
} from '../../src/cloud/sync/batch-format';
import { createCheckpoint } from '../../src/domain/import/checkpoint';
import { ImportRefusal } from '../../src/domain/import/refusal';
import { planStyleImport } from '../../src/domain/styling/plan-style-import';
import { readStyleFile, StyleFileRefusal } from '../../src/domain/styling/read-style-file';
import { createStyleVocabulary } from '../../src/features/styling/style-vocabulary';
import { createBackupDevice } from '../support/backup-device';
import { TWO_METERS } from '../support/backup-fixtures';
import { SOLAR_YEAR } from '../support/solar-fixture';
import { buildStyleFile } from '../support/style-files';
import { createMutationArbitrary, createTextArbitrary, FUZZ_OPTIONS } from './arbitraries';

// Import tables are fuzzed in src/domain/import/file-forms.test.ts.

type ErrorClass = new (...parameters: never[]) => Error;

/** Rejects unless `parseInput` succeeds or throws one of `refusalClasses`. */
async function expectResultOrRefusal(parseInput: () => unknown, refusalClasses: ErrorClass[]) {
  try {
    await parseInput();
  } catch (error) {
    if (!refusalClasses.some((refusalClass) => error instanceof refusalClass)) throw error;
  }
}

test('a mutated backup with a matching checksum is restored or refused', async () => {
  const device = await createBackupDevice(SOLAR_YEAR);
  const document = await parseDocument(nodeCryptography, await device.createFileBytes(), {});
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(document), async (mutatedDocument) => {
      const bytes = await serializeDocument(nodeCryptography, mutatedDocument);
      await expectResultOrRefusal(
        () => device.restoreFile(bytes),
        [InvalidBackupError, NewerBackupError],
      );
    }),
    { ...FUZZ_OPTIONS, numRuns: 200 },
  );
});

test('a mutated sync batch is decoded or refused', async () => {
  const version = { stamp: 1, tieBreak: 1, deleted: false };
  const [{ plaintext }] = encodeBatches({
    records: [
      { collection: 'meters', data: SOLAR_YEAR.meters[3], ...version },
      { collection: 'contracts', data: SOLAR_YEAR.contracts[0], ...version },
    ],
    readings: TWO_METERS.readings.map((data) => ({ data, ...version })),
  });
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(parseBatch(plaintext)), (batch) =>
      expectResultOrRefusal(
        () => decodeRows(parseBatch(Buffer.from(JSON.stringify(batch)))),
        [InvalidBatchError],
      ),
    ),
    FUZZ_OPTIONS,
  );
});

test('any text as a style file is planned or refused', async () => {
  const tokens = [...',;\t\n"', 'Meter,Colour,Icon\n', 'Power,', '#2f9e44', 'sun', '__proto__'];
  const household = { groups: [], meters: TWO_METERS.meters };
  const vocabulary = createStyleVocabulary();
  const planFile = async (text: string) => {
    const rows = await readStyleFile(buildStyleFile(text), createCheckpoint());
    return planStyleImport(rows, household, vocabulary);
  };
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(tokens), (text) =>
      expectResultOrRefusal(() => planFile(text), [StyleFileRefusal, ImportRefusal]),
    ),
    FUZZ_OPTIONS,
  );
});
