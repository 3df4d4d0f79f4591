import type { BrowserApp } from './browser-app-types';

export function createBrowserApp(): BrowserApp | null {
  return null;
}
