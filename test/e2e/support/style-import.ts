import type { AppDriver } from './app-driver';

/** Starts on the "Colours and icons" screen. */
export async function chooseStyleFile(app: AppDriver, content: string | Buffer) {
  await app.chooseFile(/^Import styles/, content, 'styles');
}
