import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildExchange,
  buildMeter,
  buildReadings,
  describeMonths,
  parseLocal,
} from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import { getMeterCurve } from '../../domain/curve/meter-curve';
import { countReadings } from '../../domain/household';

const power = buildMeter('Power');

function renderMeter(valuesByTime: Record<string, number>, meter = power) {
  return renderApp({
    url: `/meters/${meter.id}`,
    fixture: { meters: [meter], readings: buildReadings(meter, valuesByTime) },
  });
}

async function addReading(text: string) {
  await pressControl('Add reading');
  await fillField('Meter reading', text);
  await pressControl('Save');
}

test('check 2: a reading of 1120 one day after 1000 shows Δ 120 kWh', async () => {
  await renderMeter({ '2025-07-24 12:00': 1000 });
  await addReading('1120');
  expect(await screen.findByText('Δ 120 kWh')).toBeVisible();
});

test('check 3: a lower reading warns, and Cancel keeps the last reading', async () => {
  const app = await renderMeter({ '2025-07-24': 1120 });
  await addReading('50');
  expect(await screen.findByRole('heading', { name: 'Lower than previous' })).toBeVisible();
  await pressControl('Cancel');
  expect(countReadings(await app.readStoredHousehold(), power)).toBe(1);
});

test('check 4: an exchange from 1150 to 0 and a reading of 30 give Δ 60', async () => {
  await renderMeter({ '2025-07-24': 1120 });
  await pressControl('Exchange meter');
  await fillField('Final value', '1150');
  await pressControl('Save');
  await addReading('30');
  expect(await screen.findByText('Δ 60 kWh')).toBeVisible();
});

test('an exchange keeps the old serial beside the new one', async () => {
  const exchanges = [buildExchange(power, '2025-07-01', { single: [1150, 0] }, 'B-2')];
  await renderApp({
    url: '/meters/Power',
    fixture: { meters: [{ ...power, serial: 'A-1' }], exchanges },
  });
  expect(await screen.findByText('No. A-1 → B-2')).toBeVisible();
});

test('a counter near its top can be saved as rolled over', async () => {
  await renderMeter({ '2025-07-15': 99950 });
  await addReading('30');
  await pressControl('Counter rolled over');
  expect(await screen.findByText('Δ 80 kWh')).toBeVisible();
});

test('a back-dated reading can be saved as the last before a rollover', async () => {
  const app = await renderApp({
    url: `/meters/Power/reading?backdatedTo=${parseLocal('2025-07-01')}`,
    fixture: { meters: [power], readings: buildReadings(power, { '2025-07-15': 30 }) },
  });
  await fillField('Meter reading', '99950');
  await pressControl('Save');
  await pressControl('Counter rolled over');
  const curve = getMeterCurve(await app.readStoredHousehold(), power);
  expect(describeMonths(curve, '2025-07')).toEqual(['80 partial']);
});

test('the form shows how it read the number, and the Δ, while typing', async () => {
  await renderMeter({ '2025-07-15 12:00': 1200 });
  await pressControl('Add reading');
  await fillField('Meter reading', '1.234,5');
  expect(screen.getByText('Read as 1 234.5')).toBeVisible();
  expect(screen.getByText('Δ 34.5 kWh in 10 days')).toBeVisible();
});

test('the form does not repeat a number in plain notation', async () => {
  await renderMeter({ '2025-07-15 12:00': 1200 });
  await pressControl('Add reading');
  await fillField('Meter reading', '1234.5');
  expect(screen.queryByText(/Read as/)).toBeNull();
});

test('a reading at midnight is listed without its time', async () => {
  await renderMeter({ '2025-07-15': 1200 });
  expect(await screen.findByText('15 Jul 2025')).toBeVisible();
});

test('ambiguous input before the first reading is read as the value near that reading', async () => {
  await renderApp({
    url: `/meters/Power/reading?backdatedTo=${parseLocal('2025-01-01')}`,
    fixture: { meters: [power], readings: buildReadings(power, { '2025-07-15': 25800 }) },
  });
  await fillField('Meter reading', '24.310');
  expect(screen.getByText('Read as 24 310')).toBeVisible();
});

test('an empty field is refused instead of being saved as 0', async () => {
  await renderMeter({});
  await addReading('');
  expect(await screen.findByText('Enter a number.')).toBeVisible();
});

test('a double tap on Save saves once', async () => {
  const { connection } = await renderMeter({});
  await pressControl('Add reading');
  await fillField('Meter reading', '5');
  const executeScript = jest.spyOn(connection, 'executeScript');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Read today');
  expect(executeScript.mock.calls.filter(([script]) => script === 'COMMIT')).toHaveLength(1);
});

test('a failed write says so and keeps the form', async () => {
  const { connection } = await renderMeter({});
  await connection.executeScript('PRAGMA query_only = ON');
  await addReading('1234');
  expect(await screen.findByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('1234');
});

test('the tariff toggle keeps both values, so one Save stores the pair', async () => {
  const dual = buildMeter('Dual', { hasTariffs: true });
  const app = await renderMeter({}, dual);
  await pressControl('Add reading');
  await fillField('Meter reading (High tariff)', '12000');
  await pressControl(/Low tariff/, 'radio');
  await fillField('Meter reading (Low tariff)', '8000');
  await pressControl('Save');
  expect(countReadings(await app.readStoredHousehold(), dual)).toBe(2);
});

test('editing a reading changes its Δ', async () => {
  await renderMeter({ '2025-07-01': 1000, '2025-07-11': 1100 });
  await pressControl(/Δ 100/);
  await fillField('Meter reading', '1090');
  await pressControl('Save');
  expect(await screen.findByText('Δ 90 kWh')).toBeVisible();
});

test('a deleted reading comes back with Undo', async () => {
  const app = await renderMeter({ '2025-07-01': 1000, '2025-07-11': 1100 });
  await pressControl(/Δ 100/);
  await pressControl('Delete reading');
  expect(countReadings(await app.readStoredHousehold(), power)).toBe(1);
  await pressControl('Undo');
  expect(await screen.findByText('Δ 100 kWh')).toBeVisible();
});

test('a usage entry starts where the previous one ended', async () => {
  const bills = buildMeter('Bills', { mode: 'usage' });
  const readings = buildReadings(
    bills,
    { '2025-06-01': 300 },
    { endsAt: parseLocal('2025-07-01') },
  );
  await renderApp({ url: '/meters/Bills', fixture: { meters: [bills], readings } });
  await pressControl('Add reading');
  await fillField('Use', '200');
  await pressControl('Save');
  expect(await screen.findByText('1 Jul 2025 – 25 Jul 2025')).toBeVisible();
});
