import { clampNumber } from './crop-geometry';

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

/** The model's input is a blue, a green and a red plane of this many rows, from −1 to 1. */
export const ROW_COUNT = 48;
export const CHANNEL_COUNT = 3;

/** The model emits one step for 8 columns. Few steps suit an LCD's few, wide digits. */
const COLOR_COLUMN_COUNT = 160;
/** More steps leave room for the blanks between a long counter's repeated digits. */
const CONTRAST_COLUMN_COUNT = 224;

/** Each output pixel averages a grid of samples, so that thin strokes survive the reduction. */
const SAMPLE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

const BACKGROUND_RADIUS = 10;
const BACKGROUND_SUPPRESSION = 0.8;
const CLIPPED_SHARE = 0.01;

/** Returns the blue, green and red planes of `band`, with values from 0 to 255. */
function sampleBand(
  { width, height, data }: PixelImage,
  band: Band,
  columnCount: number,
): Float32Array {
  const planeLength = columnCount * ROW_COUNT;
  const planes = new Float32Array(CHANNEL_COUNT * planeLength);
  const sine = Math.sin((band.angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((band.angleDegrees * Math.PI) / 180);
  const centerY = height * (0.5 + band.offset);
  for (let index = 0; index < planeLength; index++) {
    for (const rowOffset of SAMPLE_OFFSETS) {
      const row = Math.floor(index / columnCount) + rowOffset;
      const bandY = (row / ROW_COUNT - 0.5) * band.height * height;
      for (const columnOffset of SAMPLE_OFFSETS) {
        const bandX = (((index % columnCount) + columnOffset) / columnCount - 0.5) * width;
        const x = clampNumber(Math.floor(width / 2 + bandX * cosine - bandY * sine), 0, width - 1);
        const y = clampNumber(Math.floor(centerY + bandX * sine + bandY * cosine), 0, height - 1);
        const byteIndex = 4 * (y * width + x);
        planes[index] += data[byteIndex + 2];
        planes[index + planeLength] += data[byteIndex + 1];
        planes[index + 2 * planeLength] += data[byteIndex];
      }
    }
  }
  return planes.map((total) => total / SAMPLE_OFFSETS.length ** 2);
}

/** A box blur along one axis, which has `length` pixels that are `stride` indexes apart. */
function blurPlane(plane: Float32Array, stride: number, length: number): Float32Array {
  return plane.map((_value, index) => {
    const position = Math.floor(index / stride) % length;
    let total = 0;
    for (let distance = -BACKGROUND_RADIUS; distance <= BACKGROUND_RADIUS; distance++)
      total += plane[index + stride * clampNumber(distance, -position, length - 1 - position)];
    return total / (2 * BACKGROUND_RADIUS + 1);
  });
}

function stretchContrast(plane: Float32Array): Float32Array {
  const sorted = plane.slice().sort();
  const low = sorted[Math.floor(plane.length * CLIPPED_SHARE)];
  const high = sorted[Math.floor(plane.length * (1 - CLIPPED_SHARE))];
  return plane.map((value) =>
    clampNumber((2 * (value - low)) / Math.max(high - low, 1) - 1, -1, 1),
  );
}

/** Returns `band` as a model input, in its own colors. */
export function renderColorBand(image: PixelImage, band: Band): Float32Array {
  return sampleBand(image, band, COLOR_COLUMN_COUNT).map((value) => value / 127.5 - 1);
}

/** Returns `band` as a gray model input at full contrast, with shadows and glare evened out. */
export function renderContrastBand(image: PixelImage, band: Band): Float32Array {
  const planes = sampleBand(image, band, CONTRAST_COLUMN_COUNT);
  const planeLength = planes.length / CHANNEL_COUNT;
  const luma = planes
    .subarray(0, planeLength)
    .map(
      (blue, index) =>
        0.114 * blue +
        0.587 * planes[index + planeLength] +
        0.299 * planes[index + 2 * planeLength],
    );
  const background = blurPlane(
    blurPlane(luma, 1, CONTRAST_COLUMN_COUNT),
    CONTRAST_COLUMN_COUNT,
    ROW_COUNT,
  );
  const gray = stretchContrast(
    luma.map((value, index) => value - BACKGROUND_SUPPRESSION * background[index]),
  );
  return planes.map((_value, index) => gray[index % planeLength]);
}
