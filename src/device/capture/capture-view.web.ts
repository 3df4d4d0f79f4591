import { base64 } from '@scure/base';

import type { CaptureView } from './capture-types';

export const captureView: CaptureView = async (view) => {
  // In a browser the library brings html2canvas, which does not belong in the first download.
  const { captureRef } = await import('react-native-view-shot');
  return base64.decode(await captureRef(view, { format: 'png', result: 'base64' }));
};
