import { findChromium } from '../dev/node/find-chromium';

// Fails the test commands early, with one line for a missing prerequisite.

try {
  findChromium();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
