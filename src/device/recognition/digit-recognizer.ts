import type { DigitSequence } from '../../domain/scan/digit-sequence';
import type { Photo } from '../photos/photo-tools';

export interface DigitRecognizer {
  /** Optional: loads the model ahead of the first `recognizeDigits`. */
  loadModel: () => Promise<void>;
  recognizeDigits: (photo: Photo) => Promise<DigitSequence[]>;
}
