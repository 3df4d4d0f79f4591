import TextRecognition from '@react-native-ml-kit/text-recognition';

import { listTextSequences } from '../../domain/scan/text-rows';
import type { DigitRecognizer } from './digit-recognizer';

export const platformRecognizer: DigitRecognizer = {
  // ML Kit's model is part of the app's binary.
  loadModel: () => Promise.resolve(),
  recognizeDigits: async ({ uri }) => listTextSequences(await TextRecognition.recognize(uri)),
};
