import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

test('check 1: the first meter replaces the empty state and shows "No readings"', async ({
  app,
}) => {
  await app.open();
  await app.pressControl('Add your first meter');
  await app.pressControl('Electricity', 'radio');
  await expect(app.getText('kWh')).toBeVisible();
  await app.pressControl('Save');

  await expect(app.getControl('Electricity No readings')).toBeVisible();
  await expect(app.getControl('Add your first meter')).toBeHidden();
});

test('check 6: a virtual meter with factor 10.4 turns 10 m³ into 104 kWh', async ({ app }) => {
  const gas = buildMeter('Gas', { kind: 'gas' });
  await app.open('/', {
    meters: [gas],
    readings: buildReadings(gas, { '2025-01-01': 500, '2025-01-11': 510 }),
  });
  await app.pressControl('New meter');
  await app.pressControl(/Virtual meter/);
  await app.pressControl(/Your own calculation/);
  await app.pressControl(/Source meter/);
  await app.pressControl(/Gas/, 'radio');
  await app.pressControl('Add a factor');
  await app.submitForm({ '× Factor': '10.4', Unit: 'kWh' });

  await expect(app.getText('104 kWh')).toBeVisible();
});

test('a meter that is dragged under a group joins it', async ({ app }) => {
  await app.open('/meters/arrange', {
    groups: [{ id: 'cellar', name: 'Cellar', sortIndex: 0 }],
    meters: [buildMeter('Power')],
  });
  await app.dragRow('Power', 'Cellar');
  await expect(app.page.getByRole('group')).toHaveText(['Cellar', 'Power']);
  await app.open();

  await expect(app.getControl('Cellar', 'heading')).toBeVisible();
});
