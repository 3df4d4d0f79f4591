import { nodeCryptography } from '../../dev/node/node-cryptography';
import { seedBrowserDatabase } from '../../dev/node/seed-browser';
import { CloudBackups } from '../../src/cloud/backup/cloud-backups';
import type { CloudServices } from '../../src/cloud/cloud-services';
import { HouseholdKeys } from '../../src/cloud/keys/household-keys';
import { parseRecoveryCode } from '../../src/cloud/keys/recovery-code';
import { TWO_METERS } from '../support/backup-fixtures';
import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/backend-fixtures';

async function createBackup(app: AppDriver) {
  await app.open('/backup', TWO_METERS);
  await app.pressControl('Back up now');
  await expect(app.getText(/^Last cloud backup/)).toBeVisible();
}

async function restoreManualBackup(app: AppDriver) {
  await app
    .getControl(/2 meters, 4 readings\s+Manual/)
    .first()
    .click();
  await app.pressControl('Restore backup');
}

/** Decrypts with node:crypto what the browser encrypted. */
async function countCloudReadings(cloud: CloudServices, code: string) {
  const { secret } = parseRecoveryCode(code) as { secret: Uint8Array };
  const keys = new HouseholdKeys(nodeCryptography, secret);
  const [newest] = await new CloudBackups(cloud.backups, keys).listBackups();
  return newest.readingCount;
}

async function expectBothMeters(app: AppDriver) {
  await expect(app.getControl(/^Power.*1,250\.5/)).toBeVisible();
  await expect(app.getControl(/^Water.*84\.125/)).toBeVisible();
}

test('check 11: a restore brings back a deleted meter and its readings', async ({ app }) => {
  await createBackup(app);
  await app.open('/meters/Water');
  await app.pressControl('Actions for Water');
  await app.pressControl('Delete meter');
  await app.pressControl('Delete');
  await expect(app.getControl(/^Power/)).toBeVisible();
  await expect(app.getControl(/^Water/)).toBeHidden();

  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Restore/);
  await expectAccessible(app.page);
  await restoreManualBackup(app);

  await expectBothMeters(app);
});

test('a backup made offline is uploaded on reconnect, and the code brings the data to a fresh profile', async ({
  app,
  backend,
  context,
  openProfile,
}) => {
  await app.open('/backup', TWO_METERS);
  await expect(app.getControl('Back up now')).toBeVisible();
  await context.setOffline(true);
  await app.pressControl('Back up now');
  await expect(app.getText(/The server cannot be reached/)).toBeVisible();
  await context.setOffline(false);
  await expect(app.getText('Cloud backup is on')).toBeVisible();
  await app.pressControl(/^Recovery code/);
  const code = await app.getText(/^\w{4}-\w{4}-/).innerText();
  expect(await countCloudReadings(backend.cloud, code)).toBe(4);

  const freshApp = await openProfile();
  await freshApp.open();
  await freshApp.pressControl('Restore');
  await freshApp.pressControl(/^Enter a recovery code/);
  await freshApp.fillFields({ 'Recovery code': code.toLowerCase() });
  await freshApp.page.keyboard.press('Enter');

  await expectBothMeters(freshApp);
});

test('a saved backup file restores in a fresh profile', async ({ app, openProfile }) => {
  await app.open('/backup', TWO_METERS);
  const download = app.page.waitForEvent('download');
  await app.pressControl(/^Save a backup file/);
  expect((await download).suggestedFilename()).toMatch(/^backup-\d{8}-\d{4}\.json$/);

  const freshApp = await openProfile();
  await freshApp.open('/backup/restore');
  const fileChooser = freshApp.page.waitForEvent('filechooser');
  await freshApp.pressControl(/^Choose a backup file/);
  await (await fileChooser).setFiles(await (await download).path());
  await freshApp.pressControl('Restore backup');

  await expectBothMeters(freshApp);
});

test('after damage to the database, a new one takes a backup and outlives a reload', async ({
  app,
}) => {
  await createBackup(app);
  await seedBrowserDatabase(app.page, app.url, Buffer.alloc(32_768, 'damaged'));
  await app.open();
  // Sync would otherwise refill the new database before the restore.
  await app.page.route('**/sync/batches*', (route) => route.abort());
  await app.pressControl('Continue with a new database');
  await app.pressControl('Restore');
  await restoreManualBackup(app);
  await expectBothMeters(app);

  await app.open();
  await expectBothMeters(app);
});
