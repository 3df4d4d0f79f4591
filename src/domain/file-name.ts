const MAX_STEM_LENGTH = 60;

/** Builds a file name that is valid on every platform from text that a user may have typed. */
export function toFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{N}]+/gu) ?? ['export'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
