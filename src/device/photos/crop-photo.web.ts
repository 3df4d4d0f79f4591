import { MAX_CROP_WIDTH, rotateSize, type Crop } from '../../domain/scan/crop-geometry';
import { createCanvasContext, loadImage } from './browser-canvas';
import type { Photo } from './photo-tools';

/** One draw call. expo-image-manipulator resamples in JavaScript, which blocks the page. */
export async function cropPhoto(photo: Photo, { rotation, rect }: Crop): Promise<Photo> {
  const width = Math.min(rect.width, MAX_CROP_WIDTH);
  const scale = width / rect.width;
  const height = Math.ceil(rect.height * scale);
  const rotatedSize = rotateSize(photo, rotation);

  const context = createCanvasContext({ width, height });
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.translate(rotatedSize.width / 2 - rect.left, rotatedSize.height / 2 - rect.top);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(await loadImage(photo.uri), -photo.width / 2, -photo.height / 2);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return { uri: URL.createObjectURL(blob), width, height };
}
