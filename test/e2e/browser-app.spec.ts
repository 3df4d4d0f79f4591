import type { BrowserContext, Page } from '@playwright/test';

import { API_PATH, HEALTH_PATH } from '../../backend/protocol/http';
import { drawCounter } from '../../dev/node/draw-counter';
import type { TestBackend } from '../../dev/node/test-backend';
import { buildStyleWorkbook } from '../support/style-files';
import { AppDriver } from './support/app-driver';
import { expect, test } from './support/backend-fixtures';
import { buildNextVersion, NEXT_VERSION_SELECTOR } from './support/next-version';
import { chooseStyleFile } from './support/style-import';

test.use({ serviceWorkers: 'allow' });

/** A request that reaches the old worker postpones the update by Chromium's 30 s idle timeout. */
const ACTIVATION_OPTIONS = { timeout: 70_000 };

async function openWithMeter(app: AppDriver) {
  await app.open();
  await app.pressControl('Add your first meter');
  await app.pressControl('Save');
  await expect(app.getControl('Add reading for Electricity')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** Includes the requests of workers. The fixture fails on any request that the CSP blocks. */
function recordNetworkRequests(context: BrowserContext) {
  const urls: URL[] = [];
  context.on('request', (request) => {
    if (!/^(blob|data):/.test(request.url())) urls.push(new URL(request.url()));
  });
  return {
    listOrigins: () => [...new Set(urls.map(({ origin }) => origin))],
    hasPathContaining: (text: string) => urls.some(({ pathname }) => pathname.includes(text)),
  };
}

async function deployNextVersion(backend: TestBackend, page: Page) {
  const directory = test.info().outputPath('next-version');
  buildNextVersion(directory);
  await backend.restartServer({ WEB_DIRECTORY: directory });
  // The app checks for an update when the user returns to it.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

/** Afterwards only the service worker can supply a file that the server does not. */
async function clearHttpCache(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

/** Starts on a tab. The spreadsheet reader is a bundle that loads on first use. */
async function expectWorkbookToOpen(app: AppDriver) {
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Colours and icons/);
  await chooseStyleFile(app, buildStyleWorkbook([['Electricity', '#112233', 'sun']]));
  await expect(app.getText('1 meter gets a new look')).toBeVisible();
}

async function expectPdfToDownload(app: AppDriver) {
  await app.open('/export');
  const download = app.page.waitForEvent('download');
  await app.pressControl('Export PDF');
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
}

/** Starts on Meters. */
async function expectPhotoToScan(app: AppDriver) {
  await app.pressControl(/^Electricity/);
  await app.pressControl('Scan');
  const fileChooser = app.page.waitForEvent('filechooser');
  await expect(app.getText('No access to the camera')).toBeVisible();
  await app.pressControl('Choose photo');
  const buffer = await drawCounter('04235', '6').png().toBuffer();
  await (await fileChooser).setFiles({ name: 'meter.png', mimeType: 'image/png', buffer });
  await app.pressControl('Read digits');
  await expect(app.getControl(/^4,235\.6/)).toBeVisible();
}

test('the browser finds the app installable', async ({ playwright, launchOptions, backend }) => {
  // Playwright's default context is incognito, where no app is installable.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  try {
    const [page] = context.pages();
    await page.goto(backend.url);
    const devTools = await context.newCDPSession(page);

    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await context.close();
  }
});

test('the app asks for persistent storage once it has a meter', async ({ app, page }) => {
  // Chromium decides by site engagement, which a test profile does not have.
  await page.addInitScript('navigator.storage.persist = async () => true');
  await openWithMeter(app);
  await app.pressControl('Settings', 'tab');

  await expect(app.getText('Storage is protected')).toBeVisible();
});

test('offline, the app starts on any route, saves a reading and loads its lazy bundles', async ({
  app,
  backend,
}) => {
  await openWithMeter(app);
  await backend.stopServer();
  await clearHttpCache(app.page);
  await app.open('/settings');
  await app.pressControl('Meters', 'tab');
  await app.pressControl('Add reading for Electricity');
  await app.submitForm({ 'Meter reading': '1234' });

  await expect(app.getControl(/^Electricity.*1,234/)).toBeVisible();
  await expectWorkbookToOpen(app);
  await expectPdfToDownload(app);
});

test('the service worker leaves the paths of the server to the server', async ({ app, page }) => {
  await openWithMeter(app);

  for (const path of [HEALTH_PATH, `${API_PATH}/store/prices`]) {
    const response = await page.goto(app.url + path);
    expect(response?.fromServiceWorker()).toBe(false);
  }
});

test('a new version leaves a half-filled form alone, and starts on request', async ({
  app,
  backend,
  page,
}) => {
  await openWithMeter(app);
  await app.pressControl('Add reading for Electricity');
  await app.fillFields({ 'Meter reading': '1234' });
  await deployNextVersion(backend, page);
  await app.pressControl('Save');
  await expect(page.locator(NEXT_VERSION_SELECTOR)).not.toBeAttached();
  await app.pressControl('Update now');

  await expect(page.locator(NEXT_VERSION_SELECTOR)).toBeAttached(ACTIVATION_OPTIONS);
  await expect(app.getControl(/^Electricity.*1,234/)).toBeVisible();
  await expect(app.getControl('Update now')).toBeHidden();
});

test('after an update in one tab, a tab on the old version still loads its bundles', async ({
  app,
  backend,
  context,
}) => {
  await openWithMeter(app);
  const oldTab = new AppDriver(await context.newPage(), app.url);
  await oldTab.open();
  await expect(oldTab.getControl('Open in another tab', 'heading')).toBeVisible();
  await deployNextVersion(backend, app.page);
  await app.pressControl('Update now');
  await expect(app.page.locator(NEXT_VERSION_SELECTOR)).toBeAttached(ACTIVATION_OPTIONS);
  await clearHttpCache(oldTab.page);

  await expectWorkbookToOpen(oldTab);
  await expect(oldTab.page.locator(NEXT_VERSION_SELECTOR)).not.toBeAttached();
});

test('the text recognition comes from the backend on first use, and then works offline', async ({
  app,
  backend,
  context,
}) => {
  const requests = recordNetworkRequests(context);
  await openWithMeter(app);
  expect(requests.hasPathContaining('onnx')).toBe(false);
  await expectPhotoToScan(app);
  expect(requests.listOrigins()).toEqual([app.url]);
  await backend.stopServer();
  await clearHttpCache(app.page);
  await app.open();

  await expectPhotoToScan(app);
});

test('the app contacts no origin but its own backend', async ({ app, context }) => {
  const requests = recordNetworkRequests(context);
  await openWithMeter(app);
  for (const tab of ['Charts', 'Bills', 'Settings']) await app.pressControl(tab, 'tab');
  await app.pressControl(/^Backup on this device/);
  await app.pressControl('Back up now');
  await expect(app.getText(/Last cloud backup/)).toBeVisible();
  await app.pressControl('Back');
  for (const title of ['Support the app', 'Help and FAQ', 'Contact support', 'Privacy']) {
    await app.pressControl(new RegExp(`^${title}`));
    await expect(app.getControl(title, 'heading')).toBeVisible();
    await app.pressControl('Back');
  }
  await expectWorkbookToOpen(app);

  expect(requests.hasPathContaining(API_PATH)).toBe(true);
  expect(requests.listOrigins()).toEqual([app.url]);
});
