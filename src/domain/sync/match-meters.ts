import { findMeter } from '../household';
import type { Meter } from '../meters/meter';
import type { Collections } from '../records';
import { getReadingUnit } from '../tanks/tank-settings';

/** Two meters with different ids that may be the same physical meter. */
export interface MeterMatch {
  local: Meter;
  remote: Meter;
  /** True if they share a serial or a name, and false if only their type is the same. */
  isLikely: boolean;
}

export function isSameLabel(first: string, second: string): boolean {
  const normalizeText = (text: string): string =>
    text.normalize().toLowerCase().replace(/[\s-]/g, '');
  return normalizeText(first) === normalizeText(second);
}

function hasSameSerial(local: Meter, remote: Meter): boolean {
  return (
    local.serial !== null && remote.serial !== null && isSameLabel(local.serial, remote.serial)
  );
}

function hasSameName(local: Meter, remote: Meter): boolean {
  return isSameLabel(local.name, remote.name);
}

function areCompatible(local: Meter, remote: Meter): boolean {
  return (
    local.kind === remote.kind &&
    local.mode === remote.mode &&
    local.hasTariffs === remote.hasTariffs &&
    isSameLabel(local.unit, remote.unit) &&
    isSameLabel(getReadingUnit(local), getReadingUnit(remote)) &&
    local.distanceUnit === remote.distanceUnit &&
    (local.serial === null || remote.serial === null || hasSameSerial(local, remote))
  );
}

/** Each meter is in at most one match. Meters with the same id are one meter already. */
export function matchMeters(
  local: Pick<Collections, 'meters'>,
  remote: Pick<Collections, 'meters'>,
): MeterMatch[] {
  const unmatchedLocal = new Set(local.meters.filter(({ id }) => !findMeter(remote, id)));
  const unmatchedRemote = new Set(remote.meters.filter(({ id }) => !findMeter(local, id)));
  const isOnlyCandidate = (localMeter: Meter, remoteMeter: Meter): boolean =>
    [...unmatchedLocal].filter((meter) => areCompatible(meter, remoteMeter)).length === 1 &&
    [...unmatchedRemote].filter((meter) => areCompatible(localMeter, meter)).length === 1;

  const matches: MeterMatch[] = [];
  for (const isMatch of [hasSameSerial, hasSameName, isOnlyCandidate]) {
    for (const localMeter of [...unmatchedLocal]) {
      const remoteMeter = [...unmatchedRemote].find(
        (meter) => areCompatible(localMeter, meter) && isMatch(localMeter, meter),
      );
      if (!remoteMeter) continue;
      matches.push({
        local: localMeter,
        remote: remoteMeter,
        isLikely: isMatch !== isOnlyCandidate,
      });
      unmatchedLocal.delete(localMeter);
      unmatchedRemote.delete(remoteMeter);
    }
  }
  return matches;
}
