import { max, median, sort } from 'd3-array';

import type { Rect } from './crop-geometry';
import { findSymbol, type DigitSequence } from './digit-sequence';

interface TextElement {
  text: string;
  /** Android omits it when ML Kit has no bounding box. */
  frame?: Rect;
}

/** The part of ML Kit's result that is used. An element is about one word. */
export interface RecognizedText {
  blocks: { lines: { elements: TextElement[] }[] }[];
}

type Fragment = Required<TextElement>;

/** An OBIS register code, such as `1.8.0` or `1-0:1.8.1`, at the start of an element. */
const REGISTER_CODE_PATTERN = /^(\d-\d:)?\d{1,2}[.,]\d{1,2}[.,]\d(\*\d+)?/;
const UNIT_SUFFIX_PATTERN = /([kM]?Wh?|m[3³]?)$/i;

/** Wheels are at most this many digit heights apart, even if one of them was not read. */
const MAX_GAP_IN_HEIGHTS = 2;
/** An LCD's decimals are smaller than its whole digits, and labels are smaller still. */
const MIN_HEIGHT_RATIO = 0.55;
/** Print of half the largest row's height gets a sixteenth of its weight. */
const HEIGHT_EXPONENT = 4;

/** Returns the digits and points of an element, or '' if it is a word or a code. */
function extractSymbols(text: string): string {
  const characters = [...text.replace(REGISTER_CODE_PATTERN, '').replace(UNIT_SUFFIX_PATTERN, '')];
  const isWord = characters.some((character) => /[a-z]/i.test(character) && !findSymbol(character));
  return isWord ? '' : characters.map((character) => findSymbol(character) ?? '').join('');
}

function isNextInRow(left: Rect, right: Rect): boolean {
  const smallerHeight = Math.min(left.height, right.height);
  const largerHeight = Math.max(left.height, right.height);
  const verticalOverlap =
    Math.min(left.top + left.height, right.top + right.height) - Math.max(left.top, right.top);
  return (
    smallerHeight >= MIN_HEIGHT_RATIO * largerHeight &&
    verticalOverlap >= smallerHeight / 2 &&
    right.left - (left.left + left.width) <= MAX_GAP_IN_HEIGHTS * largerHeight
  );
}

/** ML Kit often puts the wheels of one counter into separate blocks, in any order. */
function groupIntoRows(fragments: readonly Fragment[]): Fragment[][] {
  const rows: Fragment[][] = [];
  for (const fragment of sort(fragments, ({ frame }) => frame.left)) {
    const row = rows.find((members) =>
      isNextInRow(members[members.length - 1].frame, fragment.frame),
    );
    if (row) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows;
}

/** Returns '' for a row of look-alike letters alone, such as `ISO`. */
function joinSymbols(row: readonly TextElement[]): string {
  const hasDigit = row.some(({ text }) => /\d/.test(text));
  return hasDigit ? row.map(({ text }) => extractSymbols(text)).join('') : '';
}

function hasFrame(element: TextElement): element is Fragment {
  return element.frame !== undefined;
}

/** ML Kit's binding gives no confidence, so a row's weight comes from its size: counters are large. */
export function listTextSequences({ blocks }: RecognizedText): DigitSequence[] {
  const lines = blocks
    .flatMap((block) => block.lines)
    .map(({ elements }) => elements.filter(({ text }) => extractSymbols(text) !== ''));
  const rows = groupIntoRows(lines.filter((line) => line.every(hasFrame)).flat())
    .map((row) => ({
      text: joinSymbols(row),
      height: median(row, ({ frame }) => frame.height) ?? 0,
    }))
    .filter(({ text }) => text !== '');
  const largestHeight = max(rows, ({ height }) => height) || 1;
  const framelessTexts = lines.filter((line) => !line.every(hasFrame)).map(joinSymbols);
  return [
    ...rows.map(({ text, height }) => ({
      text,
      weight: (height / largestHeight) ** HEIGHT_EXPONENT,
    })),
    ...framelessTexts.filter((text) => text !== '').map((text) => ({ text, weight: 1 })),
  ];
}
