import { findChromium } from '../dev/node/find-chromium';
import { findPostgresUrl } from '../dev/node/throwaway-database';

// Fails the test commands early, with one line for each missing prerequisite.

async function checkPrerequisite(findPrerequisite: () => unknown): Promise<void> {
  try {
    await findPrerequisite();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

void checkPrerequisite(findChromium);
void checkPrerequisite(findPostgresUrl);
