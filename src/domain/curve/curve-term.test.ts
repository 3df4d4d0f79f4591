import { pairs, sort, sum } from 'd3-array';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { combineCurves, sumCurves } from './combine-curves';
import { listCommonRanges } from './covered-ranges';
import { measureUse } from './curve';
import { buildCurve } from './curve-builder';
import { measureTerm } from './curve-term';
import { spliceCurves } from './splice-curves';

const MAX_EDGE_COUNT = 8;
const instants = fc.nat(30);
const edgeLists = fc
  .uniqueArray(instants, { maxLength: MAX_EDGE_COUNT })
  .map((edges) => sort(edges));
const segmentLists = fc.array(fc.constantFrom(NaN, 0, 1e6, 5e6, 7e6, -2e6), {
  minLength: MAX_EDGE_COUNT,
});
const curves = fc.tuple(edgeLists, segmentLists).map((input) => buildCurve(...input));
const ranges = fc
  .tuple(instants, fc.integer({ min: 1, max: 8 }))
  .map(([start, duration]) => ({ start, end: start + duration }));

test('measuring a term equals measuring its combined curve', () => {
  const property = fc.property(curves, instants, ranges, (curve, from, range) => {
    const weights = [
      { from: -Infinity, weight: 2 },
      { from, weight: 3 },
    ];
    const term = { curve, weights, zeroBefore: -Infinity };
    const { amount, coverage } = measureUse(combineCurves([term]), range);
    expect(measureTerm(term, range)).toEqual(
      coverage === 'complete' ? expect.closeTo(amount, 9) : NaN,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the common ranges of two curves cover as much time as their sum', () => {
  const property = fc.property(fc.tuple(curves, curves), ranges, (summands, range) => {
    expect(sum(listCommonRanges(summands, range), ({ start, end }) => end - start)).toBe(
      measureUse(sumCurves(summands), range).coveredMs,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('splicing the parts of a curve restores it', () => {
  const property = fc.property(curves, edgeLists, ranges, (curve, cuts, range) => {
    const parts = pairs([-Infinity, ...cuts, Infinity], (start, end) => ({
      curve,
      range: { start, end },
    }));
    const expected = measureUse(curve, range);
    expect(measureUse(spliceCurves(parts), range)).toEqual({
      ...expected,
      amount: expect.closeTo(expected.amount, 9),
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
