import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_CROP_WIDTH, type Crop } from '../../domain/scan/crop-geometry';
import { runWithSystemUi } from '../system-ui';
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

async function cropPhoto(photo: Photo, { rotation, rect }: Crop): Promise<Photo> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (rotation !== 0) context.rotate(rotation);
  context.crop({ originX: rect.left, originY: rect.top, width: rect.width, height: rect.height });
  if (rect.width > MAX_CROP_WIDTH) context.resize({ width: MAX_CROP_WIDTH });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  // Frees the native bitmaps without waiting for garbage collection.
  context.release();
  image.release();
  return { uri, width, height };
}

export const platformPhotoTools: PhotoTools = { pickPhoto, cropPhoto, deletePhoto };
