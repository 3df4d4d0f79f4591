import { screen } from '@testing-library/react-native';

import {
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import { listActiveMeters } from '../../domain/meters/arrangement';
import { createVirtualSource } from '../../domain/meters/virtual-source';

const gas = buildMeter('Gas', { kind: 'gas' });
const gasFixture = {
  meters: [gas],
  readings: buildReadings(gas, { '2025-07-01': 500, '2025-07-11': 510 }),
};

test('check 1: the first meter replaces the empty state and shows "No readings"', async () => {
  await renderApp();
  await pressControl('Add your first meter');
  await pressControl('Save');
  expect(await screen.findByText('No readings')).toBeVisible();
  expect(screen.queryByText('Add your first meter')).toBeNull();
});

test('check 6: a virtual meter with factor 10.4 turns 10 m³ into 104 kWh', async () => {
  await renderApp({ url: '/meters/new', fixture: gasFixture });
  await pressControl(/Virtual meter/);
  await pressControl(/Germany/);
  await fillField(/^× State number/, '1');
  await fillField(/^× Calorific value/, '10,4');
  await pressControl('Save');
  expect(await screen.findByText('104 kWh')).toBeVisible();
});

test('a start value becomes the first reading', async () => {
  await renderApp({ url: '/meters/new' });
  await pressControl('Water', 'radio');
  await fillField('Start value', '412,5');
  await pressControl('Save');
  expect(await screen.findByLabelText('412.500 m³')).toBeVisible();
});

test('a cycle is refused with the names of its meters', async () => {
  const meters = [
    gas,
    buildVirtualMeter('Energy', [createVirtualSource('Gas')]),
    buildVirtualMeter('Total', [createVirtualSource('Energy')]),
  ];
  await renderApp({ url: '/meters/Energy/edit', fixture: { meters } });
  await pressControl(/Source meter/);
  await pressControl(/Total/, 'radio');
  await pressControl('Save');
  expect(await screen.findByText(/Energy → Total → Energy/)).toBeVisible();
});

test('deleting a meter names its readings and then removes it', async () => {
  await renderApp({ url: '/meters/Gas', fixture: gasFixture });
  await pressControl('Actions for Gas');
  await pressControl('Delete meter');
  expect(await screen.findByText(/Its 2 readings are deleted/)).toBeVisible();
  await pressControl('Delete');
  expect(await screen.findByText('Add your first meter')).toBeVisible();
});

test('an empty state appears if every meter is archived', async () => {
  await renderApp({ fixture: { meters: [{ ...gas, archived: true }] } });
  expect(await screen.findByText('All your meters are archived')).toBeVisible();
});

test('an archived meter can be brought back', async () => {
  const app = await renderApp({ fixture: { meters: [{ ...gas, archived: true }] } });
  await pressControl('Archived (1)');
  await pressControl('Gas');
  await pressControl('Bring back');
  expect((await app.readStoredHousehold()).meters).toEqual([gas]);
});

test('a group that moves up takes its meters along', async () => {
  const groups = [
    { id: 'house', name: 'House', sortIndex: 0 },
    { id: 'garage', name: 'Garage', sortIndex: 1 },
  ];
  const meters = [
    buildMeter('Power', { groupId: 'house' }),
    buildMeter('Wallbox', { groupId: 'garage' }),
  ];
  const app = await renderApp({ url: '/meters/arrange', fixture: { groups, meters } });
  await pressControl('Actions for Garage');
  await pressControl('Move up');
  expect(listActiveMeters(await app.readStoredHousehold()).map((meter) => meter.name)).toEqual([
    'Wallbox',
    'Power',
  ]);
});

test.each([
  [/^Currency/, /are not converted/],
  [/^Time zone/, /where days and months begin/],
])('the setting %s explains its effect before it is changed', async (row, explanation) => {
  await renderApp({ url: '/settings' });
  await pressControl(row);
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

test('choosing German translates the texts and the numbers', async () => {
  await renderApp({ url: '/settings', fixture: gasFixture });
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  await pressControl('Zähler', 'tab');
  expect(await screen.findByLabelText('510,000 m³')).toBeVisible();
});
