import { buildExactDecimalsFixture } from '../../../test/support/export-fixture';
import {
  BERLIN,
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { DEFAULT_EXPORT_OPTIONS, findExportProblem } from './export-options';
import { ALL_TIME, resolveRange } from './export-scope';

const csvOptions = { ...DEFAULT_EXPORT_OPTIONS, format: 'csv' } as const;

test.each([
  ['thisYear', '2025-01-01', '2026-01-01'],
  ['lastYear', '2024-01-01', '2025-01-01'],
  ['twelveMonths', '2024-07-26', '2025-07-26'],
  ['custom', '2025-03-01', '2025-04-01'],
] as const)('the preset %s runs from %s up to %s', (rangePreset, start, end) => {
  const selection = { rangePreset, firstDay: '2025-03-01', lastDay: '2025-03-31' };
  expect(resolveRange(selection, '2025-07-25', BERLIN)).toEqual({
    start: parseLocal(start),
    end: parseLocal(end),
  });
});

test('a virtual meter has no readings file', () => {
  const household = buildHousehold(buildExactDecimalsFixture());
  const meters = household.meters.filter(({ mode }) => mode === 'virtual');
  expect(findExportProblem({ household, meters, range: ALL_TIME }, csvOptions)).toBe('onlyVirtual');
});

test('a single reading has no analysis', () => {
  const meters = [buildMeter('Power')];
  const household = buildHousehold({
    meters,
    readings: buildReadings(meters[0], { '2025-01-01': 1 }),
  });
  const options = { ...csvOptions, csvContent: 'analysis' } as const;
  expect(findExportProblem({ household, meters, range: ALL_TIME }, options)).toBe('noUse');
});
