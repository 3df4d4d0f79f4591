import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking } from 'react-native';

import { runWithSystemUi } from '../system-ui';
import { createMailtoUrl } from './mailto-url';
import type { ComposeMail } from './sharing-types';

export const composeMail: ComposeMail = async (draft) => {
  const { recipient, subject, body } = draft;
  try {
    if (await isAvailableAsync()) {
      await runWithSystemUi(() => composeAsync({ recipients: [recipient], subject, body }));
    } else {
      // The iOS composer needs an account in Apple Mail. A mailto URL reaches other mail apps.
      await Linking.openURL(createMailtoUrl(draft));
    }
    return true;
  } catch {
    return false;
  }
};
