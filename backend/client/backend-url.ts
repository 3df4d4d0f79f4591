/** Returns null in a build with no backend address. */
export function findBackendUrl(): string | null {
  return process.env.EXPO_PUBLIC_BACKEND_URL || null;
}
