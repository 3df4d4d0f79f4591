import pLimit from 'p-limit';

import type { DigitSequence } from '../../domain/scan/digit-sequence';
import { createCanvasContext, loadImage } from '../photos/browser-canvas';
import type { Photo } from '../photos/photo-tools';
import type { DigitRecognizer } from './digit-recognizer';
import type { WorkerRequest, WorkerResponse } from './recognition-worker';

/** One request at a time, so that each response belongs to the last request. */
const runExclusively = pLimit(1);
let runningWorker: Worker | null = null;

function waitForResponse(worker: Worker): Promise<WorkerResponse> {
  return new Promise((resolve) => {
    worker.onmessage = (event: MessageEvent<WorkerResponse>) => resolve(event.data);
    worker.onerror = () => resolve({ error: 'the worker script did not load' });
  });
}

/** Starts the worker on first use, and again after a failure such as an interrupted download. */
function sendRequest(request: WorkerRequest): Promise<DigitSequence[]> {
  return runExclusively(async () => {
    runningWorker ??= new Worker(new URL('./recognition-worker', window.location.href));
    runningWorker.postMessage(request);
    const response = await waitForResponse(runningWorker);
    if ('sequences' in response) return response.sequences;
    runningWorker.terminate();
    runningWorker = null;
    throw new Error(`Digit recognition failed: ${response.error}`);
  });
}

async function decodePhoto(photo: Photo): Promise<ImageData> {
  const context = createCanvasContext(photo);
  context.drawImage(await loadImage(photo.uri), 0, 0);
  return context.getImageData(0, 0, photo.width, photo.height);
}

export const platformRecognizer: DigitRecognizer = {
  loadModel: async () => {
    await sendRequest({ image: null });
  },
  recognizeDigits: async (photo) => sendRequest({ image: await decodePhoto(photo) }),
};
