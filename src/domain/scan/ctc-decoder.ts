import { sort } from 'd3-array';

import type { DigitSequence } from './digit-sequence';

/** The probability of each symbol at one time step. The remainder to 1 is the blank's. */
export type SymbolProbabilities = ReadonlyMap<string, number>;

const BEAM_WIDTH = 40;
const MIN_SYMBOL_PROBABILITY = 0.0005;

/** The probabilities of a prefix's alignments that end in a blank, and in its last symbol. */
interface Beam {
  text: string;
  blankEnding: number;
  symbolEnding: number;
}

function getProbability(beam: Beam): number {
  return beam.blankEnding + beam.symbolEnding;
}

function advanceBeams(beams: readonly Beam[], step: SymbolProbabilities): Beam[] {
  const nextBeams = new Map<string, Beam>();
  const getNextBeam = (text: string): Beam => {
    const beam = nextBeams.get(text) ?? { text, blankEnding: 0, symbolEnding: 0 };
    nextBeams.set(text, beam);
    return beam;
  };
  const symbols = [...step].filter(([, probability]) => probability >= MIN_SYMBOL_PROBABILITY);
  const blankProbability = symbols.reduce((rest, [, probability]) => rest - probability, 1);

  for (const beam of beams) {
    getNextBeam(beam.text).blankEnding += getProbability(beam) * Math.max(0, blankProbability);
    for (const [symbol, probability] of symbols) {
      if (beam.text.endsWith(symbol)) {
        // CTC collapses a repeated symbol unless a blank separates the two.
        getNextBeam(beam.text).symbolEnding += beam.symbolEnding * probability;
        getNextBeam(beam.text + symbol).symbolEnding += beam.blankEnding * probability;
      } else {
        getNextBeam(beam.text + symbol).symbolEnding += getProbability(beam) * probability;
      }
    }
  }
  return sort(nextBeams.values(), (beam) => -getProbability(beam)).slice(0, BEAM_WIDTH);
}

/** Returns the most probable texts of a CTC output, best first, by prefix beam search. */
export function decodeSteps(steps: readonly SymbolProbabilities[]): DigitSequence[] {
  return steps
    .reduce(advanceBeams, [{ text: '', blankEnding: 1, symbolEnding: 0 }])
    .map((beam) => ({ text: beam.text, weight: getProbability(beam) }))
    .filter(({ text, weight }) => text !== '' && weight > 0);
}
