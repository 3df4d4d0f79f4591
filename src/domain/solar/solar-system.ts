import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { sortRecords } from '../records';
import { getMeterFlow, listSignedSources } from './meter-flow';

/** Not stored: it is recognized from the virtual meters' sources, so no edit can leave it stale. */
export interface SolarSystem {
  /** `ownUse` + `importMeters`. */
  houseUse: Meter;
  /** `generationMeters` − `exportMeters`. */
  ownUse: Meter;
  importMeters: Meter[];
  exportMeters: Meter[];
  generationMeters: Meter[];
}

/** Returns null unless `houseUse` adds one meter of own use to meters of consumption. */
export function resolveSolarSystem(household: Household, houseUse: Meter): SolarSystem | null {
  const sources = listSignedSources(household, houseUse, 1);
  const ownUse = sources.find((meter) => getMeterFlow(household, meter) === 'ownUse');
  const importMeters = sources.filter((meter) => getMeterFlow(household, meter) === 'consumption');
  if (!ownUse || importMeters.length === 0 || houseUse.sources.length > importMeters.length + 1)
    return null;
  return {
    houseUse,
    ownUse,
    importMeters,
    exportMeters: listSignedSources(household, ownUse, -1),
    generationMeters: listSignedSources(household, ownUse, 1),
  };
}

export function listSourceMeters(system: SolarSystem): Meter[] {
  return [...system.importMeters, ...system.exportMeters, ...system.generationMeters];
}

function listSystemMeters(system: SolarSystem): Meter[] {
  return [...listSourceMeters(system), system.ownUse, system.houseUse];
}

export function listSolarSystems(household: Household): SolarSystem[] {
  return sortRecords(household.meters.filter(({ mode }) => mode === 'virtual')).flatMap(
    (meter) => resolveSolarSystem(household, meter) ?? [],
  );
}

/** Returns the system that the meter is a part of. */
export function findSolarSystem(household: Household, meterId: string): SolarSystem | undefined {
  return listSolarSystems(household).find((system) =>
    listSystemMeters(system).some(({ id }) => id === meterId),
  );
}
