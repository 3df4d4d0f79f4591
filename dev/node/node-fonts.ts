import { readFileSync } from 'node:fs';

import type { FontFiles } from '../../src/device/fonts/font-types';

function readFont(variant: string): Uint8Array {
  const path = require.resolve(
    `@expo-google-fonts/source-sans-3/${variant}/SourceSans3_${variant}.ttf`,
  );
  return new Uint8Array(readFileSync(path));
}

export function loadNodePdfFonts(): Promise<FontFiles> {
  return Promise.resolve({ regular: readFont('400Regular'), semibold: readFont('600SemiBold') });
}
