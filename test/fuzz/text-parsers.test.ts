import fc from 'fast-check';

import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../../src/cloud/keys/recovery-code';
import { normalizeDateText, parseDateFields } from '../../src/domain/import/cells/date-cell';
import { parseNumberCell } from '../../src/domain/import/cells/number-cell';
import { parseTimeOfDay } from '../../src/domain/import/cells/time-cell';
import { parseTypedNumber } from '../../src/domain/numbers/parse-typed-number';
import { listTextSequences } from '../../src/domain/scan/text-rows';
import { parseColor } from '../../src/domain/styling/parse-color';
import { DAY_MS } from '../../src/domain/time/time-range';
import { listScannedValues } from '../support/scanned-values';
import { createTextArbitrary, FUZZ_OPTIONS } from './arbitraries';

const NUMBER_TOKENS = [..."019.,-− '", '234', '999999999', 'e', 'e99', ' kWh', '€', '１'];
const DATE_TOKENS = [...'1./- ', '02', '12', '31', '99', '2025', 'Jan', 'März', 'Q1', 'KW'];
const TIME_TOKENS = [...'0:.h Z', '12', '24', '99', ':30', ':61', 'pm', '+01:00', ' Uhr'];
const COLOR_TOKENS = [...'#0f,%) -', '2f9', 'rgb(', 'hsl(', '999', '1e99', '50%,50%)', '1,2)'];

const decimalMarkArbitrary = fc.constantFrom('.', ',');

test('a typed number is a plain decimal or null', () => {
  const hintsArbitrary = fc.record({
    decimalMark: decimalMarkArbitrary,
    expectedDecimals: fc.nat(6),
    referenceValue: fc.double(),
  });
  fc.assert(
    fc.property(createTextArbitrary(NUMBER_TOKENS, 6), hintsArbitrary, (text, hints) => {
      expect(String(parseTypedNumber(text, hints))).toMatch(/^(null|-?\d+(\.\d+)?)$/);
    }),
    FUZZ_OPTIONS,
  );
});

test('a number cell never gives a fraction of a millionth', () => {
  fc.assert(
    fc.property(createTextArbitrary(NUMBER_TOKENS, 6), decimalMarkArbitrary, (text, mark) => {
      const micros = parseNumberCell(text, mark);
      expect(micros).toBe(Math.trunc(micros));
    }),
    FUZZ_OPTIONS,
  );
});

test('the fields of a date cell are integers', () => {
  fc.assert(
    fc.property(createTextArbitrary(DATE_TOKENS, 5), (text) => {
      const numbers = parseDateFields(normalizeDateText(text))?.numbers ?? [];
      expect(numbers.every(Number.isInteger)).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

test('a time cell never exceeds one day', () => {
  fc.assert(
    fc.property(createTextArbitrary(TIME_TOKENS, 4), (text) => {
      expect(parseTimeOfDay(text)?.elapsedMs ?? 0).toBeLessThanOrEqual(DAY_MS);
    }),
    FUZZ_OPTIONS,
  );
});

test('a color is six hexadecimal digits or null', () => {
  fc.assert(
    fc.property(createTextArbitrary(COLOR_TOKENS, 5), (text) => {
      expect(String(parseColor(text))).toMatch(/^(null|#[0-9a-f]{6})$/);
    }),
    FUZZ_OPTIONS,
  );
});

// The pairing QR code holds the recovery code, so this covers both.
test('random text is never accepted as a recovery code', () => {
  const codeArbitrary = fc.stringMatching(new RegExp(`^[0-9A-Za-zß]{${RECOVERY_CODE_LENGTH}}$`));
  fc.assert(
    fc.property(fc.oneof(codeArbitrary, fc.string({ unit: 'binary', size: 'medium' })), (text) => {
      expect(parseRecoveryCode(text).problem).toBeDefined();
    }),
    FUZZ_OPTIONS,
  );
});

test('any recognized text gives only plain decimals as scan values', () => {
  const pixels = fc.nat(200);
  const elementArbitrary = fc.record(
    {
      text: createTextArbitrary([...'0179.,OlB|-', '345', '1.8.0', 'kWh', 'm³'], 6),
      frame: fc.record({ left: pixels, top: pixels, width: pixels, height: pixels }),
    },
    { requiredKeys: ['text'] },
  );
  const lineArbitrary = fc.record({ elements: fc.array(elementArbitrary, { maxLength: 3 }) });
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const values = listScannedValues(listTextSequences({ blocks: [{ lines }] }));
      expect(values.filter((value) => !/^\d+(\.\d+)?$/.test(value))).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});
