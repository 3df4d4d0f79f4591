import { Share } from 'react-native';

import { runWithSystemUi } from '../system-ui';
import type { ShareText } from './sharing-types';

export const shareText: ShareText = async (message) => {
  try {
    await runWithSystemUi(() => Share.share({ message }));
    return true;
  } catch (error) {
    // A browser rejects with an AbortError when the user closes the sheet.
    return error instanceof Error && error.name === 'AbortError';
  }
};
