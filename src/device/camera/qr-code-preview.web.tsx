import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { QrCodePreviewProps } from './camera';

const SCAN_INTERVAL_MS = 150;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

async function scanVideo(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onScan: (text: string) => void,
): Promise<void> {
  const { decodeQR } = await import('qr/decode.js');
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context');

  const decodeFrame = (): string | null => {
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    context.drawImage(video, 0, 0);
    try {
      return decodeQR(context.getImageData(0, 0, canvas.width, canvas.height));
    } catch {
      // `decodeQR` throws for a frame without a QR code.
      return null;
    }
  };

  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  try {
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      const text = decodeFrame();
      if (text !== null) onScan(text);
      await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

/** Does not use expo-camera, whose decoder loads its WebAssembly from a CDN in most browsers. */
export function QrCodePreview({ onScan, onError }: QrCodePreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const controller = new AbortController();
    if (videoRef.current)
      scanVideo(videoRef.current, controller.signal, reportScan).catch(() => reportError());
    return () => controller.abort();
  }, []);
  return <video ref={videoRef} aria-hidden muted playsInline style={VIDEO_STYLE} />;
}
