import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';

import type { FontFiles } from './font-types';
import { readAsset } from './read-asset';

export async function loadPdfFonts(): Promise<FontFiles> {
  const [regular, semibold] = await Promise.all(
    [SourceSans3_400Regular, SourceSans3_600SemiBold].map(readAsset),
  );
  return { regular, semibold };
}
