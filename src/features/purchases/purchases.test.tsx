import { screen } from '@testing-library/react-native';

import {
  buildTank,
  CAR_WITH_PARTIAL_FILL,
  REFILLED_TANK,
  TANK_AND_CAR,
} from '../../../test/support/fuel-fixture';
import { buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import { toMicros } from '../../domain/numbers/micros';

async function submitForm(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(label, value);
  await pressControl('Save');
}

test('the editor offers tanks and cars only for fuel', async () => {
  await renderApp({ url: '/meters/new' });
  expect(screen.queryByRole('radio', { name: 'Tank' })).toBeNull();
  await pressControl('Fuel', 'radio');
  expect(screen.getByRole('radio', { name: 'Tank' })).toBeVisible();
});

test('choosing another kind after a car saves a plain counter', async () => {
  const app = await renderApp({ url: '/meters/new' });
  for (const name of ['Fuel', 'Car', 'Water']) await pressControl(name, 'radio');
  await pressControl('Save');
  const { meters } = await app.readStoredHousehold();
  expect(meters).toMatchObject([{ mode: 'counter', unit: 'm³', icon: 'droplet', decimals: 3 }]);
});

test('case 34: a risen level leads to the delivery form, and then shows the use', async () => {
  const fixture = { meters: REFILLED_TANK.meters, readings: REFILLED_TANK.readings.slice(0, 1) };
  await renderApp({ url: '/meters/Oil', fixture, now: '2025-03-02' });
  await pressControl('Add level');
  await submitForm({ Level: '3500' });
  await pressControl('Save and add the delivery');
  await submitForm({ Amount: '2.000', 'Total price': '2.310' });
  expect(await screen.findByText('Δ 900 l')).toBeVisible();
  expect(screen.getByText('€2,310.00 · €1.155/l')).toBeVisible();
});

test('a delivery in the minute of a level adds to it if the level was read first', async () => {
  await renderApp({ url: '/meters/Oil', fixture: REFILLED_TANK, now: '2025-03-02' });
  await pressControl('Add delivery');
  await submitForm({ Amount: '500' });
  await pressControl('Before the delivery');
  expect(await screen.findByText('4,000 l')).toBeVisible();
});

test('a tank in per cent gets its capacity and unit before its first delivery', async () => {
  const tank = buildTank({ isGaugeInPercent: true }, { unit: '%' });
  const fixture = { meters: [tank], readings: buildReadings(tank, { '2025-07-01': 40 }) };
  const app = await renderApp({ url: '/meters/Oil/delivery', fixture });
  await pressControl('Enter the capacity');
  await submitForm({ Capacity: '3000' });
  const { meters } = await app.readStoredHousehold();
  expect(meters).toMatchObject([{ unit: 'l', tank: { capacityMicros: toMicros(3000) } }]);
});

test("a round takes a tank's level and leaves the car out", async () => {
  const meters = [...TANK_AND_CAR.meters, buildMeter('Power', { sortIndex: 1 })];
  await renderApp({ fixture: { ...TANK_AND_CAR, meters } });
  await pressControl(/Reading round/);
  await fillField('Level', '3100');
  await pressControl('Next');
  await pressControl('Skip');
  expect(await screen.findByText(/Δ 400 l/)).toBeVisible();
});

test('a lower odometer is refused beside its field', async () => {
  await renderApp({ url: '/meters/Golf/reading', fixture: CAR_WITH_PARTIAL_FILL });
  await submitForm({ Odometer: '5150', Amount: '40' });
  expect(await screen.findByText(/less than the 50,900 km/)).toBeVisible();
});

test('marking a partial fill as full gives it a figure', async () => {
  await renderApp({ url: '/meters/Golf', fixture: CAR_WITH_PARTIAL_FILL });
  await pressControl(/Partial fill/);
  await pressControl('Full', 'radio');
  await pressControl('Save');
  expect(await screen.findByText('5.0 l/100 km')).toBeVisible();
});

test('deleting a car names its fill-ups and removes them', async () => {
  const app = await renderApp({ url: '/meters/Golf', fixture: CAR_WITH_PARTIAL_FILL });
  await pressControl(/Actions for Golf/i);
  await pressControl('Delete meter');
  expect(await screen.findByText(/Its fill-ups \(3 in all\)/)).toBeVisible();
  await pressControl('Delete');
  expect((await app.readStoredHousehold()).fillUps).toEqual([]);
});
