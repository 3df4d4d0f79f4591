import moment, { type MomentZone } from 'moment-timezone';

import { findUpperBound } from '../numbers/binary-search';
import { DAY_MS, MINUTE_MS, type Instant } from './time-range';

// Offsets come from bundled IANA data, because Hermes's Intl differs between iOS and Android.

/** A local date and time, encoded as the epoch milliseconds of the same fields in UTC. */
export type WallClock = number;

const zoneCache = new Map<string, MomentZone>();

function getZone(timeZone: string): MomentZone {
  const cachedZone = zoneCache.get(timeZone);
  if (cachedZone) return cachedZone;
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  zoneCache.set(timeZone, zone);
  return zone;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Lists the zones that belong to a country, which excludes deprecated aliases. */
export function listTimeZones(): string[] {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...names, 'UTC'])].sort();
}

/** Positive east of Greenwich. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const { untils, offsets } = getZone(timeZone);
  return 0 - Math.round(offsets[findUpperBound(untils, instant)] * MINUTE_MS);
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  return instant + getUtcOffsetMs(instant, timeZone);
}

/** A repeated local time resolves to its first occurrence; a skipped one moves forward. */
export function toInstant(wallClock: WallClock, timeZone: string): Instant {
  const offsetBefore = getUtcOffsetMs(wallClock - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClock + DAY_MS, timeZone);
  const instantBefore = wallClock - offsetBefore;
  if (offsetBefore === offsetAfter || getUtcOffsetMs(instantBefore, timeZone) === offsetBefore) {
    return instantBefore;
  }
  const instantAfter = wallClock - offsetAfter;
  return getUtcOffsetMs(instantAfter, timeZone) === offsetAfter ? instantAfter : instantBefore;
}
