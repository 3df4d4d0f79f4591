import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import { runWithSystemUi } from '../system-ui';
import type { Camera, CameraPreviewProps } from './camera';
import { isPhotoSideways } from './photo-orientation';
import { QrCodePreview } from './qr-code-preview';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async (previewSize) => {
      if (!viewRef.current) throw new Error('takePhoto was called without a mounted CameraView');
      const { uri, width, height } = await viewRef.current.takePictureAsync({
        imageType: 'jpg',
        quality: 0.9,
        shutterSound: false,
      });
      const photo = { uri, width, height };
      return { photo, isSideways: isPhotoSideways(photo, previewSize) };
    },
  }));
  // `ratio` stays unset: with it, Android letterboxes the preview.
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const platformCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await runWithSystemUi(() => ExpoCamera.requestCameraPermissionsAsync())).granted,
  openSettings: Platform.OS === 'web' ? null : () => Linking.openSettings(),
  Preview: CameraPreview,
  QrCodePreview,
};
