import { File, Paths } from 'expo-file-system';

import type { Photo } from './photo-tools';

/** Deletes only from the app's cache, so that an original in the user's library is never at risk. */
export function deletePhoto({ uri }: Photo): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
