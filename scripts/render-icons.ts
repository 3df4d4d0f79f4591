import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

// Renders the PNG files under assets/ and public/ from assets/icon.svg. Run it after changing that.

const SIZE = 1024;
const BACKGROUND = '#20252c';

/** Android's launcher masks an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_MARGIN = 128;

const NOTIFICATION_ICON_SIZE = 96;
const BROWSER_ICON_SIZES = [192, 512];

/** Android draws only a notification icon's alpha channel, so the digits must be transparent. */
async function renderNotificationIcon(): Promise<void> {
  const size = { width: NOTIFICATION_ICON_SIZE, height: NOTIFICATION_ICON_SIZE };
  const alphaChannel = await sharp('assets/icon.svg')
    .trim()
    .resize({ ...size, fit: 'contain' })
    .flatten()
    .toColourspace('b-w')
    .toBuffer();
  await sharp({ create: { ...size, channels: 3, background: '#fff' } })
    .joinChannel(alphaChannel)
    .toFile('assets/icon-notification.png');
}

/** The drawing lies within a maskable icon's safe circle of 80%, so one file serves both purposes. */
async function renderBrowserIcons(): Promise<void> {
  await mkdir('public/icons', { recursive: true });
  for (const size of BROWSER_ICON_SIZES) {
    await sharp('assets/icon.png').resize(size).toFile(`public/icons/icon-${size}.png`);
  }
}

async function renderIcons(): Promise<void> {
  await sharp('assets/icon.svg')
    .resize(SIZE)
    .flatten({ background: BACKGROUND })
    .toFile('assets/icon.png');
  await sharp('assets/icon.svg')
    .resize(SIZE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      background: '#0000',
    })
    .toFile('assets/icon-foreground.png');
  await renderNotificationIcon();
  await renderBrowserIcons();
}

void renderIcons();
