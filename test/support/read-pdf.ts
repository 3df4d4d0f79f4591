import { groups } from 'd3-array';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

interface PdfPage {
  /** In points from the bottom left corner. */
  items: { text: string; x: number; y: number; width: number }[];
  /** Only charts draw strokes. */
  strokeCount: number;
}

/** Uses a child process, because PDF.js needs `import()`, which Jest's sandbox lacks. */
export function readPdf(bytes: Uint8Array) {
  const json = execFileSync(process.execPath, [join(__dirname, 'read-pdf-process.mjs')], {
    input: bytes,
    encoding: 'utf8',
  });
  const pages = (JSON.parse(json) as PdfPage[]).map((page) => ({
    ...page,
    lines: groups(page.items, ({ y }) => Math.round(y)).map(([, items]) =>
      items.map(({ text }) => text).join(' '),
    ),
  }));
  const lines = pages.flatMap((page) => page.lines);
  return { pages, lines, text: lines.join('\n') };
}
