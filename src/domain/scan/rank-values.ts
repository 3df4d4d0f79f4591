import { greatest, groups, rollups, sort, sum } from 'd3-array';

import type { DecimalString } from '../numbers/micros';
import type { DigitSequence } from './digit-sequence';
import { interpretSequence, type Interpretation } from './interpret-sequence';
import type { ScanContext } from './scan-context';

export interface ValueCandidate {
  value: DecimalString;
  /** How well the picture alone supports the value's whole part. */
  evidence: number;
  /** `evidence`, raised if the value fits the previous reading. */
  score: number;
}

const MAX_CANDIDATE_COUNT = 3;
/** Blur and edges are read as one or two digits, often with high confidence. */
const MIN_DIGIT_COUNT = 3;
/** A picture is illegible unless a value reaches both. Noise alone often fits the previous reading. */
const MIN_SCORE = 0.01;
const MIN_EVIDENCE = 0.001;
/** An alternative needs this share of the best value's score. */
const MIN_SCORE_RATIO = 0.03;

/** The factor by which a value that fits the previous reading outranks one that does not. */
const MAX_PLAUSIBILITY = 100;
/** Seasons and guests make a use of this many times the usual one unremarkable. */
const USUAL_USE_TOLERANCE = 2;
/** Without a history, the use is assumed to be this share of the previous reading. */
const DEFAULT_USE_SHARE = 0.1;

const MIN_SERIAL_DIGIT_COUNT = 5;

function isCounterText(text: string, { serial, wholeDigits, decimals }: ScanContext): boolean {
  const digits = text.replaceAll('.', '');
  const serialDigits = serial?.replace(/\D/g, '') ?? '';
  const isSerial = digits.length >= MIN_SERIAL_DIGIT_COUNT && serialDigits.endsWith(digits);
  return (
    !isSerial && digits.length >= Math.min(MIN_DIGIT_COUNT, (wholeDigits ?? Infinity) + decimals)
  );
}

/** Returns a factor from 1 to `MAX_PLAUSIBILITY`. */
function getPlausibility(whole: number, context: ScanContext): number {
  const { previous, usualUse, wholeDigits, mayRunBackwards } = context;
  if (previous === null) return 1;
  const difference = whole - Math.floor(previous);
  const useAfterRollover = wholeDigits === null ? Infinity : 10 ** wholeDigits + difference;
  const use = difference >= 0 || mayRunBackwards ? Math.abs(difference) : useAfterRollover;
  // The 1 allows for the decimals, which `use` ignores.
  const toleratedUse =
    1 + USUAL_USE_TOLERANCE * (usualUse ?? DEFAULT_USE_SHARE * Math.abs(previous));
  return Math.max(1, MAX_PLAUSIBILITY / (1 + (use / toleratedUse) ** 4));
}

/** Votes digit by digit, because the last wheel is often between two digits or not read at all. */
function chooseFraction(interpretations: readonly Interpretation[], prefix = ''): string {
  const longer = interpretations.filter(
    ({ fraction }) => fraction.length > prefix.length && fraction.startsWith(prefix),
  );
  const votes = rollups(longer, sumWeights, ({ fraction }) => fraction.slice(0, prefix.length + 1));
  const winner = greatest(votes, ([, weight]) => weight);
  return winner ? chooseFraction(longer, winner[0]) : prefix;
}

function sumWeights(interpretations: readonly Interpretation[]): number {
  return sum(interpretations, ({ weight }) => weight);
}

function listCandidates(
  sequences: readonly DigitSequence[],
  context: ScanContext,
): ValueCandidate[] {
  const interpretations = sequences
    .filter(({ text }) => isCounterText(text, context))
    .flatMap((sequence) => interpretSequence(sequence, context));
  return groups(interpretations, ({ whole }) => whole).map(([whole, group]) => {
    const fraction = chooseFraction(group);
    const evidence = sumWeights(group);
    return {
      value: fraction ? `${whole}.${fraction}` : String(whole),
      evidence,
      score: evidence * getPlausibility(whole, context),
    };
  });
}

/** Returns up to three values with different whole parts, best first, or none if illegible. */
export function rankValues(
  sequences: readonly DigitSequence[],
  context: ScanContext,
): ValueCandidate[] {
  const candidates = sort(listCandidates(sequences, context), ({ score }) => -score);
  // The previous reading may be a typo or belong to an old meter, so one value ignores it.
  const bestByEvidence = greatest(candidates, ({ evidence }) => evidence);
  const isLegible = candidates.some(
    ({ score, evidence }) => score >= MIN_SCORE && evidence >= MIN_EVIDENCE,
  );
  if (!bestByEvidence || !isLegible) return [];

  const ranked = candidates
    .filter(({ score }) => score >= MIN_SCORE_RATIO * candidates[0].score)
    .slice(0, MAX_CANDIDATE_COUNT);
  return ranked.includes(bestByEvidence)
    ? ranked
    : [...ranked.slice(0, MAX_CANDIDATE_COUNT - 1), bestByEvidence];
}
