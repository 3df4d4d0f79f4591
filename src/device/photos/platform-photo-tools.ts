import { launchImageLibraryAsync } from 'expo-image-picker';

import { runWithSystemUi } from '../system-ui';
import { cropPhoto } from './crop-photo';
import { deletePhoto } from './delete-photo';
import type { Photo, PhotoTools } from './photo-tools';

async function pickPhoto(): Promise<Photo | null> {
  // The system's picker needs no permission.
  const result = await runWithSystemUi(() => launchImageLibraryAsync({ mediaTypes: 'images' }));
  if (result.canceled) return null;
  const [{ uri, width, height }] = result.assets;
  if (width <= 0 || height <= 0) throw new Error(`The picked file has size ${width}×${height}`);
  return { uri, width, height };
}

export const platformPhotoTools: PhotoTools = { pickPhoto, cropPhoto, deletePhoto };
