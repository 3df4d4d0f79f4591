import { expect, type Page } from '@playwright/test';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SEED_PAGE_PATH = '/database-seed.html';

/** Runs in the page. The browser's SQLite keeps each database in a pool file, after a header. */
async function overwriteDatabaseFile(input: HTMLInputElement): Promise<boolean> {
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  for await (const handle of directory.values()) {
    if (handle.kind !== 'file') continue;
    const head = await (await handle.getFile()).slice(0, 8192).arrayBuffer();
    const position = new TextDecoder('latin1').decode(head).indexOf('SQLite format 3');
    if (position < 0) continue;

    // Fails until the app's worker has released the file.
    const writable = await handle.createWritable({ keepExistingData: true }).catch(() => null);
    if (!writable) return false;
    await writable.truncate(position);
    await writable.write({
      type: 'write',
      position,
      data: input.files?.[0],
    });
    await writable.close();
    return true;
  }
  throw new Error('The origin has no SQLite database file');
}

/** Passes the file by path, because the DevTools protocol limits a message to 100 MB. */
async function uploadDatabaseFile(page: Page, databaseFile: Buffer): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'meter-seed-'));
  try {
    const path = join(directory, 'household.db');
    await writeFile(path, databaseFile);
    const input = page.locator('input');
    await input.setInputFiles(path);
    await expect.poll(() => input.evaluate(overwriteDatabaseFile), { timeout: 60_000 }).toBe(true);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Replaces the database of the app at `origin`. The caller then opens the app again. */
export async function seedBrowserDatabase(
  page: Page,
  origin: string,
  databaseFile: Buffer,
): Promise<void> {
  // `page.route` does not see the requests that a service worker answers.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setBypassServiceWorker', { bypass: true });

  // The first start creates the file.
  await page.goto(origin);
  await page.getByRole('heading').first().waitFor();

  await page.route(origin + SEED_PAGE_PATH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file">' }),
  );
  await page.goto(origin + SEED_PAGE_PATH);
  await uploadDatabaseFile(page, databaseFile);
  await page.unroute(origin + SEED_PAGE_PATH);
  await devTools.detach();
}
