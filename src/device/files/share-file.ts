import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runWithSystemUi } from '../system-ui';
import type { ShareFile } from './file-types';

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(bytes);
  await runWithSystemUi(() => shareAsync(file.uri, { mimeType }));
};
