export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

/** Clockwise, in degrees: 0, 90, 180 or 270. */
export type Rotation = number;

/** The photo is rotated first, and `rect` is in the pixels of the rotated photo. */
export interface Crop {
  rotation: Rotation;
  rect: Rect;
}

const FRAME_ASPECT_RATIO = 3;
const FRAME_SHARE_OF_VIEW = 0.88;

/** A crop with a shorter side holds no legible digit. */
const MIN_CROP_PIXELS = 8;
/** Leaves each digit of a counter far more pixels than either recognizer uses. */
export const MAX_CROP_WIDTH = 960;

function centerInView({ width, height }: Size, scale: number, view: Size): Rect {
  return {
    left: (view.width - width * scale) / 2,
    top: (view.height - height * scale) / 2,
    width: width * scale,
    height: height * scale,
  };
}

/** Returns the crop frame in the coordinates of `view`. */
export function getFrameRect(view: Size): Rect {
  const height = FRAME_SHARE_OF_VIEW * Math.min(view.width / FRAME_ASPECT_RATIO, view.height);
  return centerInView({ width: FRAME_ASPECT_RATIO, height: 1 }, height, view);
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Where a photo is drawn: `rect` is the rotated photo in the coordinates of the view. */
export interface Placement {
  rotation: Rotation;
  rect: Rect;
}

/** Fills `view` and overflows it on two sides, as a camera preview does. */
function getCoverPlacement(photo: Size, rotation: Rotation, view: Size): Placement {
  const size = rotateSize(photo, rotation);
  const scale = Math.max(view.width / size.width, view.height / size.height);
  return { rotation, rect: centerInView(size, scale, view) };
}

/** The user's changes to a chosen photo. The offsets are fractions of the drawn photo's size. */
export interface Adjustment {
  rotation: Rotation;
  zoom: number;
  offsetX: number;
  offsetY: number;
}

export const NO_ADJUSTMENT: Adjustment = { rotation: 0, zoom: 1, offsetX: 0, offsetY: 0 };

const MIN_ZOOM = 0.4;
const MAX_ZOOM = 12;
const MAX_OFFSET = 0.5;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Limits the zoom, and keeps the frame's center on the photo. */
export function clampAdjustment({ rotation, zoom, offsetX, offsetY }: Adjustment): Adjustment {
  return {
    rotation: rotation % 360,
    zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM),
    offsetX: clampNumber(offsetX, -MAX_OFFSET, MAX_OFFSET),
    offsetY: clampNumber(offsetY, -MAX_OFFSET, MAX_OFFSET),
  };
}

/** Without an adjustment, the whole photo is letterboxed and no wider than the frame. */
export function getAdjustedPlacement(photo: Size, adjustment: Adjustment, view: Size): Placement {
  const { rotation, zoom, offsetX, offsetY } = adjustment;
  const size = rotateSize(photo, rotation);
  const scale = Math.min(getFrameRect(view).width / size.width, view.height / size.height);
  const rect = centerInView(size, scale * zoom, view);
  return {
    rotation,
    rect: {
      ...rect,
      left: rect.left + offsetX * rect.width,
      top: rect.top + offsetY * rect.height,
    },
  };
}

/** Returns the part of `photo` inside the frame of `view`, or null if that part is too small. */
export function mapFrameToPhoto(photo: Size, placement: Placement, view: Size): Crop | null {
  const frame = getFrameRect(view);
  const size = rotateSize(photo, placement.rotation);
  const pixelsPerPoint = size.width / placement.rect.width;
  const toColumn = (viewX: number): number =>
    clampNumber(Math.round((viewX - placement.rect.left) * pixelsPerPoint), 0, size.width);
  const toRow = (viewY: number): number =>
    clampNumber(Math.round((viewY - placement.rect.top) * pixelsPerPoint), 0, size.height);

  const left = toColumn(frame.left);
  const top = toRow(frame.top);
  const width = toColumn(frame.left + frame.width) - left;
  const height = toRow(frame.top + frame.height) - top;
  if (Math.min(width, height) < MIN_CROP_PIXELS) return null;
  return { rotation: placement.rotation, rect: { left, top, width, height } };
}

/** Maps a camera preview's frame. A sideways photo has two crops, as its direction is unknown. */
export function listPreviewCrops(photo: Size, isSideways: boolean, view: Size): Crop[] {
  return (isSideways ? [90, 270] : [0]).flatMap(
    (rotation) => mapFrameToPhoto(photo, getCoverPlacement(photo, rotation, view), view) ?? [],
  );
}
