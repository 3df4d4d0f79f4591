import { fromDenomination, inferDenomination } from './denomination';

test.each([
  ['32.5', 'EUR', 'kWh', '0.325'],
  ['0.325', 'EUR', 'kWh', '0.325'],
  ['6.04', 'GBP', 'kWh', '0.0604'],
  ['2.15', 'EUR', 'm³', '2.15'],
  ['120', 'EUR', 'MWh', '120'],
  ['2.4', 'SEK', 'kWh', '2.4'],
  ['31', 'JPY', 'kWh', '31'],
])('%s typed as a price in %s per %s is stored as %s', (typedValue, currency, unit, expected) => {
  expect(fromDenomination(typedValue, inferDenomination(typedValue, { currency, unit }))).toBe(
    expected,
  );
});
