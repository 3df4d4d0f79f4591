import { BACKEND_META_NAME } from '../protocol/http';

/** The backend marks the page that it serves. On a static host, only the build setting applies. */
export function findBackendUrl(): string | null {
  if (document.querySelector(`meta[name="${BACKEND_META_NAME}"]`)) return location.origin;
  return process.env.EXPO_PUBLIC_BACKEND_URL || null;
}
