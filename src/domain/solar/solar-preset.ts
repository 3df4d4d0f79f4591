import type { Contract } from '../billing/contract';
import { findMeter, type Household } from '../household';
import { listActiveMeters } from '../meters/arrangement';
import { createMeter, type CountedFlow, type Meter } from '../meters/meter';
import { createVirtualSource } from '../meters/virtual-source';
import type { DecimalString } from '../numbers/micros';
import { getNextSortIndex } from '../records';
import type { Instant } from '../time/time-range';
import { getMeterFlow, listRedirectedContracts } from './meter-flow';
import { findSolarSystem } from './solar-system';

export const SOURCE_ROLES = ['import', 'export', 'generation'] as const;
export type SourceRole = (typeof SOURCE_ROLES)[number];

const SOLAR_ROLES = [...SOURCE_ROLES, 'ownUse', 'houseUse'] as const;
export type SolarRole = (typeof SOLAR_ROLES)[number];

const FLOW_BY_ROLE: Record<SourceRole, CountedFlow> = {
  import: 'consumption',
  export: 'export',
  generation: 'generation',
};

export const STYLE_BY_ROLE: Record<SolarRole, Pick<Meter, 'color' | 'icon'>> = {
  import: { color: '#4263eb', icon: 'plug' },
  export: { color: '#15a0bf', icon: 'utility-pole' },
  generation: { color: '#e09b00', icon: 'solar-panel' },
  ownUse: { color: '#66a80f', icon: 'sun' },
  houseUse: { color: '#7048e8', icon: 'house' },
};

export interface SourceChoice {
  /** Null creates a meter. */
  meterId: string | null;
  /** Null keeps the meter's price. */
  pricePerUnit: DecimalString | null;
}

export interface SolarPresetRequest {
  choices: Record<SourceRole, SourceChoice>;
  getName: (role: SolarRole) => string;
  createId: () => string;
  now: Instant;
}

export interface SolarPresetRecords {
  meters: Record<SolarRole, Meter>;
  contracts: Contract[];
}

/** Lists the meters that can take `role`. A virtual meter must already have the role's flow. */
export function listCandidateMeters(household: Household, role: SourceRole): Meter[] {
  return listActiveMeters(household).filter(
    (meter) =>
      meter.kind === 'electricity' &&
      meter.unit.toLowerCase() === 'kwh' &&
      (meter.mode !== 'virtual' || getMeterFlow(household, meter) === FLOW_BY_ROLE[role]) &&
      !findSolarSystem(household, meter.id),
  );
}

export function suggestSourceMeter(household: Household, role: SourceRole): Meter | undefined {
  return listCandidateMeters(household, role).find(
    (meter) => getMeterFlow(household, meter) === FLOW_BY_ROLE[role],
  );
}

/** Returns the records to save. New meters join the group of the import meter. */
export function applySolarPreset(
  household: Household,
  { choices, getName, createId, now }: SolarPresetRequest,
): SolarPresetRecords {
  const findChosenMeter = (role: SourceRole): Meter | undefined => {
    const { meterId } = choices[role];
    return meterId === null ? undefined : findMeter(household, meterId);
  };
  const createRoleMeter = (role: SolarRole, fields: Partial<Meter> = {}): Meter =>
    createMeter({
      id: createId(),
      name: getName(role),
      kind: 'electricity',
      createdAt: now,
      groupId: findChosenMeter('import')?.groupId ?? null,
      sortIndex: getNextSortIndex(household.meters) + SOLAR_ROLES.indexOf(role),
      ...STYLE_BY_ROLE[role],
      ...fields,
    });

  const sourceMeters = SOURCE_ROLES.map((role): Meter => {
    const meter = findChosenMeter(role) ?? createRoleMeter(role);
    const pricePerUnit = choices[role].pricePerUnit ?? meter.pricePerUnit;
    return { ...meter, pricePerUnit, flow: FLOW_BY_ROLE[role] };
  });
  const [imported, exported, generation] = sourceMeters;
  const ownUse = createRoleMeter('ownUse', {
    mode: 'virtual',
    sources: [createVirtualSource(generation.id), createVirtualSource(exported.id, { sign: -1 })],
  });
  const houseUse = createRoleMeter('houseUse', {
    mode: 'virtual',
    sources: [createVirtualSource(ownUse.id), createVirtualSource(imported.id)],
  });
  return {
    meters: { import: imported, export: exported, generation, ownUse, houseUse },
    contracts: sourceMeters.flatMap((meter) => listRedirectedContracts(household, meter)),
  };
}
