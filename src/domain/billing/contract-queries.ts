import { sort } from 'd3-array';

import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import type { LocalDate } from '../time/local-date';
import type { Contract } from './contract';

type ContractList = Pick<Household, 'contracts'>;

/** Oldest first. */
export function listContracts(household: ContractList, meterId: string): Contract[] {
  return sort(
    household.contracts.filter((contract) => contract.meterId === meterId),
    (contract) => `${contract.startsOn} ${contract.id}`,
  );
}

export function hasEnded(contract: Pick<Contract, 'endsOn'>, date: LocalDate): boolean {
  return contract.endsOn !== null && contract.endsOn < date;
}

export function isInForce(contract: Contract, date: LocalDate): boolean {
  return contract.startsOn <= date && !hasEnded(contract, date);
}

/** Returns the meter's contract that started last by `today`, or else its first future one. */
export function findCurrentContract(
  household: ContractList,
  meterId: string,
  today: LocalDate,
): Contract | undefined {
  const contracts = listContracts(household, meterId);
  return contracts.findLast((contract) => contract.startsOn <= today) ?? contracts.at(0);
}

/** Returns another contract of the same meter that shares a day with `contract`. */
export function findOverlappingContract(
  household: ContractList,
  contract: Pick<Contract, 'id' | 'meterId' | 'startsOn' | 'endsOn'>,
): Contract | undefined {
  return listContracts(household, contract.meterId).find(
    (other) =>
      other.id !== contract.id &&
      !hasEnded(other, contract.startsOn) &&
      !hasEnded(contract, other.startsOn),
  );
}

export function getBilledUnit(contract: Contract, meter: Meter): string {
  return contract.conversion?.unit ?? meter.unit;
}
