import { pairs } from 'd3-array';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { measureUse } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
import { QUALITY } from './chart-data';
import { measurePeriods } from './measure-periods';

const segmentArbitrary = fc.record({
  gapMs: fc.constantFrom(0, 0, 7),
  durationMs: fc.integer({ min: 1, max: 20 }),
  useMicros: fc.integer({ min: -1000, max: 1_000_000 }),
});

const curveArbitrary = fc.array(segmentArbitrary, { maxLength: 12 }).map((segments) => {
  const builder = new CurveBuilder();
  let end = 10;
  for (const { gapMs, durationMs, useMicros } of segments) {
    const start = end + gapMs;
    end = start + durationMs;
    builder.addSegment(start, end, useMicros);
  }
  return builder.toCurve();
});

const edgesArbitrary = fc
  .uniqueArray(fc.nat(150), { minLength: 2, maxLength: 40, size: 'max' })
  .map((edges) => new Float64Array(edges).sort());

test('measuring all periods at once equals measureUse for each', () => {
  fc.assert(
    fc.property(curveArbitrary, edgesArbitrary, (curve, edges) => {
      const qualities = new Uint8Array(edges.length - 1);
      const values = measurePeriods(curve, edges, qualities);
      const uses = pairs(edges).map(([start, end]) => measureUse(curve, { start, end }));
      expect([...values]).toEqual(uses.map((use) => (use.coverage === 'none' ? NaN : use.amount)));
      expect([...qualities]).toEqual(
        uses.map((use) => (use.coverage === 'complete' ? QUALITY.measured : QUALITY.partial)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
