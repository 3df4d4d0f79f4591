export const API_PATH = '/api/v1';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** Holds a backup's summary in base64. */
export const SUMMARY_HEADER = 'Backup-Summary';

/** The `<meta>` element that tells the browser app that its own origin is the backend. */
export const BACKEND_META_NAME = 'same-origin-backend';
