import { greatest, sum } from 'd3-array';
import Papa from 'papaparse';

import { isFilledCell, takeSample, type Row, type Sheet } from '../cells/cell';
import { isDateCell } from '../cells/date-cell';
import { isNumberCell } from '../cells/number-cell';
import { isTimeCell } from '../cells/time-cell';
import type { Checkpoint } from '../checkpoint';
import { ImportRefusal, MAX_SHEET_ROW_COUNT } from '../refusal';
import { classifyNumberSpaces, createLineSplitter } from './split-free-text';

/** In order of preference, if two fit equally well. */
export const DELIMITERS = ['\t', ';', '|', ','];

/** No text file contains it, so Papa returns whole lines. */
const UNUSED_DELIMITER = Papa.UNIT_SEP;

const SAMPLE_LENGTH = 16_384;
const SAMPLE_LINE_COUNT = 24;
const CHUNK_LENGTH = 65_536;

/** Counts the characters in cells that hold a date, a time or a number. */
function countRecognizedCharacters(rows: readonly Row[]): number {
  const cells = rows.filter((row) => row.length > 1).flat();
  return sum(cells, (cell) =>
    isDateCell(cell) || isNumberCell(cell) || (isTimeCell(cell) && String(cell).length < 12)
      ? String(cell).trim().length
      : 0,
  );
}

/** Returns null for free text, whose fields are separated by spaces or by nothing. */
function detectDelimiter(lines: readonly string[]): string | null {
  const candidates = DELIMITERS.map((character) => {
    const splitLines = lines.filter((line) => line.includes(character));
    // Papa recognizes a quote only directly after the delimiter, so a regular space is part of it.
    const unpaddedPattern = new RegExp(`[${character}][^ ]`);
    const isPadded = !splitLines.some((line) => unpaddedPattern.test(line));
    const hasPaddedQuote = splitLines.some((line) => line.includes(`${character} "`));
    const delimiter = isPadded && hasPaddedQuote ? `${character} ` : character;
    const rows = takeSample(lines, SAMPLE_LINE_COUNT)
      .filter((line) => line.includes(character))
      .flatMap((line) => Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data);
    return { delimiter, score: countRecognizedCharacters(rows) };
  });
  const best = greatest(candidates, ({ score }) => score) ?? candidates[0];
  const sample = takeSample(lines, SAMPLE_LINE_COUNT);
  const freeTextScore = countRecognizedCharacters(sample.map(createLineSplitter(sample)));
  return best.score * 2 < freeTextScore ? null : best.delimiter;
}

/** Calls `onChunk` for each part of `text`, with a checkpoint in between. */
function parseInChunks(
  text: string,
  config: Pick<Papa.ParseConfig, 'delimiter' | 'newline' | 'fastMode'>,
  checkpoint: Checkpoint,
  onChunk: (chunk: Papa.ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const streamConfig = {
      ...config,
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        onChunk(chunk);
        parser.pause();
        checkpoint()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, streamConfig);
  });
}

/** A spreadsheet that opened a CSV file as one column saves each line as one quoted field. */
function unquoteLines(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split(/[\r\n]+/)
    .slice(0, -1);
  const isQuoted = lines.length > 1 && lines.every((line) => /^"([^"]|"")+"$/.test(line));
  return isQuoted ? text.replace(/^"|"$/gm, '').replaceAll('""', '"') : text;
}

export type DelimiterDetector = (lines: readonly string[]) => string | null;

export async function readText(
  fileText: string,
  checkpoint: Checkpoint,
  chooseDelimiter: DelimiterDetector = detectDelimiter,
): Promise<Sheet> {
  const text = unquoteLines(fileText);
  const head = text.slice(0, SAMPLE_LENGTH);
  const lines = head.split(/[\r\n]+/).filter(isFilledCell);
  const delimiter = /^"?sep=([^\w\s"]|\t)/.exec(head)?.[1] ?? chooseDelimiter(lines);
  if (delimiter === null && classifyNumberSpaces(lines) === 'ambiguous')
    throw new ImportRefusal('ambiguousSpace');
  const splitLine = delimiter === null ? createLineSplitter(lines) : null;
  const sheet: Sheet = { name: '', rows: [], rowNumbers: [], delimiter };
  const config = {
    delimiter: delimiter ?? UNUSED_DELIMITER,
    // Cells are trimmed on use, so `\n` also covers `\r\n` and a mix of both.
    newline: head.includes('\r') && !head.includes('\n') ? ('\r' as const) : ('\n' as const),
    fastMode: splitLine ? true : undefined,
  };

  let parsedRowCount = 0;
  await parseInChunks(text, config, checkpoint, ({ data, errors }) => {
    // An error past the last row belongs to a row that the next chunk completes.
    const errorIndex = errors.at(0)?.row ?? Infinity;
    if (errorIndex < data.length)
      throw new ImportRefusal('unclosedQuote', parsedRowCount + errorIndex + 1);
    for (let index = 0; index < data.length; index++) {
      const row = data[index];
      if (!row.some(isFilledCell)) continue;
      sheet.rows.push(splitLine ? splitLine(row[0]) : row);
      sheet.rowNumbers.push(parsedRowCount + index + 1);
    }
    parsedRowCount += data.length;
    if (sheet.rows.length > MAX_SHEET_ROW_COUNT) throw new ImportRefusal('tooManyRows');
  });
  if (sheet.rows.length === 0) throw new ImportRefusal('emptyFile');
  return sheet;
}
