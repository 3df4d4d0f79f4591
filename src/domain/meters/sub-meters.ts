import type { Household } from '../household';
import { getMeterFlow } from '../solar/meter-flow';
import type { Meter } from './meter';

function isPlainDifference({ sources }: Meter, mainMeter: Meter, subMeter: Meter): boolean {
  const addedSources = sources.filter(({ sign }) => sign > 0);
  return (
    addedSources.length === 1 &&
    addedSources[0].meterId === mainMeter.id &&
    sources.some(({ meterId, sign }) => sign < 0 && meterId === subMeter.id) &&
    sources.every(({ factors, tariff }) => factors.length === 0 && tariff === null)
  );
}

/**
 * Tells whether a virtual "main minus sub-meter" subtracts `meter` from one of `mainMeters`.
 * Import minus export has the same form, so the two must also measure the same flow.
 */
export function isSubMeter(
  household: Household,
  meter: Meter,
  mainMeters: readonly Meter[],
): boolean {
  return mainMeters.some(
    (mainMeter) =>
      mainMeter !== meter &&
      household.meters.some((candidate) => isPlainDifference(candidate, mainMeter, meter)) &&
      getMeterFlow(household, mainMeter) === getMeterFlow(household, meter),
  );
}

/** Drops the sub-meters of other `meters`, unless contradictory differences would leave none. */
export function dropSubMeters(household: Household, meters: readonly Meter[]): readonly Meter[] {
  const mainMeters = meters.filter((meter) => !isSubMeter(household, meter, meters));
  return mainMeters.length > 0 ? mainMeters : meters;
}
