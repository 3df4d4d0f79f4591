import type { Contract } from '../billing/contract';
import { isInForce, listContracts } from '../billing/contract-queries';
import type { Household } from '../household';
import { listActiveMeters } from '../meters/arrangement';
import type { Meter } from '../meters/meter';
import { listRealMeters } from '../meters/meter-graph';
import type { LocalDate } from '../time/local-date';

/** The records that moving out changes, as they are before it. */
export interface MoveOutPlan {
  /** The contracts' last day. */
  date: LocalDate;
  contractsToEnd: Contract[];
  metersToArchive: Meter[];
  /** These start after `date`, so they cannot end on it, and stay unchanged. */
  laterContracts: Contract[];
}

export interface MoveOutChanges {
  contracts: Contract[];
  meters: Meter[];
}

/** Selects a virtual meter by its sources instead of its group: it moves if all of them do. */
function listMovedMeters(household: Household, meters: readonly Meter[]): Meter[] {
  // A vehicle stays with its owner.
  const meterIds = new Set(meters.filter(({ mode }) => mode !== 'vehicle').map(({ id }) => id));
  return listActiveMeters(household).filter((meter) => {
    const activeSources = listRealMeters(household, [meter]).filter(({ archived }) => !archived);
    return activeSources.length > 0
      ? activeSources.every(({ id }) => meterIds.has(id))
      : meterIds.has(meter.id);
  });
}

/** Archives nothing before `date`, because the meters still have to be read. */
export function planMoveOut(
  household: Household,
  meters: readonly Meter[],
  { date, today }: { date: LocalDate; today: LocalDate },
): MoveOutPlan {
  const movedMeters = listMovedMeters(household, meters);
  const contracts = movedMeters.flatMap(({ id }) => listContracts(household, id));
  return {
    date,
    contractsToEnd: contracts.filter(
      (contract) => isInForce(contract, date) && contract.endsOn !== date,
    ),
    metersToArchive: date <= today ? movedMeters : [],
    laterContracts: contracts.filter(({ startsOn }) => startsOn > date),
  };
}

/** Starts from the current records, so that edits and deletions since the plan are kept. */
function updateRecords<Item extends { id: string }>(
  currentRecords: readonly Item[],
  plannedRecords: readonly Item[],
  getFields: (planned: Item) => Partial<Item>,
): Item[] {
  return plannedRecords.flatMap((planned) => {
    const current = currentRecords.find(({ id }) => id === planned.id);
    return current ? [{ ...current, ...getFields(planned) }] : [];
  });
}

export function applyMoveOut(household: Household, plan: MoveOutPlan): MoveOutChanges {
  return {
    contracts: updateRecords(household.contracts, plan.contractsToEnd, () => ({
      endsOn: plan.date,
    })),
    meters: updateRecords(household.meters, plan.metersToArchive, () => ({ archived: true })),
  };
}

export function revertMoveOut(household: Household, plan: MoveOutPlan): MoveOutChanges {
  return {
    contracts: updateRecords(household.contracts, plan.contractsToEnd, ({ endsOn }) => ({
      endsOn,
    })),
    meters: updateRecords(household.meters, plan.metersToArchive, () => ({ archived: false })),
  };
}
