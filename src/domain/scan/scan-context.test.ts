import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { getScanContext } from './scan-context';

const meter = buildMeter('Power', { serial: 'OLD' });
const readings = buildReadings(meter, { '2025-01-01': 1000, '2025-01-11': 1100 });
const now = parseLocal('2025-01-31');

test('a meter without readings has no previous value and no usual use', () => {
  const context = getScanContext(buildHousehold({ meters: [meter] }), meter, 'single', now);
  expect(context).toMatchObject({ previous: null, usualUse: null });
});

test('the usual use is the past rate over the time since the previous reading', () => {
  const context = getScanContext(
    buildHousehold({ meters: [meter], readings }),
    meter,
    'single',
    now,
  );
  expect(context.usualUse).toBeCloseTo(200);
});

test('after an exchange, the context describes the new counter', () => {
  const exchanges = [buildExchange(meter, '2025-01-21', { single: [1200, 5] }, 'NEW')];
  const household = buildHousehold({ meters: [meter], readings, exchanges });
  expect(getScanContext(household, meter, 'single', now)).toMatchObject({
    previous: 5,
    serial: 'NEW',
  });
});
