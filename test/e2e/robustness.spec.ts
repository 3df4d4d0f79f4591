import { MAX_NAME_LENGTH } from '../../src/domain/field-schemas';
import { buildHourlyReadings, TWO_METERS } from '../support/backup-fixtures';
import { expect, test } from './support/fixtures';

test('a reload during an import leaves all of it or nothing', async ({ app, page }) => {
  const rows = buildHourlyReadings('Gas', 20_000).map(
    ({ takenAt }, index) => `${new Date(takenAt).toISOString()},${index}`,
  );
  const csv = ['Date,Gas (m³)', ...rows].join('\n');
  await app.open('/import', TWO_METERS);
  await app.chooseFile('Choose a file', csv, 'gas.csv');
  await app.pressControl('Import 20,000 values');
  await page.waitForFunction(
    () =>
      Number(document.querySelector('[aria-label="Importing…"][aria-valuenow]')?.ariaValueNow) > 0,
  );
  await page.reload();

  await app.chooseFile('Choose a file', csv, 'gas.csv');
  await expect(app.getControl(/^(Import 20,000 values|Nothing new to import)$/)).toBeVisible();
  await app.open();
  await expect(app.getControl(/^Power.*1,250\.5/)).toBeVisible();
});

test('a long name with markup, emoji and template syntax is shown as typed', async ({ app }) => {
  const name = '=1+1 <b>🔥</b> $t(common.back) {{name}} $& '.padEnd(MAX_NAME_LENGTH, 'W');
  await app.open();
  await app.pressControl('Add your first meter');
  await app.submitForm({ Name: name });
  await expect(app.getText(name)).toBeInViewport({ ratio: 1 });
  await app.getText(name).click();
  await app.pressControl(`Actions for ${name}`);
  await app.pressControl('Delete meter');

  await expect(app.getControl(`Delete “${name}”?`, 'heading')).toBeInViewport({ ratio: 1 });
});
