import { base64 } from '@scure/base';
import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from './capture-types';

export const captureView: CaptureView = async (view) =>
  base64.decode(await captureRef(view, { format: 'png', result: 'base64' }));
