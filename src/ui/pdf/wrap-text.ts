type MeasureText = (text: string) => number;

/** A line may end after spaces, hyphens and slashes, but not at a no-break space. */
const WORD_PATTERN = /[^ \t/-]*[ \t/-]+|[^ \t/-]+/g;

function wrapParagraph(paragraph: string, maxWidth: number, measureText: MeasureText): string[] {
  const fitsLine = (text: string): boolean => measureText(text.trimEnd()) <= maxWidth;
  if (fitsLine(paragraph)) return [paragraph.trimEnd()];

  const words: string[] = paragraph.match(WORD_PATTERN) ?? [];
  const lines: string[] = [];
  let line = '';
  for (const segment of words.flatMap((word) => (fitsLine(word) ? word : [...word]))) {
    if (line !== '' && !fitsLine(line + segment)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}

/** Keeps the text's line breaks, and splits a word that is wider than `maxWidth`. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  return text
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText));
}
