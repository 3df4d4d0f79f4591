import { getDocumentAsync } from 'expo-document-picker';

import { runWithSystemUi } from '../system-ui';
import type { PickFile } from './file-types';

export const pickFile: PickFile = async () => {
  const result = await runWithSystemUi(() => getDocumentAsync({ base64: false }));
  const file = result.assets?.[0].file;
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
