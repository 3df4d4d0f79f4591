import { buildContract } from '../../../test/support/billing-fixture';
import { buildMeter } from '../../../test/support/household-fixture';
import { createFactor } from '../meters/virtual-source';
import { contractSchema, createPrices, type Contract } from './contract';

function isValidContract(fields: Partial<Contract>) {
  return contractSchema.isValidSync(buildContract(buildMeter('Gas'), fields), { strict: true });
}

test('contractSchema accepts a contract with a conversion and no end date', () => {
  expect(
    isValidContract({
      endsOn: null,
      conversion: { unit: 'kWh', factors: [createFactor('', '10.4')] },
    }),
  ).toBe(true);
});

test.each([
  { startsOn: '9999-12-31' },
  { billingMonths: 0 },
  { dueDay: 32 },
  { prices: createPrices('0,3') },
  { conversion: { unit: 'kWh', factors: [{ ...createFactor('', '0'), isDivisor: true }] } },
])('contractSchema rejects %j', (fields) => {
  expect(isValidContract(fields)).toBe(false);
});
