import { isPlainNotation, parseTypedNumber } from './parse-typed-number';

const GERMAN = { decimalMark: ',', expectedDecimals: 1 } as const;
const ENGLISH = { decimalMark: '.', expectedDecimals: 1 } as const;

describe.each([GERMAN, ENGLISH])('with the decimal mark "$decimalMark"', (hints) => {
  test.each(['1234,5', '1234.5', '1.234,5', '1,234.5', '001234,50', ' 1 234,5 ', "1'234.5"])(
    '%j is 1234.5',
    (text) => {
      expect(parseTypedNumber(text, hints)).toBe('1234.5');
    },
  );

  test.each([
    ['1.234.567', '1234567'],
    ['0,285', '0.285'],
    ['01234,567', '1234.567'],
    [',5', '0.5'],
    ['12,', '12'],
    ['−3,5', '-3.5'],
  ])('%j is %s', (text, expected) => {
    expect(parseTypedNumber(text, hints)).toBe(expected);
  });

  test.each(['', ' ', ',', '-', '1,2,3', '12.34,5', '1e5', '12 kWh', '0x10'])(
    '%j is not a number',
    (text) => {
      expect(parseTypedNumber(text, hints)).toBeNull();
    },
  );
});

describe('one separator before three digits', () => {
  test('follows the locale without other evidence', () => {
    expect([parseTypedNumber('1.234', GERMAN), parseTypedNumber('1.234', ENGLISH)]).toEqual([
      '1234',
      '1.234',
    ]);
  });

  test('is a decimal mark in a field with three decimals', () => {
    expect(parseTypedNumber('11.254', { ...GERMAN, expectedDecimals: 3 })).toBe('11.254');
  });

  test('takes the meaning that is near the previous reading', () => {
    expect(parseTypedNumber('12.345', { ...ENGLISH, referenceValue: 12_300 })).toBe('12345');
  });
});

test.each(['0,95', '0,953', '24310,5', '1234,567', '12', '−3,5'])(
  '%j is plain German notation',
  (text) => {
    expect(isPlainNotation(text, ',')).toBe(true);
  },
);

test.each(['1,234', '1.234', '0.95', '1.234,5', '1,234,567', ' 12,345 '])(
  '%j is not plain German notation',
  (text) => {
    expect(isPlainNotation(text, ',')).toBe(false);
  },
);
