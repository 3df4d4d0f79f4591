import { getCounterLog } from '../../curve/meter-curve';
import { getSeries, type Household } from '../../household';
import type { Meter } from '../../meters/meter';
import type { Tariff } from '../../readings/reading';
import type { ImportEntry, SeriesKind } from '../series/import-series';
import { measureSteps } from '../series/series-kind';
import type { SkipEntry } from './counter-points';
import type { PlannedExchange } from './counter-review';
import type { Finding, Resolution } from './finding';
import { planLevels } from './plan-levels';
import { planPurchases } from './plan-purchases';
import { reviewEntries } from './review-entries';

/** A meter that runs backwards falls about as fast as it rises. */
const MAX_BACKWARDS_STEP_FACTOR = 10;
const MIN_BACKWARDS_RUN_COUNT = 2;
const MIN_BACKWARDS_SHARE = 0.02;

/** The user's answers to the plan's proposals. */
export interface PlanChoices {
  /** By finding key. */
  resolutions: Partial<Record<string, Resolution>>;
  /** By series id. */
  runsBackwards: Partial<Record<string, boolean>>;
}

export interface CounterInput {
  household: Household;
  meter: Meter;
  tariff: Tariff;
  /** The first of the series that go to this counter. */
  seriesId: string;
  seriesKind: SeriesKind;
  statesEvents: boolean;
  /** Sorted, and in the meter's unit. */
  entries: readonly ImportEntry[];
  choices: PlanChoices;
  skipEntry: SkipEntry;
}

export interface CounterOutcome {
  /** The entries that become readings. */
  entries: ImportEntry[];
  exchanges: PlannedExchange[];
  findings: Finding[];
  /** True if the values fall so often that the meter appears to run backwards. */
  appearsToRunBackwards: boolean;
  hasNegativeUse: boolean;
}

const EMPTY_OUTCOME: CounterOutcome = {
  entries: [],
  exchanges: [],
  findings: [],
  appearsToRunBackwards: false,
  hasNegativeUse: false,
};

/** An outlier causes one fall. Several in a row, more than once, are real. */
function fallsRepeatedly(entries: readonly ImportEntry[]): boolean {
  const isFall = (index: number): boolean =>
    index > 0 && entries[index].valueMicros < entries[index - 1].valueMicros;
  const runCount = entries.filter((_, index) => isFall(index) && isFall(index - 1)).length;
  return runCount >= Math.max(MIN_BACKWARDS_RUN_COUNT, MIN_BACKWARDS_SHARE * entries.length);
}

function planCounterValues(input: CounterInput): CounterOutcome {
  const { household, meter, tariff, seriesId, statesEvents, entries, choices, skipEntry } = input;
  const { fallCount, usualStepMicros } = measureSteps(entries);
  const appearsToRunBackwards = statesEvents
    ? entries.some(({ event }) => event === 'backwards')
    : fallCount > 0 && fallsRepeatedly(entries);
  const runsBackwards =
    meter.mayRunBackwards || (choices.runsBackwards[seriesId] ?? appearsToRunBackwards);
  const backwardsLimitMicros =
    statesEvents || usualStepMicros === 0 ? Infinity : MAX_BACKWARDS_STEP_FACTOR * usualStepMicros;
  const review = reviewEntries(getCounterLog(household, meter, tariff), entries, {
    counterKey: seriesId,
    wholeDigits: meter.wholeDigits,
    maxBackwardsMicros: runsBackwards ? backwardsLimitMicros : 0,
    checksRate: !statesEvents,
    resolutions: choices.resolutions,
    skipEntry,
  });
  const { exchanges, findings, hasNegativeUse } = review;
  return { entries: review.entries, exchanges, findings, hasNegativeUse, appearsToRunBackwards };
}

/** No time may count twice, so an entry gives way to stored ones and to earlier ones of the file. */
function planUsageEntries({
  household,
  meter,
  tariff,
  entries,
  skipEntry,
}: CounterInput): CounterOutcome {
  const stored = getSeries(household, meter.id, tariff);
  const storedCount = stored.takenAt.length;
  const accepted: ImportEntry[] = [];
  const skipOverlapping = (entry: ImportEntry, start: number, valueMicros: number): void => {
    if (start !== entry.takenAt) skipEntry(entry, 'overlap');
    else skipEntry(entry, valueMicros === entry.valueMicros ? 'duplicate' : 'conflict');
  };

  let storedIndex = 0;
  let previous: ImportEntry | undefined;
  for (const entry of entries) {
    while (storedIndex < storedCount && stored.endsAt[storedIndex] <= entry.takenAt) storedIndex++;
    if (storedIndex < storedCount && stored.takenAt[storedIndex] < (entry.endsAt ?? Infinity)) {
      skipOverlapping(entry, stored.takenAt[storedIndex], stored.valueMicros[storedIndex]);
    } else if (previous?.endsAt && previous.endsAt > entry.takenAt) {
      skipOverlapping(entry, previous.takenAt, previous.valueMicros);
    } else {
      accepted.push(entry);
      previous = entry;
    }
  }
  return { ...EMPTY_OUTCOME, entries: accepted };
}

/** Checks the entries for one counter against each other and against its stored values. */
export function planCounter(input: CounterInput): CounterOutcome {
  switch (input.seriesKind) {
    case 'cumulative':
      return planCounterValues(input);
    case 'interval':
      return planUsageEntries(input);
    case 'level':
      return { ...EMPTY_OUTCOME, ...planLevels(input) };
    case 'delivery':
    case 'fillUp':
      return { ...EMPTY_OUTCOME, entries: planPurchases(input) };
  }
}
