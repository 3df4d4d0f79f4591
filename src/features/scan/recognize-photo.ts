import { greatest } from 'd3-array';

import type { Photo, PhotoTools } from '../../device/photos/photo-tools';
import type { DigitRecognizer } from '../../device/recognition/digit-recognizer';
import type { Crop } from '../../domain/scan/crop-geometry';
import { rankValues, type ValueCandidate } from '../../domain/scan/rank-values';
import type { ScanContext } from '../../domain/scan/scan-context';

export interface FramedPhoto {
  photo: Photo;
  /** The frame's content, once for each rotation that may be the upright one. */
  crops: Crop[];
}

export interface Recognition {
  picture: Photo;
  /** Best first. Empty if nothing is legible. */
  candidates: ValueCandidate[];
}

/** Reads each crop, and keeps the most legible one. */
export async function recognizePhoto(
  photos: Pick<PhotoTools, 'cropPhoto'>,
  recognizer: DigitRecognizer,
  { photo, crops }: FramedPhoto,
  context: ScanContext,
): Promise<Recognition> {
  const recognitions: Recognition[] = [];
  for (const crop of crops) {
    const picture = await photos.cropPhoto(photo, crop);
    const sequences = await recognizer.recognizeDigits(picture);
    recognitions.push({ picture, candidates: rankValues(sequences, context) });
  }
  const best = greatest(recognitions, ({ candidates }) => candidates.at(0)?.score ?? 0);
  if (!best) throw new Error('crops is empty: the frame does not overlap the photo');
  return best;
}
