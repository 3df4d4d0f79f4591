import { buildMeter, parseLocal } from '../support/household-fixture';
import { buildMonthlyFixture } from '../support/monthly-fixture';
import { expect, test } from './support/fixtures';

test('a high water reading brings a leak hint, which stays dismissed after a reload', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(parseLocal('2025-07-01'));
  const water = buildMeter('Water', { kind: 'water', pricePerUnit: '4' });
  await app.open('/', buildMonthlyFixture(water, '2024-06-01', Array(12).fill(10)));
  await app.pressControl('Add reading for Water');
  await app.submitForm({ 'Meter reading': '140' });

  await expect(app.getText(/about €4\d\d more a year\.\s+Look for a leak/)).toBeVisible();
  await app.pressControl('Dismiss unusual use: Water');
  await expect(app.getText(/unusually high/)).toBeHidden();

  await app.open('/meters/Water');
  await expect(app.getControl('Consumption per month', 'heading')).toBeVisible();
  await expect(app.getText(/unusually high/)).toBeHidden();
});
