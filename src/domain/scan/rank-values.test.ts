import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { listScannedValues } from '../../../test/support/scanned-values';
import type { ScanContext } from './scan-context';

function rankTexts(weightsByText: Record<string, number>, context: Partial<ScanContext> = {}) {
  const sequences = Object.entries(weightsByText).map(([text, weight]) => ({ text, weight }));
  return listScannedValues(sequences, context);
}

describe('the layout of the counter', () => {
  test.each([
    ['places the decimal mark', '042356', '4235.6'],
    ['allows for unread decimals', '04235', '4235'],
    ['allows for a display without leading zeros', '235.6', '235.6'],
    ['drops the edge of the window', '1042356', '4235.6'],
    ['drops a unit that was read as digits', '04235640', '4235.6'],
    ['drops the gaps between all wheels', '01412131516', '4235.6'],
  ])('%s', (_title, text, expected) => {
    expect(rankTexts({ [text]: 1 })[0]).toBe(expected);
  });

  test('needs only the decimals if the whole digits are unknown', () => {
    expect(rankTexts({ '04235678': 1 }, { wholeDigits: null, decimals: 3 })[0]).toBe('4235.678');
  });

  test('yields to a visible decimal mark', () => {
    expect(rankTexts({ '4235.67': 1 }, { wholeDigits: null, decimals: 3 })[0]).toBe('4235.67');
  });
});

describe('the previous reading', () => {
  const history = { previous: 4100, usualUse: 200 };

  test('demotes a lower value', () => {
    expect(rankTexts({ '040356': 0.7, '042356': 0.3 }, history)[0]).toBe('4235.6');
  });

  test('demotes a value far beyond the usual use', () => {
    expect(rankTexts({ '092356': 0.7, '042356': 0.3 }, history)[0]).toBe('4235.6');
  });

  test('accepts a lower value on a meter that may run backwards', () => {
    const context = { ...history, mayRunBackwards: true };
    expect(rankTexts({ '040356': 0.7, '042356': 0.3 }, context)[0]).toBe('4035.6');
  });

  test('accepts a rollover', () => {
    const context = { ...history, previous: 99_950 };
    expect(rankTexts({ '800356': 0.7, '000356': 0.3 }, context)[0]).toBe('35.6');
  });

  test('identifies one gap between wheels', () => {
    expect(rankTexts({ '0421356': 1 }, { previous: 4230, usualUse: 10 })[0]).toBe('4235.6');
  });

  test('is ignored by one of the three values', () => {
    const values = rankTexts(
      { '007776': 0.7, '042356': 0.1, '042366': 0.1, '042376': 0.1 },
      history,
    );
    expect(values).toEqual(['4235.6', '4236.6', '777.6']);
  });

  test('never supplies a digit that is not in the picture', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{3,10}$/), fc.nat(99_999), (text, previous) => {
        for (const value of rankTexts({ [text]: 1 }, { ...history, previous })) {
          const subsequencePattern = [...value.replace('.', '')].join('.*');
          expect(text).toMatch(new RegExp(subsequencePattern));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('no value is offered', () => {
  test('without any sequence', () => {
    expect(rankTexts({}, { previous: 4100 })).toEqual([]);
  });

  test('for an isolated digit, however confident', () => {
    expect(rankTexts({ '1': 1 }, { previous: 0, usualUse: 10 })).toEqual([]);
  });

  test('for weak guesses that disagree', () => {
    expect(rankTexts({ '895341': 0.002, '120591': 0.002, '031509': 0.001 })).toEqual([]);
  });

  test("for the meter's serial number", () => {
    expect(rankTexts({ '61787919': 1 }, { serial: '7 ELS25 6178 7919' })).toEqual([]);
  });
});
