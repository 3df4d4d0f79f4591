import { createNumberFormatter } from './number-formatter';

test('floating-point error does not change how an amount is rounded', () => {
  const { formatAmount } = createNumberFormatter('en-GB', 'EUR');
  expect(formatAmount(2710.4999999999995, '')).toBe('2,711');
});
