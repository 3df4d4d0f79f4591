import { buildHousehold, buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { getMeterCurve } from './meter-curve';
import { calculateTrend } from './trend';

const meter = buildMeter('Power');

function getTrend(valuesByTime: Record<string, number>) {
  return calculateTrend(
    getMeterCurve(buildHousehold({ readings: buildReadings(meter, valuesByTime) }), meter),
  );
}

test.each([
  { lastValue: 1640, recentAmount: 320, direction: 'up', change: 0.185 },
  { lastValue: 1563, recentAmount: 243, direction: 'down', change: -0.1 },
  { lastValue: 1592, recentAmount: 272, direction: 'level', change: 0.007 },
])(
  'case 32: $recentAmount against 270 is $direction',
  ({ lastValue, recentAmount, direction, change }) => {
    const trend = getTrend({
      '2025-05-01': 1000,
      '2025-05-21': 1200,
      '2025-06-15': 1400,
      '2025-07-05': lastValue,
    });
    expect(trend).toEqual({
      direction,
      recentAmount,
      earlierAmount: 270,
      change: expect.closeTo(change, 3),
    });
  },
);

test('case 32d: there is no trend while the earlier window is not covered', () => {
  expect(getTrend({ '2025-05-21': 1200, '2025-06-15': 1400, '2025-07-05': 1640 })).toBeNull();
});

test('a rise from no use has a direction but no percentage', () => {
  expect(getTrend({ '2025-07-01': 100, '2025-09-15': 100, '2025-10-01': 140 })).toMatchObject({
    direction: 'up',
    change: null,
  });
});
