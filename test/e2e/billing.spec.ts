import { buildYearFixture } from '../support/billing-fixture';
import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

const CHECK_7_CASES = [
  { use: 1400, cost: '€540.00', outcome: 'a refund of €60.00', advance: '€45' },
  { use: 1800, cost: '€660.00', outcome: 'an extra payment of €60.00', advance: '€55' },
];

for (const { use, cost, outcome, advance } of CHECK_7_CASES) {
  test(`check 7: twelve advances of 50 against ${cost} give ${outcome}`, async ({ app }) => {
    await app.open('/', { ...buildYearFixture(use), contracts: [] });
    await app.pressControl('Bills', 'tab');
    await app.pressControl('Add contract');
    await app.submitForm({
      'Unit price': '0.30',
      'Base price': '10',
      Advance: '50',
      'First day': '2025-01-01',
      'Last day': '2025-12-31',
    });

    await expect(
      app.getControl(`The bill of January 2026 comes to ${outcome}.`, 'heading'),
    ).toBeVisible();
    await expect(app.getControl(`Cost, ${cost}`, 'group')).toBeVisible();
    await expect(app.getText(`${advance} a month`)).toBeVisible();
  });
}

test('case 23: a German gas bill entered through the screens', async ({ app }) => {
  const gas = buildMeter('Gas', { kind: 'gas' });
  const readings = buildReadings(gas, {
    '2025-01-01': 4210,
    '2025-07-01': 4910,
    '2026-01-01': 5410,
  });
  await app.open('/meters/Gas', { meters: [gas], readings });
  await app.pressControl(/^Add contract/);
  await app.fillFields({
    '× State number (Zustandszahl)': '0.9533',
    '× Calorific value (kWh/m³)': '11.254',
    'Unit price': '10.9',
    'Base price': '165',
    Advance: '135',
    'First day': '2025-01-01',
    'Last day': '2025-12-31',
  });
  await app.pressControl(/^More/);
  await app.pressControl('year', 'radio');
  await app.pressControl('11', 'radio');
  await app.pressControl('New prices from a date');
  await app
    .getControl('Price change 1', 'group')
    .getByLabel('Unit price', { exact: true })
    .fill('12.9');
  await app.submitForm({ From: '2025-07-01', Bonus: '120' });

  await expect(app.getControl(/an extra payment of €70\.56/, 'heading')).toBeVisible();
  const expectedRows = [
    /^Use, €818\.58, 7,509\.907.kWh × 10\.9.ct.kWh/,
    /^Use, €691\.98, 5,364\.219.kWh × 12\.9.ct.kWh/,
    /^Base price, €165\.00/,
    /^Bonus, -€120\.00/,
    /^Total, €1,555\.56/,
    /^Paid in advance, €1,485\.00/,
  ];
  for (const row of expectedRows) await expect(app.getControl(row, 'group')).toBeVisible();
  await expect(app.getText('€166 a month')).toBeVisible();
});
