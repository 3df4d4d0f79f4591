import {
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import type { Reading } from '../readings/reading';
import type { Meter } from './meter';
import { findMeterProblem } from './meter-problem';

const meter = buildMeter('Meter');
const purchase = {
  id: 'purchase',
  meterId: meter.id,
  purchasedAt: 0,
  amountMicros: 1,
  cost: null,
  note: null,
};

function buildEntry(fields: Partial<Reading> = {}) {
  return { readings: buildReadings(meter, { '2025-01-01': 100 }, fields) };
}

describe.each<[string, HouseholdFixture, Partial<Meter>, Partial<Meter>]>([
  ['a single-tariff reading', buildEntry(), {}, { hasTariffs: true }],
  ['a high-tariff reading', buildEntry({ tariff: 'high' }), { hasTariffs: true }, {}],
  ['a counter reading', buildEntry(), {}, { mode: 'usage' }],
  ['a usage entry', buildEntry({ endsAt: parseLocal('2025-02-01') }), { mode: 'usage' }, {}],
  ['a level', buildEntry(), { mode: 'tank' }, { mode: 'vehicle' }],
  ['a delivery', { deliveries: [purchase] }, { mode: 'tank' }, {}],
  [
    'a fill-up',
    { fillUps: [{ ...purchase, odometerMicros: 0, isFull: true, followsMissed: false }] },
    { mode: 'vehicle' },
    { mode: 'tank' },
  ],
])('%s', (_, entries, originalSettings, changedSettings) => {
  const findProblem = (settings: Partial<Meter>) =>
    findMeterProblem(buildHousehold(entries), { ...meter, ...settings });

  test('is no problem under the settings that it was entered with', () => {
    expect(findProblem(originalSettings)).toBeNull();
  });

  test('is flagged after another device changed the settings', () => {
    expect(findProblem(changedSettings)).toEqual({ type: 'mismatchedEntries' });
  });
});
