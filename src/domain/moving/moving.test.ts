import { buildContract } from '../../../test/support/billing-fixture';
import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { createVirtualSource } from '../meters/virtual-source';
import { listHandoverMeters } from './handover';
import { applyMoveOut, planMoveOut, revertMoveOut } from './move-out';

const DATE = '2025-06-30';
const DATES = { date: DATE, today: DATE };
const power = buildMeter('Power', { serial: 'A-1' });

function listHandover(fixture: HouseholdFixture) {
  const household = buildHousehold({ meters: [power], ...fixture });
  return listHandoverMeters(household, household.meters, DATE).map(({ serial, counters }) => ({
    serial,
    values: counters.map(({ reading }) => reading && reading.valueMicros / 1e6),
  }));
}

describe('the handover', () => {
  test('takes the last reading of the day', () => {
    const readings = buildReadings(power, {
      '2025-06-30 08:00': 10,
      '2025-06-30 23:59': 12,
      '2025-07-01': 13,
    });
    expect(listHandover({ readings })).toEqual([{ serial: 'A-1', values: [12] }]);
  });

  test('never interpolates between the readings around the day', () => {
    const readings = buildReadings(power, { '2025-06-29 23:59': 10, '2025-07-01': 20 });
    expect(listHandover({ readings })[0].values).toEqual([null]);
  });

  test('treats each tariff as its own counter', () => {
    const readings = buildReadings(power, { [DATE]: 10 }, { tariff: 'low' });
    const meters = [{ ...power, hasTariffs: true }];
    expect(listHandover({ meters, readings })[0].values).toEqual([null, 10]);
  });

  test('names the old counter if it was exchanged on a later day', () => {
    const exchanges = [buildExchange(power, '2025-07-01', { single: [11, 0] }, 'B-2')];
    expect(listHandover({ exchanges })[0].serial).toBe('A-1');
  });

  test('pairs the new serial with the new counter after an exchange on the day', () => {
    const readings = buildReadings(power, { '2025-06-30 08:00': 900 });
    const exchanges = [buildExchange(power, '2025-06-30 10:00', { single: [901, 2] }, 'B-2')];
    expect(listHandover({ readings, exchanges })).toEqual([{ serial: 'B-2', values: [2] }]);
  });

  test('does not take an amount of use for a reading', () => {
    const readings = buildReadings(power, { [DATE]: 8 }, { endsAt: parseLocal('2025-07-01') });
    const meters = [buildMeter('Power', { mode: 'usage' })];
    expect(listHandover({ meters, readings })[0].values).toEqual([null]);
  });

  test('omits virtual meters', () => {
    const meters = [power, buildVirtualMeter('Copy', [createVirtualSource(power.id)])];
    expect(listHandover({ meters })).toHaveLength(1);
  });
});

describe('moving out', () => {
  const current = buildContract(power, { id: 'current' });
  const household = buildHousehold({
    meters: [power],
    contracts: [
      buildContract(power, { id: 'past', startsOn: '2024-01-01', endsOn: '2024-12-31' }),
      current,
      buildContract(power, { id: 'later', startsOn: '2026-01-01', endsOn: null }),
    ],
  });
  const plan = planMoveOut(household, [power], DATES);

  test('ends only the contract that is in force on the day', () => {
    expect(applyMoveOut(household, plan).contracts).toEqual([{ ...current, endsOn: DATE }]);
  });

  test('reports a contract that starts later', () => {
    expect(plan.laterContracts.map(({ id }) => id)).toEqual(['later']);
  });

  test('archives nothing before the day', () => {
    const earlyPlan = planMoveOut(household, [power], { date: DATE, today: '2025-06-29' });
    expect(earlyPlan.metersToArchive).toEqual([]);
  });

  test('takes a virtual meter along only if all its sources move', () => {
    const copy = buildVirtualMeter('Copy', [createVirtualSource(power.id)]);
    const total = buildVirtualMeter('Total', [
      createVirtualSource(power.id),
      createVirtualSource('Cabin'),
    ]);
    const twoHomes = buildHousehold({ meters: [power, copy, total, buildMeter('Cabin')] });
    expect(planMoveOut(twoHomes, [power, total], DATES).metersToArchive).toEqual([copy, power]);
  });

  test('is undone without losing an edit made since', () => {
    const moved = applyMoveOut(household, plan);
    const edited = buildHousehold({ ...moved, meters: [{ ...moved.meters[0], name: 'Old flat' }] });
    expect(revertMoveOut(edited, plan)).toEqual({
      contracts: [current],
      meters: [{ ...power, name: 'Old flat' }],
    });
  });
});
