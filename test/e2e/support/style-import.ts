import type { AppDriver } from './app-driver';

/** Starts on the "Colours and icons" screen. */
export async function chooseStyleFile(app: AppDriver, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(/^Import styles/);
  await (
    await fileChooser
  ).setFiles({
    name: 'styles',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
