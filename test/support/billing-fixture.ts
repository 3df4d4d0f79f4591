import { getBillingPeriod } from '../../src/domain/billing/billing-periods';
import { createContract, createPrices, type Contract } from '../../src/domain/billing/contract';
import { getStatement } from '../../src/domain/billing/statement';
import type { Meter } from '../../src/domain/meters/meter';
import {
  BERLIN,
  buildHousehold,
  buildMeter,
  buildReadings,
  type HouseholdFixture,
} from './household-fixture';

/** Defaults to the year 2025 at 0.30 a unit and 10.00 a month, with advances of 50.00. */
export function buildContract(meter: Meter, fields: Partial<Contract> = {}) {
  return createContract({
    id: `${meter.id}-contract`,
    meterId: meter.id,
    startsOn: '2025-01-01',
    endsOn: '2025-12-31',
    prices: createPrices('0.3', { basePrice: '10' }),
    advance: '50',
    ...fields,
  });
}

/** Builds one meter with its readings and one contract. */
export function buildBillingFixture(
  valuesByTime: Record<string, number>,
  contractFields: Partial<Contract> = {},
  { meter = buildMeter('Power'), timeZone = BERLIN } = {},
) {
  return {
    meters: [meter],
    readings: buildReadings(meter, valuesByTime, { timeZone }),
    contracts: [buildContract(meter, contractFields)],
  };
}

export function buildYearFixture(yearlyUse: number, contractFields: Partial<Contract> = {}) {
  return buildBillingFixture({ '2025-01-01': 0, '2026-01-01': yearlyUse }, contractFields);
}

/** Takes the fixture's first meter and first contract. */
export function buildSubject(fixture: HouseholdFixture, timeZone = BERLIN) {
  const household = buildHousehold(fixture, timeZone);
  return { household, meter: household.meters[0], contract: household.contracts[0] };
}

export function buildStatement(
  fixture: HouseholdFixture,
  { timeZone = BERLIN, periodIndex = 0 } = {},
) {
  const subject = buildSubject(fixture, timeZone);
  return getStatement(subject, getBillingPeriod(subject.contract, periodIndex, timeZone));
}
