import { mode } from 'd3-array';

import { isDateCell, isNumericDateCell } from '../cells/date-cell';
import { isNumberCell } from '../cells/number-cell';
import { parseUnit } from '../cells/units';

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

/** Only a group with a leading zero, as in `13 020`, proves that spaces group thousands. */
function groupsThousands(lines: readonly string[]): boolean {
  const remainders = lines.flatMap((line) => extractDate(line, false)?.tokens.join(' ') ?? []);
  return (
    remainders.every((text) => /^[1-9]\d{0,2} \d{3}\b/.test(text)) &&
    remainders.some((text) => /^\d+ 0/.test(text))
  );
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
      joinsThousands ? remainder.replace(/( \d{1,3}) (\d{3})\b/g, '$1$2') : remainder,
    ),
  };
}

/**
 * Returns a function that splits a line into its date, as many numbers as most of `sampleLines`
 * have, and the remaining words as one cell.
 */
export function createLineSplitter(sampleLines: readonly string[]): (line: string) => string[] {
  const joinsThousands = groupsThousands(sampleLines);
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
