import { number, object, string } from 'yup';

import { rankValues } from '../../../src/domain/scan/rank-values';
import { recognizeImage } from '../../../src/domain/scan/recognize-image';
import { decodeImage, loadLineModel } from '../../node/node-recognizer';

const optionalNumberSchema = number().nullable().default(null);

const requestSchema = object({
  file: string().required(),
  wholeDigits: optionalNumberSchema,
  decimals: number().default(0),
  previous: optionalNumberSchema,
  usualUse: optionalNumberSchema,
});

const modelPromise = loadLineModel();

/** Reads the whole of `file` as the content of the crop frame, with the browser's recognizer. */
export async function answerRequest(request: unknown): Promise<{ chips: string[] }> {
  const { file, ...counter } = requestSchema.validateSync(request);
  const sequences = await recognizeImage(await decodeImage(file), await modelPromise);
  const candidates = rankValues(sequences, { ...counter, serial: null, mayRunBackwards: false });
  return { chips: candidates.map(({ value }) => value) };
}
