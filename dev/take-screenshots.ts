import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createLaunchOptions } from './node/find-chromium';
import { createDatabaseFile } from './node/node-store';
import { seedBrowserDatabase } from './node/seed-browser';
import { serveWebApp } from './node/serve-web-app';
import { writeSampleHousehold } from './sample/sample-household';

// `npm run screenshots` remakes the README's pictures from the sample household.

/** A fixed clock makes the pictures repeatable. */
const NOW = Date.parse('2026-11-05T10:00:00Z');

const SCREENSHOTS = [
  { name: 'meters', path: '/', expectedText: 'Gas in kWh', colorScheme: 'light' },
  { name: 'meter', path: '/meters/gas', expectedText: 'Δ', colorScheme: 'dark' },
  { name: 'bill', path: '/bills', expectedText: 'Gas in kWh', colorScheme: 'light' },
  { name: 'charts', path: '/charts', expectedText: 'Month comparison', colorScheme: 'dark' },
] as const;

async function takeScreenshot(
  page: Page,
  origin: string,
  screenshot: (typeof SCREENSHOTS)[number],
): Promise<void> {
  const { name, path, expectedText, colorScheme } = screenshot;
  await page.emulateMedia({ colorScheme });
  await page.goto(origin + path, { waitUntil: 'networkidle' });
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

async function takeScreenshots(): Promise<void> {
  const server = await serveWebApp();
  const browser = await chromium.launch(createLaunchOptions());
  try {
    const page = await browser.newPage({
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      serviceWorkers: 'block',
    });
    await page.clock.setFixedTime(NOW);
    const databaseFile = await createDatabaseFile((writer) => writeSampleHousehold(writer, NOW));
    await seedBrowserDatabase(page, server.url, databaseFile);
    for (const screenshot of SCREENSHOTS) await takeScreenshot(page, server.url, screenshot);
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
