import { File } from 'expo-file-system';

import type { Photo } from './photo-tools';

/** The camera, the picker and the cropper all write to the app's cache directory. */
export function deletePhoto({ uri }: Photo): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
