import sharp from 'sharp';

// Renders the PNG files under assets/ from assets/icon.svg. Run it after changing that file.

const SIZE = 1024;
const BACKGROUND = '#20252c';

/** Android's launcher masks an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_MARGIN = 128;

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
}

void renderIcons();
