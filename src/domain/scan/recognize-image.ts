import { renderColorBand, renderContrastBand, type Band, type PixelImage } from './bands';
import { decodeSteps, type SymbolProbabilities } from './ctc-decoder';
import { mergeSequences, type DigitSequence } from './digit-sequence';

/** A recognizer of one text line with a CTC output. `planes` is a rendered band. */
export type LineModel = (planes: Float32Array) => Promise<SymbolProbabilities[]>;

const COLOR_BANDS: Band[] = [
  { height: 1, offset: 0, angleDegrees: 0 },
  { height: 0.55, offset: 0, angleDegrees: 0 },
  { height: 0.4, offset: 0, angleDegrees: 0 },
  { height: 0.55, offset: 0.12, angleDegrees: 0 },
  { height: 0.55, offset: -0.12, angleDegrees: 0 },
];

const CONTRAST_BANDS: Band[] = [
  { height: 1, offset: 0, angleDegrees: 0 },
  { height: 0.75, offset: 0, angleDegrees: 0 },
  { height: 0.4, offset: 0, angleDegrees: 0 },
  { height: 0.55, offset: 0, angleDegrees: 5 },
  { height: 0.55, offset: 0, angleDegrees: -5 },
];

/** Reads several bands, because the digits' size and position are unknown, and sums their votes. */
export async function recognizeImage(
  image: PixelImage,
  runModel: LineModel,
): Promise<DigitSequence[]> {
  const inputs = [
    ...COLOR_BANDS.map((band) => renderColorBand(image, band)),
    ...CONTRAST_BANDS.map((band) => renderContrastBand(image, band)),
  ];
  const votes: DigitSequence[] = [];
  for (const input of inputs) votes.push(...decodeSteps(await runModel(input)));
  return mergeSequences(
    votes.map(({ text, weight }) => ({ text, weight: weight / inputs.length })),
  );
}
