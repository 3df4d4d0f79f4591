/** Four bytes a pixel (RGBA), row by row, as in `ImageData`. */
export interface PixelImage {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

/** A strip across the full width of an image. Lengths are fractions of the image's height. */
export interface Band {
  height: number;
  /** The distance of the strip's center below the image's center. */
  offset: number;
  /** Clockwise. */
  angleDegrees: number;
}

export const BAND_WIDTH = 160;
export const BAND_HEIGHT = 48;
export const CHANNEL_COUNT = 3;

/** Each output pixel averages a grid of samples, so that thin strokes survive the reduction. */
const SAMPLE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

/** Returns the blue, green and red planes of `band`, with values from 0 to 255. */
export function sampleBand(image: PixelImage, band: Band, BAND_WIDTH = 160): Float32Array {
  const { width, height, data } = image;
  const PLANE_LENGTH = BAND_WIDTH * BAND_HEIGHT;
  const planes = new Float32Array(CHANNEL_COUNT * PLANE_LENGTH);
  const sine = Math.sin((band.angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((band.angleDegrees * Math.PI) / 180);
  const centerY = height * (0.5 + band.offset);
  for (let index = 0; index < PLANE_LENGTH; index++) {
    for (const rowOffset of SAMPLE_OFFSETS) {
      const row = Math.floor(index / BAND_WIDTH) + rowOffset;
      const bandY = (row / BAND_HEIGHT - 0.5) * band.height * height;
      for (const columnOffset of SAMPLE_OFFSETS) {
        const bandX = (((index % BAND_WIDTH) + columnOffset) / BAND_WIDTH - 0.5) * width;
        const x = clampIndex(width / 2 + bandX * cosine - bandY * sine, width);
        const y = clampIndex(centerY + bandX * sine + bandY * cosine, height);
        const byteIndex = 4 * (y * width + x);
        planes[index] += data[byteIndex + 2];
        planes[index + PLANE_LENGTH] += data[byteIndex + 1];
        planes[index + 2 * PLANE_LENGTH] += data[byteIndex];
      }
    }
  }
  return planes.map((total) => total / SAMPLE_OFFSETS.length ** 2);
}

function clampIndex(position: number, length: number): number {
  return Math.min(length - 1, Math.max(0, Math.floor(position)));
}
