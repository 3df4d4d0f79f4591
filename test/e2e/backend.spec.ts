import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/backend-fixtures';

// The `app` fixture fails a test in which the browser reports a violation of the policy.
test("the app stores a reading under the backend's content security policy", async ({
  app,
  page,
}) => {
  const power = buildMeter('Power');
  await app.open('/meters/Power', {
    meters: [power],
    readings: buildReadings(power, { '2025-01-21': 1000 }),
  });
  await app.pressControl('Add reading');
  await app.submitForm({ 'Meter reading': '1120' });
  await expect(app.getControl(/Δ 120.kWh/)).toBeVisible();

  const response = await page.reload();
  expect(response?.headers()['content-security-policy']).toContain("default-src 'none'");
  await expect(app.getControl(/Δ 120.kWh/)).toBeVisible();
});
