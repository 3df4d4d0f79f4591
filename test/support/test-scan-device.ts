import { useEffect, useImperativeHandle } from 'react';

import type { CameraPreviewProps } from '../../src/device/camera/camera';
import type { Device } from '../../src/device/device';

export const CAMERA_PHOTO = { uri: 'file:///cache/camera.jpg', width: 3000, height: 4000 };

export function createTestPreview({ isSideways = false } = {}) {
  return function TestPreview({ ref, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => ({ photo: CAMERA_PHOTO, isSideways }),
    }));
    useEffect(onReady, [onReady]);
    return null;
  };
}

/** A permitted camera whose photos show no digits. */
export function createTestScanDevice(): Pick<Device, 'camera' | 'photos' | 'recognizer'> {
  return {
    camera: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      openSettings: async () => undefined,
      Preview: createTestPreview(),
      QrCodePreview: () => null,
    },
    photos: {
      pickPhoto: async () => null,
      cropPhoto: async (_photo, { rotation, rect: { width, height } }) => ({
        uri: `file:///cache/crop-${rotation}.jpg`,
        width,
        height,
      }),
      deletePhoto: () => undefined,
    },
    recognizer: { loadModel: async () => undefined, recognizeDigits: async () => [] },
  };
}
