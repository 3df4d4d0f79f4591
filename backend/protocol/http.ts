export const API_PATH = '/api/v1';
export const HEALTH_PATH = '/health';
export const RETURN_PAGE_PATH = '/return-to-app';

/** The browser app's service worker leaves these to the server. */
export const SERVER_PATHS = [API_PATH, HEALTH_PATH, RETURN_PAGE_PATH];

/** Metro puts an MD5 hash of the content into the name of each bundle and asset. */
export const CONTENT_HASH_PATTERN = /^\/(_expo|assets)\/.*[.-][0-9a-f]{32}[.@]/;

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** Holds a backup's summary in base64. */
export const SUMMARY_HEADER = 'Backup-Summary';

/** The `<meta>` element that tells the browser app that its own origin is the backend. */
export const BACKEND_META_NAME = 'same-origin-backend';
