import { Dimensions, Platform } from 'react-native';

import { isLandscape, type Size } from '../../domain/scan/crop-geometry';

/**
 * Phones orient a photo by gravity and the preview by the interface. The two differ when rotation
 * is locked or the camera points at the floor.
 */
export function isPhotoSideways(photo: Size, previewSize: Size): boolean {
  switch (Platform.OS) {
    case 'ios':
      // expo-camera crops the photo to the preview's aspect ratio.
      return isLandscape(photo) !== isLandscape(previewSize);
    case 'android':
      // The photo keeps the sensor's aspect ratio, whose long side is the screen's.
      return isLandscape(photo) !== isLandscape(Dimensions.get('screen'));
    default:
      // A browser's photo is a frame of the preview.
      return false;
  }
}
