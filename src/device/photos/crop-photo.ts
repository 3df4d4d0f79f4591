import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_CROP_WIDTH, type Crop } from '../../domain/scan/crop-geometry';
import type { Photo } from './photo-tools';

export async function cropPhoto(photo: Photo, { rotation, rect }: Crop): Promise<Photo> {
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
