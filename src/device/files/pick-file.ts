import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { runWithSystemUi } from '../system-ui';
import type { PickFile } from './file-types';

export const pickFile: PickFile = async () => {
  // No type filter: Android's providers report CSV files under many different MIME types.
  const result = await runWithSystemUi(() => getDocumentAsync({ copyToCacheDirectory: true }));
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
};
