import { pairs, sum } from 'd3-array';
import fc from 'fast-check';

import { buildHousehold, buildMeter } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { generateReadings } from '../../../test/support/reading-arbitraries';
import { toUnits } from '../numbers/micros';
import type { Reading } from '../readings/reading';
import { listPeriods } from '../time/periods';
import { getCurveRange, measureUse } from './curve';
import { getMeterCurve } from './meter-curve';

const meter = buildMeter('Power');
const buildCurve = (readings: Reading[]) => getMeterCurve(buildHousehold({ readings }), meter);
const subtractEnds = (readings: Reading[]) =>
  toUnits(readings.at(-1)!.valueMicros - readings[0].valueMicros);

test('the calendar periods of any unit and zone sum to the whole', () => {
  const units = fc.constantFrom('day', 'week', 'month', 'quarter', 'year');
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(generateReadings(meter.id), units, zones, (readings, unit, zone) => {
      const curve = buildCurve(readings);
      const periods = listPeriods(getCurveRange(curve)!, unit, zone);
      expect(sum(periods, (period) => measureUse(curve, period).amount)).toBeCloseTo(
        subtractEnds(readings),
        6,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the parts of a split at arbitrary instants sum to the whole', () => {
  fc.assert(
    fc.property(
      generateReadings(meter.id),
      fc.array(fc.double({ min: 0, max: 1, noNaN: true })),
      (readings, fractions) => {
        const curve = buildCurve(readings);
        const { start, end } = getCurveRange(curve)!;
        const edges = [0, ...fractions, 1]
          .sort((first, second) => first - second)
          .map((fraction) => start + Math.round(fraction * (end - start)));
        const total = sum(
          pairs(edges),
          ([from, to]) => measureUse(curve, { start: from, end: to }).amount,
        );
        expect(total).toBeCloseTo(subtractEnds(readings), 6);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
