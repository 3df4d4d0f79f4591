export interface BrowserAppStatus {
  /** `manual`: the browser offers no install prompt, but its menu may have the command. */
  installation: 'installed' | 'promptAvailable' | 'manual';
  offlineCache: 'unavailable' | 'downloading' | 'ready';
  isStoragePersistent: boolean;
  /** A version newer than this page is fully downloaded. */
  hasUpdate: boolean;
}

/** What an app store and the operating system do for the phone app. */
export interface BrowserApp {
  /** Only the production entry point calls this. */
  registerServiceWorker: () => void;
  getStatus: () => BrowserAppStatus;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  showInstallPrompt: () => Promise<void>;
  /** Resolves with whether the browser now exempts the app's data from eviction. */
  requestPersistentStorage: () => Promise<boolean>;
  /** Resolves once a reload would start the new version. */
  activateUpdate: () => Promise<void>;
  reloadPage: () => void;
}

/** What the build tells the service worker. */
export interface CacheManifest {
  /** `revision` is null if the URL contains a hash of the content. */
  precacheEntries: { url: string; revision: string | null }[];
  /** Files that are cached when they are first used. */
  onDemandPaths: string[];
  /** Path prefixes that only the server answers. */
  serverPaths: string[];
}
