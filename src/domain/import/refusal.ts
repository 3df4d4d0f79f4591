export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_SERIES_COUNT = 100;
export const MEGABYTE = 1_000_000;
export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 80 * MEGABYTE;

/** More unnamed columns of use than this are the times of a day, not meters. */
export const MAX_UNNAMED_SERIES_COUNT = 20;

/** Readers stop here. The margin is for titles and headers, which do not count as rows. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 500;

export type RefusalCause =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tooManySeries'
  | 'unnamedColumns'
  | 'ambiguousComma'
  | 'ambiguousSpace'
  | 'missingYear'
  | 'notATable'
  | 'unreadableWorkbook'
  | 'unclosedQuote'
  | 'noReadings';

/** The whole file is refused. */
export class ImportRefusal extends Error {
  constructor(
    readonly refusalCause: RefusalCause,
    readonly rowNumber: number | null = null,
  ) {
    super(`Import refused: ${refusalCause}${rowNumber === null ? '' : ` in row ${rowNumber}`}`);
  }
}
