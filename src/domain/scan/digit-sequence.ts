import { rollups, sum } from 'd3-array';

/** One way to read a row of digits in a picture. Both recognizers produce these. */
export interface DigitSequence {
  /** Digits, with a point for each decimal mark that was seen. */
  text: string;
  /** The share of the recognizer's evidence, from 0 to 1. */
  weight: number;
}

/** The characters that a text recognizer returns for each symbol of a counter. */
export const LOOKALIKES_BY_SYMBOL: Record<string, string> = {
  '0': '0OoDQU',
  '1': '1Ili|',
  '2': '2Zz',
  '3': '3',
  '4': '4',
  '5': '5Ss',
  '6': '6Gb',
  '7': '7',
  '8': '8B',
  '9': '9gq',
  '.': '.,',
};

const SYMBOL_BY_CHARACTER = new Map(
  Object.entries(LOOKALIKES_BY_SYMBOL).flatMap(([symbol, characters]) =>
    [...characters].map((character) => [character, symbol] as const),
  ),
);

/** Returns the digit or point that `character` looks like. */
export function findSymbol(character: string): string | undefined {
  return SYMBOL_BY_CHARACTER.get(character);
}

/** Adds the weights of sequences with the same text. */
export function mergeSequences(sequences: readonly DigitSequence[]): DigitSequence[] {
  return rollups(
    sequences,
    (group) => sum(group, ({ weight }) => weight),
    ({ text }) => text,
  ).map(([text, weight]) => ({ text, weight }));
}
