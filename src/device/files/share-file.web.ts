import type { ShareFile } from './file-types';

/** Safari reads the URL some time after the click. */
const URL_LIFETIME_MS = 60_000;

export const shareFile: ShareFile = ({ name, mimeType, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  return Promise.resolve();
};
