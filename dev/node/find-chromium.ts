import type { LaunchOptions } from '@playwright/test';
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

// This list replaces Playwright's own, so it repeats the entries that matter here.
const DISABLED_FEATURES = [
  // The address bar's hidden pages cost two seconds of CPU time for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // These open network connections in the background.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_FEATURES.join(',')}`, ...extraArguments],
  };
}
