import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { runWithSystemUi } from '../system-ui';
import type { StorePageOpener } from './store-page-opener';

export const platformStorePage: StorePageOpener = {
  returnTo: 'phoneApp',
  openPage: async (url) => {
    // An auth session closes itself at the return URL. Unless it is ephemeral, iOS asks to "sign in".
    await runWithSystemUi(() =>
      openAuthSessionAsync(url, createURL('supporter'), { preferEphemeralSession: true }),
    );
  },
};
