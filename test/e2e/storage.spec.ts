import { seedBrowserDatabase } from '../../dev/node/seed-browser';
import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

test('a second tab says where the app is open, and takes over when the first closes', async ({
  app,
  context,
}) => {
  await app.open();
  await expect(app.getControl('Add your first meter')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(app.url);
  await expect(secondTab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await app.page.close();

  await expect(secondTab.getByRole('button', { name: 'Add your first meter' })).toBeVisible();
});

test('a damaged database is reported instead of being replaced', async ({ app }) => {
  await seedBrowserDatabase(app.page, app.url, Buffer.alloc(32_768, 'damaged'));
  await app.open();

  await expect(app.getControl('Your data cannot be read', 'heading')).toBeVisible();
});

test('each meter loads its own readings at start-up', async ({ app }) => {
  const meters = [buildMeter('House'), buildMeter('Garage')];
  const readings = meters.flatMap((meter, index) =>
    buildReadings(meter, { '2025-01-01': 24_000 + index }),
  );
  await app.open('/', { meters, readings });

  await expect(app.getControl(/^House.*24,000/)).toBeVisible();
  await expect(app.getControl(/^Garage.*24,001/)).toBeVisible();
});
