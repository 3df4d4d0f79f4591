import type { StorePageOpener } from './store-page-opener';

export const platformStorePage: StorePageOpener = {
  returnTo: 'browserApp',
  // The same tab, because a second one could not open the database on its return.
  openPage: (url) => Promise.resolve(location.assign(url)),
};
