import { exportFixture } from '../../../../test/support/export-fixture';
import {
  buildTank,
  CAR_WITH_PARTIAL_FILL,
  REFILLED_TANK,
} from '../../../../test/support/fuel-fixture';
import { buildReadings } from '../../../../test/support/household-fixture';
import { readPdf } from '../../../../test/support/read-pdf';
import { toMicros } from '../../../domain/numbers/micros';

async function readReport(...parameters: Parameters<typeof exportFixture>) {
  const { bytes } = await exportFixture(...parameters);
  return readPdf(bytes).text.replace(/\s+/g, ' ');
}

test("a tank's report has levels in per cent, and use and deliveries in litres", async () => {
  const tank = buildTank({ isGaugeInPercent: true, capacityMicros: toMicros(5000) });
  const readings = buildReadings(tank, { '2025-01-01': 48, '2025-03-02': 70 });
  const text = await readReport({ ...REFILLED_TANK, meters: [tank], readings });
  expect(text).toContain('70 % 900 l');
  expect(text).toContain('21 Jan 2025 2,000 l €2,310.00');
});

test("a car's report has its fill-ups and its cost by distance", async () => {
  const text = await readReport(CAR_WITH_PARTIAL_FILL, { language: 'de' });
  expect(text).toContain('50.900 km 38,5 l 65,45 € 6,5 l/100 km');
  expect(text).toContain('11,16 €');
});

test('a report without costs has no prices of fill-ups', async () => {
  expect(await readReport(CAR_WITH_PARTIAL_FILL, { includesCosts: false })).not.toContain('€');
});
