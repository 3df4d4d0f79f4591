import type { View } from 'react-native';

/** Resolves with the bytes of a PNG picture of `view`. */
export type CaptureView = (view: View) => Promise<Uint8Array>;
