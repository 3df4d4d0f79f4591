import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import {
  clampAdjustment,
  getAdjustedPlacement,
  getFrameRect,
  listPreviewCrops,
  mapFrameToPhoto,
  NO_ADJUSTMENT,
  rotateSize,
  type Adjustment,
  type Size,
} from './crop-geometry';

// Its frame is 264 × 88 points, at 18, 256.
const view = { width: 300, height: 600 };

function cropChosenPhoto(photo: Size, changes: Partial<Adjustment> = {}) {
  const adjustment = clampAdjustment({ ...NO_ADJUSTMENT, ...changes });
  return mapFrameToPhoto(photo, getAdjustedPlacement(photo, adjustment, view), view);
}

test('the frame fits into a low, wide view', () => {
  expect(getFrameRect({ width: 800, height: 100 })).toEqual({
    left: 268,
    top: 6,
    width: 264,
    height: 88,
  });
});

describe('a camera photo', () => {
  const expectedRect = { left: 620, top: 1707, width: 1760, height: 586 };

  test('loses the sides that the preview did not show', () => {
    expect(listPreviewCrops({ width: 3000, height: 4000 }, false, view)).toEqual([
      { rotation: 0, rect: expectedRect },
    ]);
  });

  test('is only scaled if it has the aspect ratio of the preview', () => {
    const [{ rect }] = listPreviewCrops({ width: 1500, height: 3000 }, false, view);
    expect(rect).toEqual({ left: 90, top: 1280, width: 1320, height: 440 });
  });

  test('is cropped in both directions if it is sideways', () => {
    expect(listPreviewCrops({ width: 4000, height: 3000 }, true, view)).toEqual([
      { rotation: 90, rect: expectedRect },
      { rotation: 270, rect: expectedRect },
    ]);
  });
});

describe('a chosen photo', () => {
  const photo = { width: 1200, height: 900 };

  test('starts with its full width in the frame', () => {
    expect(cropChosenPhoto(photo)?.rect).toEqual({ left: 0, top: 250, width: 1200, height: 400 });
  });

  test('is taken whole if it is letterboxed inside the frame', () => {
    expect(cropChosenPhoto({ width: 1000, height: 100 })?.rect).toEqual({
      left: 0,
      top: 0,
      width: 1000,
      height: 100,
    });
  });

  test('is cropped without the bars at its sides', () => {
    expect(cropChosenPhoto({ width: 200, height: 1200 })?.rect).toEqual({
      left: 0,
      top: 512,
      width: 200,
      height: 176,
    });
  });

  test('is cropped in its rotated coordinates', () => {
    expect(cropChosenPhoto(photo, { rotation: 90 })).toEqual({
      rotation: 90,
      rect: { left: 0, top: 450, width: 900, height: 300 },
    });
  });

  test('shows its upper left part after a zoom and a move to the lower right', () => {
    const crop = cropChosenPhoto(photo, { zoom: 2, offsetX: 0.25, offsetY: 0.25 });
    expect(crop?.rect).toEqual({ left: 0, top: 125, width: 600, height: 200 });
  });

  test('has no crop if it is too small to hold a digit', () => {
    expect(cropChosenPhoto({ width: 4, height: 4 })).toBeNull();
  });

  test('is never cropped beyond its bounds', () => {
    const side = fc.integer({ min: 600, max: 8000 });
    const offset = fc.double({ min: -2, max: 2, noNaN: true });
    const adjustments = fc.record({
      rotation: fc.constantFrom(0, 90, 180, 270),
      zoom: fc.double({ min: 0, max: 20, noNaN: true }),
      offsetX: offset,
      offsetY: offset,
    });
    fc.assert(
      fc.property(fc.record({ width: side, height: side }), adjustments, (size, adjustment) => {
        const { rect, rotation } = cropChosenPhoto(size, adjustment)!;
        const bounds = rotateSize(size, rotation);
        expect(Math.min(rect.left, rect.top)).toBeGreaterThanOrEqual(0);
        expect(rect.left + rect.width).toBeLessThanOrEqual(bounds.width);
        expect(rect.top + rect.height).toBeLessThanOrEqual(bounds.height);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
