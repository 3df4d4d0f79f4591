import type { ComponentType, Ref } from 'react';

import type { Size } from '../../domain/scan/crop-geometry';
import type { Photo } from '../photos/photo-tools';

interface Capture {
  photo: Photo;
  /** True if `photo` is rotated by 90° against the preview, in either direction. */
  isSideways: boolean;
}

export interface CameraHandle {
  takePhoto: (previewSize: Size) => Promise<Capture>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface QrCodePreviewProps {
  /** Called with the code's text, for each frame that shows one. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface Camera {
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt unless the user has already decided. */
  requestPermission: () => Promise<boolean>;
  /** Null in a browser, where a page cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** Fills its parent with the back camera's picture, cropped to cover it. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Like `Preview`, but decodes QR codes on the device. */
  QrCodePreview: ComponentType<QrCodePreviewProps>;
}
