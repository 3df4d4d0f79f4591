import { mode } from 'd3-array';

import { isDateCell } from '../cells/date-cell';
import { isNumberCell } from '../cells/number-cell';
import { isNumericDateCell } from '../cells/numeric-date-cell';
import { extractTariff } from '../cells/tariff-words';
import { parseUnit } from '../cells/units';
import { findMeterKind } from '../cells/vocabulary';

const MAX_LINE_LENGTH = 1200;

const MONTH = '[A-Za-zÀ-ÿ]{3,10}\\.?';
const DATE_FORMS = [
  '\\d{1,4}[-./]\\d\\d?[-./]\\d{1,4}',
  `\\d\\d?(?:st|nd|rd|th|\\.)?[ -]${MONTH},?[ -]\\d{2,4}`,
  `${MONTH} \\d\\d?(?:st|nd|rd|th)?,? \\d{4}`,
  `^${MONTH} \\d{4}`,
  '^\\d{4}-\\d\\d',
  '^\\d{8,13}',
];
const TIME_FORM =
  '(?:T|,? {1,4})\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d+)?)?(?: ?[AP]M| Uhr|Z|[+-]\\d\\d:?\\d\\d)?';
const DATE_PATTERN = new RegExp(`(?:${DATE_FORMS.join('|')})(?:${TIME_FORM})?`, 'i');

/** A no-break space before three digits groups thousands. */
const TOKEN_SEPARATOR_PATTERN = /[ \t]|\s(?!\d{3}\b)/;

/** Includes the separator before the number. */
const SPACED_NUMBER_PATTERN = /(?:^|\s[:=]?)[1-9]\d{0,2}(?: \d{3})+(?!\d)/g;

/** Splits at spaces, but keeps a unit with the word or number before it. */
function splitTokens(text: string): string[] {
  const tokens: string[] = [];
  for (const token of text
    .split(TOKEN_SEPARATOR_PATTERN)
    .filter((word) => /[^-–:=|#\s]/.test(word))) {
    if (tokens.length > 0 && /^\D/.test(token) && parseUnit(token))
      tokens[tokens.length - 1] += ` ${token}`;
    else tokens.push(token.replace(/^[:=]|[:,;]$/g, ''));
  }
  return tokens;
}

function extractDate(
  line: string,
  joinsThousands: boolean,
): { date: string; tokens: string[] } | null {
  const text = line.trim().slice(0, MAX_LINE_LENGTH);
  const date = DATE_PATTERN.exec(text)?.[0];
  if (!date || !(isDateCell(date) || isNumericDateCell(date))) return null;
  // Text that was copied from a web page can have no space between its cells.
  const remainder = text.replace(date, ' ').replace(/([a-z]{2})(\d[\d.,]{2,20})$/i, '$1 $2');
  return {
    date,
    tokens: splitTokens(
      joinsThousands
        ? remainder.replace(SPACED_NUMBER_PATTERN, (number) => ` ${number.replace(/\D/g, '')}`)
        : remainder,
    ),
  };
}

/** Returns the length of the line's longest run of numbers. */
function countAdjacentNumbers(line: string, joinsThousands: boolean): number {
  const tokens = extractDate(line, joinsThousands)?.tokens ?? [];
  let runLength = 0;
  let maxRunLength = 0;
  for (const token of tokens) {
    runLength = isNumberCell(token) ? runLength + 1 : 0;
    maxRunLength = Math.max(maxRunLength, runLength);
  }
  return maxRunLength;
}

/** Counts the meters and tariffs in a header such as `Date Gas Water`. */
function countNamedCounters(line: string): number {
  if (extractDate(line, false)) return 0;
  return splitTokens(line.slice(0, MAX_LINE_LENGTH)).filter(
    (token) => findMeterKind(token) !== null || extractTariff(token).tariff !== 'single',
  ).length;
}

/** Decides whether the space in `12 345` groups thousands or separates columns. */
export function classifyNumberSpaces(
  lines: readonly string[],
): 'thousands' | 'columns' | 'ambiguous' {
  let splitCount = 0;
  let provenColumnCount = 0;
  let hasLeadingZero = false;
  for (const line of lines) {
    const numberCount = countAdjacentNumbers(line, false);
    if (numberCount > 1 && countAdjacentNumbers(line, true) < numberCount) {
      splitCount = Math.max(splitCount, numberCount);
      hasLeadingZero ||= /(^|\s)[1-9]\d{0,2} 0\d\d(?!\d)/.test(line);
    } else {
      provenColumnCount = Math.max(provenColumnCount, numberCount || countNamedCounters(line));
    }
  }
  if (splitCount <= provenColumnCount) return 'columns';
  // The `020` of `13 020` is no number of its own.
  return hasLeadingZero ? 'thousands' : 'ambiguous';
}

/**
 * Returns a function that splits a line into its date, as many numbers as most of `sampleLines`
 * have, and the remaining words as one cell.
 */
export function createLineSplitter(sampleLines: readonly string[]): (line: string) => string[] {
  const joinsThousands = classifyNumberSpaces(sampleLines) === 'thousands';
  const numberCounts = sampleLines.flatMap(
    (line) => extractDate(line, joinsThousands)?.tokens.filter(isNumberCell).length ?? [],
  );
  const numberCount = numberCounts.length > 0 ? mode(numberCounts) : 0;

  return (line) => {
    const parts = extractDate(line, joinsThousands);
    if (!parts) {
      // A date and its time share one cell, so their headers must too.
      return splitTokens(
        line
          .trim()
          .slice(0, MAX_LINE_LENGTH)
          .replace(/ {1,20}(time|(uhr)?zeit|tijd|heure)\b/i, ''),
      );
    }
    const numbers: string[] = [];
    const words: string[] = [];
    for (const token of parts.tokens) {
      (numbers.length < numberCount && isNumberCell(token) ? numbers : words).push(token);
    }
    while (numbers.length < numberCount) numbers.push('');
    return [parts.date, ...numbers, words.join(' ')];
  };
}
