import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function createFuelMeter(app: AppDriver, mode: 'Tank' | 'Car') {
  await app.open('/');
  await app.pressControl('Add your first meter');
  await app.pressControl('Fuel', 'radio');
  await app.pressControl(mode, 'radio');
  await app.pressControl('Save');
  await app.pressControl(new RegExp(`^${mode} No `));
}

test('case 34: two levels and a delivery give a use of 900 litres', async ({ app }) => {
  await createFuelMeter(app, 'Tank');
  await app.pressControl('Add level');
  await app.submitForm({ Level: '2400', Date: '2025-01-01' });
  await app.pressControl('Add delivery');
  await app.submitForm({ Amount: '2000', 'Total price': '2310', Date: '2025-01-21' });
  await app.pressControl('Add level');
  await app.submitForm({ Level: '3500', Date: '2025-03-02' });
  await expect(app.getControl(/Δ 900.l/)).toBeVisible();
});

test('case 35: three fill-ups give use and cost for 100 km', async ({ app }) => {
  await createFuelMeter(app, 'Car');
  for (const [odometer, amount, cost, fill] of [
    ['50000', '40', '70', 'Full'],
    ['50400', '20', '35', 'Partial'],
    ['50900', '38.5', '65.45', 'Full'],
  ]) {
    await app.pressControl('Add fill-up');
    await app.pressControl(fill, 'radio');
    await app.submitForm({ Odometer: odometer, Amount: amount, 'Total price': cost });
  }
  await expect(app.getControl(/^50,900.km 6\.5.l\/100.km/)).toBeVisible();
  await expect(app.getControl(/^Cost per 100 km, .11\.16$/, 'group')).toBeVisible();
});
