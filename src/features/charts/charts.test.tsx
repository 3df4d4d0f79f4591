import { fireEvent, screen } from '@testing-library/react-native';

import { buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';

const MONTH_CHART = 'Consumption per month';

const power = buildMeter('Power', { pricePerUnit: '0.3' });
const water = buildMeter('Water', { kind: 'water', sortIndex: 1 });
const fixture = {
  meters: [power, water],
  readings: [
    ...buildReadings(
      power,
      { '2025-01-01': 0, '2025-02-01': 310, '2025-03-01': 450 },
      { temperature: 3 },
    ),
    ...buildReadings(water, { '2025-01-01': 0, '2025-02-01': 9 }),
  ],
};

function findChart(name = MONTH_CHART) {
  return screen.findByRole('adjustable', { name });
}

function createTouchEvent(locationX: number) {
  return { nativeEvent: { locationX } };
}

test('check 8: a hidden chart and the order survive a restart', async () => {
  const { connection } = await renderApp({ url: '/charts/edit', fixture });
  await pressControl('Hide Month comparison');
  await pressControl('Actions for Costs per month');
  await pressControl('Move to top');
  screen.unmount();

  await renderApp({ url: '/charts', connection });
  expect((await screen.findAllByRole('adjustable'))[0]).toHaveAccessibleName('Costs per month');
  expect(screen.queryByText(/Month comparison/)).toBeNull();
});

test('a renamed chart gets its name back from a reset', async () => {
  await renderApp({ url: '/charts/edit', fixture });
  await pressControl(`Actions for ${MONTH_CHART}`);
  await pressControl('Rename');
  await fillField('Name', 'Monthly');
  await pressControl('Save');
  expect(await screen.findByText('Monthly')).toBeVisible();

  await pressControl('Reset all charts');
  await pressControl('Reset');
  expect(await screen.findByText(MONTH_CHART)).toBeVisible();
});

test('a chart that cannot be drawn says what it needs', async () => {
  await renderApp({ url: '/charts', fixture });
  expect(await screen.findByText('Needs readings less than 24 hours apart')).toBeVisible();
  expect(screen.getByText('Consumption per hour, Hour-of-day trend')).toBeVisible();
});

test('a meter with one reading asks for a second', async () => {
  await renderApp({
    url: '/charts',
    fixture: { meters: [power], readings: fixture.readings.slice(0, 1) },
  });
  expect(await screen.findByText('Charts need two readings')).toBeVisible();
});

test('the interval steps back', async () => {
  await renderApp({ url: '/charts', fixture });
  await pressControl('Month', 'radio');
  expect(await screen.findByText('5 kWh a day on average')).toBeVisible();
  await pressControl('Earlier');
  expect(await screen.findByText('10 kWh a day on average')).toBeVisible();
});

test("a meter's screen shows its consumption per month", async () => {
  await renderApp({ url: '/meters/Power', fixture });
  expect(await screen.findByText('225 kWh a month on average')).toBeVisible();
});

test("a meter's Charts action opens the tab on that meter", async () => {
  await renderApp({ fixture });
  await pressControl(/^Water/);
  await pressControl('Charts');
  expect(await screen.findByRole('button', { name: 'Meter or group: Water' })).toBeVisible();
});

test('a sliding finger shows a value instead of opening the chart', async () => {
  await renderApp({ url: '/charts', fixture });
  const chart = await findChart();
  fireEvent(chart, 'pressIn', createTouchEvent(10));
  fireEvent(chart, 'pressMove', createTouchEvent(450));
  fireEvent.press(chart, createTouchEvent(450));
  expect(screen.getByText('140 kWh', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Numbers')).toBeNull();
});

test('a screen reader steps through the values, with their temperatures', async () => {
  await renderApp({ url: '/charts', fixture });
  await pressControl('Show temperature', 'switch');
  fireEvent(await findChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(await findChart()).toHaveAccessibilityValue({
    text: 'January 2025, Consumption 310\u00a0kWh, Temperature 3\u00a0°C',
  });
});

test('a tap opens the chart full screen, where it is shared as a PNG', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const shareFile = jest.fn();
  await renderApp({
    url: '/charts',
    fixture,
    device: { captureView: async () => bytes, shareFile },
  });
  await pressControl(MONTH_CHART, 'adjustable');
  await pressControl('Export as PNG');
  expect(shareFile).toHaveBeenCalledWith({
    name: 'Power-Consumption-per-month.png',
    mimeType: 'image/png',
    bytes,
  });
});

test('a failed export names its cause', async () => {
  const captureView = () => Promise.reject(new Error('Out of memory'));
  await renderApp({ url: '/charts/costsPerMonth', fixture, device: { captureView } });
  await pressControl('Export as PNG');
  expect(await screen.findByText(/Out of memory/)).toBeVisible();
});
