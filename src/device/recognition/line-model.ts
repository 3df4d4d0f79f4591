import { range, sum } from 'd3-array';
import type * as OnnxRuntime from 'onnxruntime-web';

import { CHANNEL_COUNT, ROW_COUNT } from '../../domain/scan/bands';
import { LOOKALIKES_BY_SYMBOL } from '../../domain/scan/digit-sequence';
import type { LineModel } from '../../domain/scan/recognize-image';

/** The Subresource Integrity hash of `ch_PP-OCRv4_rec_infer.onnx`. */
export const MODEL_INTEGRITY = 'sha256-BrPmr2xZobpdU3kO2MLkst44mHC2z1qX80nzQSyyacA=';

/** `runtime` is a parameter because browsers and Node load different builds of it. */
export async function createLineModel(
  runtime: Pick<typeof OnnxRuntime, 'env' | 'InferenceSession' | 'Tensor'>,
  modelBytes: Uint8Array,
  dictionary: string,
): Promise<LineModel> {
  // More threads would require cross-origin isolation.
  runtime.env.wasm.numThreads = 1;
  const session = await runtime.InferenceSession.create(modelBytes);

  // Class 0 is the CTC blank, and the dictionary's lines follow.
  const characters = ['', ...dictionary.split('\n')];
  const symbolClasses = Object.entries(LOOKALIKES_BY_SYMBOL).map(([symbol, lookalikes]) => ({
    symbol,
    classIndexes: [...lookalikes].map((character) => characters.indexOf(character)),
  }));

  return async (planes) => {
    const columnCount = planes.length / CHANNEL_COUNT / ROW_COUNT;
    const input = new runtime.Tensor('float32', planes, [1, CHANNEL_COUNT, ROW_COUNT, columnCount]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    const output = outputs[session.outputNames[0]];
    const [, stepCount, classCount] = output.dims;
    const probabilities = output.data as Float32Array;
    return range(stepCount).map(
      (stepIndex) =>
        new Map(
          symbolClasses.map(({ symbol, classIndexes }) => [
            symbol,
            sum(classIndexes, (classIndex) => probabilities[stepIndex * classCount + classIndex]),
          ]),
        ),
    );
  };
}
