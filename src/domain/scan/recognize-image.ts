import { sampleBand, type Band, type PixelImage } from './bands';
import { decodeSteps, type SymbolProbabilities } from './ctc-decoder';
import { mergeSequences, type DigitSequence } from './digit-sequence';

/** A text line recognizer with a CTC output. `planes` is the result of `sampleBand`. */
export type LineModel = (planes: Float32Array) => Promise<SymbolProbabilities[]>;

const BANDS: Band[] = [
  { height: 1, offset: 0, angleDegrees: 0 },
  { height: 0.75, offset: 0, angleDegrees: 0 },
  { height: 0.55, offset: 0, angleDegrees: 0 },
  { height: 0.4, offset: 0, angleDegrees: 0 },
  { height: 0.55, offset: 0.12, angleDegrees: 0 },
  { height: 0.55, offset: -0.12, angleDegrees: 0 },
  { height: 0.55, offset: 0, angleDegrees: 5 },
  { height: 0.55, offset: 0, angleDegrees: -5 },
];

/** Reads several bands, because the digits' size and position in `image` are unknown, and sums their votes. */
export async function recognizeImage(
  image: PixelImage,
  runModel: LineModel,
): Promise<DigitSequence[]> {
  const votes: DigitSequence[] = [];
  for (const band of BANDS)
    votes.push(
      ...decodeSteps(await runModel(sampleBand(image, band).map((value) => value / 127.5 - 1))),
    );
  return mergeSequences(votes.map(({ text, weight }) => ({ text, weight: weight / BANDS.length })));
}
