import { sum } from 'd3-array';

import type { Household } from '../household';
import { COLLECTION_NAMES, type Collections } from '../records';
import type { ReadingBlock } from './reading-block';

/** A first trial of the app stays below this. */
const MIN_READINGS_WORTH_KEEPING = 3;

/** All of a household's data, as a backup holds it. */
export interface HouseholdData {
  collections: Collections;
  /** The blocks of one counter are in time order and do not overlap. */
  readingBlocks: ReadingBlock[];
}

/** Deliveries and fill-ups count as readings. */
export function countAllReadings(household: Household): number {
  const { seriesByCounter, deliveries, fillUps } = household;
  const rowCount = sum(seriesByCounter.values(), (series) => series.takenAt.length);
  return rowCount + deliveries.length + fillUps.length;
}

export function hasDataWorthKeeping(household: Household): boolean {
  return countAllReadings(household) >= MIN_READINGS_WORTH_KEEPING;
}

/** True if the household holds no more than the settings that the first launch stores. */
export function isHouseholdEmpty(household: Household): boolean {
  return (
    household.seriesByCounter.size === 0 &&
    COLLECTION_NAMES.every((name) => name === 'householdSettings' || household[name].length === 0)
  );
}
