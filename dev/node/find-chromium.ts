import { existsSync } from 'node:fs';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = candidates.find(
    (candidate) => candidate !== null && existsSync(candidate),
  );
  if (!executablePath)
    throw new Error(
      'Chromium was not found: put it on PATH or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}
