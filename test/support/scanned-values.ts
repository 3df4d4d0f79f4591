import type { DigitSequence } from '../../src/domain/scan/digit-sequence';
import { rankValues } from '../../src/domain/scan/rank-values';
import type { ScanContext } from '../../src/domain/scan/scan-context';

const NEW_METER_CONTEXT: ScanContext = {
  wholeDigits: 5,
  decimals: 1,
  serial: null,
  mayRunBackwards: false,
  previous: null,
  usualUse: null,
};

/** Ranks for a counter of five whole digits and one decimal, unless `context` says otherwise. */
export function listScannedValues(sequences: DigitSequence[], context: Partial<ScanContext> = {}) {
  return rankValues(sequences, { ...NEW_METER_CONTEXT, ...context }).map(({ value }) => value);
}
