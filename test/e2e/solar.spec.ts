import { buildMeter } from '../support/household-fixture';
import { SOLAR_YEAR } from '../support/solar-fixture';
import { expect, test } from './support/fixtures';

test('case 27: the solar preset on three plain meters gives self-sufficiency and net cost', async ({
  app,
}) => {
  const meters = ['Import', 'Export', 'Panels'].map((name, sortIndex) =>
    buildMeter(name, { sortIndex }),
  );
  await app.open('/meters/new', { ...SOLAR_YEAR, meters, contracts: [SOLAR_YEAR.contracts[0]] });
  await app.pressControl(/^Set up solar/);
  await app.pressControl(/^Meter \(Feed-in\)/);
  await app.pressControl(/^Export/, 'radio');
  await app.pressControl(/^Meter \(Generation\)/);
  await app.pressControl(/^Panels/, 'radio');
  await app.submitForm({ 'Feed-in rate': '7.94' });

  await expect(
    app.getControl('54.3% of your electricity came from your panels', 'heading'),
  ).toBeVisible();
  await expect(app.getControl(/^Own use, 2,500\skWh, 30.5% of generation/, 'group')).toBeVisible();
  await expect(app.getControl('Feed-in income, €452.58', 'group')).toBeVisible();
  await expect(app.getControl('Net cost, €405.42', 'group')).toBeVisible();
});
