import { buildBillingFixture } from '../support/billing-fixture';
import { buildMeter, parseLocal } from '../support/household-fixture';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(parseLocal('2026-01-10'));
  const meter = buildMeter('Power', { kind: 'other', unit: 'kWh' });
  const fixture = buildBillingFixture(
    { '2025-01-01': 0, '2026-01-01': 3000 },
    { endsOn: null },
    { meter },
  );
  await app.open('/contracts/Power-contract', fixture);
});

test('an offer is priced beside the contract while it is typed, and can be kept', async ({
  app,
}) => {
  await app.pressControl(/^Compare an offer/);
  await app.fillFields({ 'Unit price': '25', 'Base price': '15', Name: 'Green 24' });

  await expect(app.getControl('About €90 cheaper than your contract', 'heading')).toBeVisible();
  await expect(app.getText('€1,020')).toBeVisible();
  await expect(app.getText('€930')).toBeVisible();
  await expectAccessible(app.page);

  await app.pressControl('Save');
  await expect(app.getControl(/^Green 24 About €90 cheaper/)).toBeVisible();
});

test('an approaching notice deadline shows on the Meters screen', async ({ app }) => {
  await app.pressControl(/^Remind me to give notice/);
  await app.submitForm({ 'The contract’s term ends on': '2026-02-28' });
  await expect(app.getControl(/^Give notice by 31 Jan 2026/)).toBeVisible();

  await app.open('/');
  await expect(app.getText('21 days left to compare offers')).toBeVisible();
});
