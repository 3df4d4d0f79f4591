import { createMailtoUrl } from './mailto-url';
import type { ComposeMail } from './sharing-types';

/** expo-mail-composer's browser version encodes spaces as `+`, which mail apps show literally. */
export const composeMail: ComposeMail = (draft) => {
  // In a new tab, so that a webmail handler does not replace the app.
  window.open(createMailtoUrl(draft), '_blank', 'noopener');
  return Promise.resolve(true);
};
