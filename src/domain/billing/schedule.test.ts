import fc from 'fast-check';

import { buildContract } from '../../../test/support/billing-fixture';
import { BERLIN, buildMeter } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { addDays } from '../time/local-date';
import { changeAdvance, findNextDueDate, listAdvances } from './advances';
import { getBillingPeriod, listBillingPeriods } from './billing-periods';
import type { Contract } from './contract';
import { findOverlappingContract } from './contract-queries';

const meter = buildMeter('Power');

function describePeriods(fields: Partial<Contract>, today: string) {
  return listBillingPeriods(buildContract(meter, fields), today, BERLIN).map(
    ({ firstDay, lastDay }) => `${firstDay} ${lastDay}`,
  );
}

function listFirstAdvances(contract: Contract) {
  return listAdvances(contract, getBillingPeriod(contract, 0, BERLIN));
}

test('billing years repeat up to today without an end date', () => {
  expect(describePeriods({ startsOn: '2024-03-15', endsOn: null }, '2025-03-15')).toEqual([
    '2024-03-15 2025-03-14',
    '2025-03-15 2026-03-14',
  ]);
});

test('an end date shortens the last period', () => {
  expect(describePeriods({ endsOn: '2026-04-30' }, '2030-01-01')).toEqual([
    '2025-01-01 2025-12-31',
    '2026-01-01 2026-04-30',
  ]);
});

test('a contract from 1 January to 1 January has one period', () => {
  expect(describePeriods({ endsOn: '2026-01-01' }, '2030-01-01')).toEqual([
    '2025-01-01 2026-01-01',
  ]);
});

test('a future contract has its first period', () => {
  expect(describePeriods({}, '2020-01-01')).toEqual(['2025-01-01 2025-12-31']);
});

test('a due day of 31 falls on the last day of shorter months', () => {
  const advances = listFirstAdvances(buildContract(meter, { dueDay: 31, endsOn: '2025-04-15' }));
  expect(advances.map(({ dueOn }) => dueOn)).toEqual(['2025-01-31', '2025-02-28', '2025-03-31']);
});

test('every billing year has exactly its number of advances', () => {
  const schedule = fc.record({
    startOffset: fc.nat(1500),
    dueDay: fc.integer({ min: 1, max: 31 }),
    advancesPerYear: fc.constantFrom(11, 12),
    periodIndex: fc.nat(5),
  });
  fc.assert(
    fc.property(schedule, ({ startOffset, periodIndex, ...fields }) => {
      const contract = buildContract(meter, {
        ...fields,
        startsOn: addDays('2023-01-01', startOffset),
        endsOn: null,
      });
      expect(listAdvances(contract, getBillingPeriod(contract, periodIndex, BERLIN))).toHaveLength(
        fields.advancesPerYear,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [{ dueDay: 15 }, '2025-03-14', '2025-03-15'],
  [{ dueDay: 15 }, '2025-03-15', '2025-04-15'],
  [{ endsOn: null, advancesPerYear: 11 }, '2025-12-20', '2026-02-01'],
  [{}, '2025-12-20', null],
])('the next due date of %j after %s is %s', (fields, today, expected) => {
  expect(findNextDueDate(buildContract(meter, fields), today)).toBe(expected);
});

test('changing the advance keeps earlier amounts and replaces later changes', () => {
  const contract = buildContract(meter, {
    endsOn: '2025-04-30',
    advanceChanges: [{ from: '2025-04-01', amount: '99' }],
  });
  expect(
    listFirstAdvances(changeAdvance(contract, '2025-03-01', '60')).map(({ amount }) => amount),
  ).toEqual([50, 50, 60, 60]);
});

test.each([
  [{ startsOn: '2025-12-31', endsOn: null }, true],
  [{ startsOn: '2024-01-01', endsOn: null }, true],
  [{ startsOn: '2026-01-01', endsOn: null }, false],
  [{ startsOn: '2024-01-01', endsOn: '2024-12-31' }, false],
  [{ meterId: 'Gas' }, false],
])('a contract with %j overlaps the year 2025: %s', (fields, expected) => {
  const candidate = buildContract(meter, { id: 'candidate', ...fields });
  expect(
    findOverlappingContract({ contracts: [buildContract(meter)] }, candidate) !== undefined,
  ).toBe(expected);
});
