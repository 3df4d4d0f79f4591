import { buildContract } from '../../../test/support/billing-fixture';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import type { Meter } from '../meters/meter';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { findBilledMeter, selectCostMeters } from './cost-meters';
import { calculateHouseholdBalance } from './household-balance';

const gas = buildMeter('Gas', { kind: 'gas', pricePerUnit: '1.2' });
const gasEnergy = buildVirtualMeter(
  'Energy',
  [createVirtualSource(gas.id, { factors: [createFactor('', '10')] })],
  { pricePerUnit: '0.12' },
);
const water = buildMeter('Water', { kind: 'water' });
const sewage = buildVirtualMeter('Sewage', [createVirtualSource(water.id)], { kind: 'water' });
const unread = buildMeter('Unread');

function buildBilledHousehold(...billedMeters: Meter[]) {
  return buildHousehold({
    meters: [gas, gasEnergy, water, sewage, unread],
    readings: [gas, water].flatMap((meter) =>
      buildReadings(meter, { '2025-01-01': 0, '2026-01-01': 1400 }),
    ),
    contracts: billedMeters.map((meter) => buildContract(meter)),
  });
}

test('a gas meter and its conversion to kWh count once', () => {
  expect(calculateHouseholdBalance(buildBilledHousehold(gas, gasEnergy), '2025-12-31')).toEqual({
    balance: 60,
    contractCount: 1,
    pendingCount: 0,
  });
});

test('a water bill and a sewage bill on the same counter both count', () => {
  expect(
    calculateHouseholdBalance(buildBilledHousehold(water, sewage), '2025-12-31')?.balance,
  ).toBe(120);
});

test('a contract without a forecast is reported as pending', () => {
  expect(calculateHouseholdBalance(buildBilledHousehold(water, unread), '2025-12-31')).toEqual({
    balance: 60,
    contractCount: 1,
    pendingCount: 1,
  });
});

test('an ended contract is not part of the expected balance', () => {
  expect(calculateHouseholdBalance(buildBilledHousehold(water), '2026-01-01')).toBeNull();
});

test('a contract takes precedence over the plain price of the same use', () => {
  const household = buildBilledHousehold(gasEnergy);
  expect(selectCostMeters(household, household.meters)).toEqual([gasEnergy]);
});

test('a gas meter is billed through the contract of its conversion', () => {
  expect(findBilledMeter(buildBilledHousehold(gasEnergy), gas)).toBe(gasEnergy);
});
