import { screen } from '@testing-library/react-native';

import {
  buildBillingFixture,
  buildContract,
  buildYearFixture,
} from '../../../test/support/billing-fixture';
import {
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import { createPrices } from '../../domain/billing/contract';
import { createFactor, createVirtualSource } from '../../domain/meters/virtual-source';

const BILLING_URL = '/contracts/Power-contract';
const power = buildMeter('Power', { kind: 'other', unit: 'kWh' });

function buildRunningYear(
  valuesByTime: Record<string, number> = { '2025-01-01': 7000, '2025-03-01': 7472 },
) {
  return buildBillingFixture(valuesByTime, { advance: '90', dueDay: 15 }, { meter: power });
}

test('a price in cents, a base price and an advance are enough for a forecast', async () => {
  await renderApp({ url: '/bills', fixture: { ...buildRunningYear(), contracts: [] } });
  await pressControl('Add contract');
  await fillField('Unit price', '30');
  await fillField('Base price', '10');
  await fillField('Advance', '90');
  await pressControl('Save');
  expect(
    await screen.findByRole('heading', { name: 'Expect a refund of about €84 in January 2026.' }),
  ).toBeVisible();
});

test("Meters shows the household's expected balance", async () => {
  await renderApp({ fixture: buildRunningYear() });
  expect(await screen.findByText('About €84 refund expected')).toBeVisible();
});

test('one tap adopts the suggested advance from the next due date', async () => {
  const app = await renderApp({
    url: BILLING_URL,
    now: '2025-03-20 12:00',
    fixture: buildRunningYear(),
  });
  await pressControl('Use €83 from 15 Apr 2025');
  expect((await app.readStoredHousehold()).contracts[0].advanceChanges).toEqual([
    { from: '2025-04-15', amount: '83' },
  ]);
});

test('the reading on the last bill replaces the estimate of a missing start', async () => {
  const fixture = buildRunningYear({ '2025-07-01': 5000, '2025-09-01': 5496 });
  await renderApp({ url: BILLING_URL, now: '2025-09-05 12:00', fixture });
  expect(await screen.findByText(/1 Jan 2025 – 30 Jun 2025 is estimated/)).toBeVisible();
  await pressControl('Enter that reading');
  await fillField('Meter reading', '3000');
  await pressControl('Save');
  expect(await screen.findByLabelText('Consumed, 2,496 kWh')).toBeVisible();
});

test('an earlier billing year stays reachable', async () => {
  await renderApp({
    url: BILLING_URL,
    now: '2026-02-01 12:00',
    fixture: buildYearFixture(1400, { endsOn: null }),
  });
  await pressControl('Previous billing period');
  expect(
    await screen.findByText('The bill of January 2026 comes to a refund of €60.00.'),
  ).toBeVisible();
});

test('an overlapping contract is refused with the dates of the other one', async () => {
  const fixture = buildBillingFixture({}, { startsOn: '2024-04-01', endsOn: null });
  const app = await renderApp({ url: '/contracts/new?meterId=Power', fixture });
  await fillField('Unit price', '30');
  await pressControl('Save');
  expect(
    await screen.findByText(/overlaps another contract of this meter \(from 1 Apr 2024\)/),
  ).toBeVisible();
  expect((await app.readStoredHousehold()).contracts).toHaveLength(1);
});

test('saving a contract with every option unchanged keeps all of them', async () => {
  const prices = createPrices('0.064', {
    tiers: [{ threshold: '250', unitPrice: '0.049' }],
    charges: [{ name: 'Levy', unitPrice: '0.00277' }],
    basePrice: '0.3014',
    basePriceUnit: 'day',
  });
  const fixture = buildBillingFixture(
    {},
    {
      prices,
      priceChanges: [{ from: '2025-07-01', prices: { ...prices, unitPrice: '1.2' } }],
      conversion: { unit: 'kWh', factors: [createFactor('Hs', '11.254')] },
      advanceChanges: [{ from: '2025-05-20', amount: '105' }],
      billingMonths: 3,
      taxPercent: '5',
      bonus: '120',
      isFeedIn: true,
    },
  );
  const app = await renderApp({ url: `${BILLING_URL}/edit`, fixture });
  await fillField('Name', 'Renamed');
  await pressControl('Save');
  expect((await app.readStoredHousehold()).contracts).toEqual([
    { ...fixture.contracts[0], name: 'Renamed' },
  ]);
});

test('two tiers with one threshold are refused', async () => {
  const prices = createPrices('0.3', {
    tiers: ['0.2', '0.1'].map((unitPrice) => ({ threshold: '250', unitPrice })),
  });
  await renderApp({ url: `${BILLING_URL}/edit`, fixture: buildBillingFixture({}, { prices }) });
  await pressControl('Save');
  expect(await screen.findAllByText('Another tier starts at this amount.')).toHaveLength(2);
});

test('Undo restores a deleted contract', async () => {
  const fixture = buildRunningYear();
  const app = await renderApp({ url: '/bills', fixture });
  await pressControl(/^Power/);
  await pressControl('Edit contract');
  await pressControl('Delete contract');
  expect(await screen.findByText('Will you have to pay extra?')).toBeVisible();
  await pressControl('Undo');
  expect((await app.readStoredHousehold()).contracts).toEqual(fixture.contracts);
});

test("a meter's price below one cent is stored as typed once cents are chosen", async () => {
  const app = await renderApp({ url: '/meters/Power/edit', fixture: { meters: [power] } });
  await pressControl(/^More/);
  await pressControl('ct', 'radio');
  await fillField('Price', '0.8');
  await pressControl('Save');
  expect((await app.readStoredHousehold()).meters[0].pricePerUnit).toBe('0.008');
});

test('savings potential names the month, the amount and the year compared with', async () => {
  const meter = { ...power, pricePerUnit: '0.12' };
  const readings = buildReadings(meter, {
    '2024-01-01': 0,
    '2024-02-01': 1800,
    '2025-01-01': 12000,
    '2025-02-01': 14100,
  });
  await renderApp({ url: '/savings', fixture: { meters: [meter], readings } });
  expect(
    await screen.findByLabelText('January 2025, €36.00, 2,100 kWh against 1,800 kWh in 2024'),
  ).toBeVisible();
});

test('the refund of a contract that has just ended stays on the Meters screen', async () => {
  const fixture = buildBillingFixture(
    { '2024-07-01': 0, '2025-07-01': 1400 },
    { startsOn: '2024-07-01', endsOn: '2025-06-30' },
  );
  await renderApp({ fixture });
  expect(await screen.findByText('About €60 refund due')).toBeVisible();
});

test("a gas meter shows its conversion's contract once its own has ended", async () => {
  const gas = buildMeter('Gas', { kind: 'gas' });
  const energy = buildVirtualMeter('Energy', [
    createVirtualSource(gas.id, { factors: [createFactor('', '10')] }),
  ]);
  const contracts = [
    buildContract(gas, { name: 'Old supplier', endsOn: '2025-01-31' }),
    buildContract(energy, { name: 'New supplier', startsOn: '2025-02-01' }),
  ];
  await renderApp({ url: '/meters/Gas', fixture: { meters: [gas, energy], contracts } });
  expect(await screen.findByText('New supplier')).toBeVisible();
});
