import { BERLIN, parseLocal } from '../../../test/support/household-fixture';
import {
  createCustomInterval,
  getDefaultInterval,
  resolveInterval,
  stepInterval,
  type ChartInterval,
} from './chart-interval';

const dataRange = { start: parseLocal('2023-05-10'), end: parseLocal('2025-01-08') };

function listEndDays(interval: ChartInterval) {
  const { firstDay, lastDay } = createCustomInterval(
    resolveInterval(interval, dataRange, BERLIN),
    BERLIN,
  );
  return [firstDay, lastDay];
}

test('a year that has barely begun opens on the year before', () => {
  expect(listEndDays({ type: 'year', anchor: null })).toEqual(['2024-01-01', '2024-12-31']);
});

test('a step forward reaches the year that has barely begun', () => {
  const next = stepInterval({ type: 'year', anchor: null }, 1, dataRange, BERLIN)!;
  expect(listEndDays(next)).toEqual(['2025-01-01', '2025-12-31']);
});

test('there is no step beyond the data', () => {
  expect(
    stepInterval({ type: 'quarter', anchor: dataRange.start }, -1, dataRange, BERLIN),
  ).toBeNull();
});

test("another meter's anchor moves to the nearest period with data", () => {
  expect(listEndDays({ type: 'month', anchor: parseLocal('2019-01-01') })).toEqual([
    '2023-05-01',
    '2023-05-31',
  ]);
});

test.each([
  ['days', '2024-03-11', '2024-03-20', ['2024-03-01', '2024-03-10']],
  ['months', '2024-03-01', '2024-04-30', ['2024-01-01', '2024-02-29']],
])('a custom range of %s steps by its own length', (_, firstDay, lastDay, expected) => {
  expect(
    listEndDays(stepInterval({ type: 'custom', firstDay, lastDay }, -1, dataRange, BERLIN)!),
  ).toEqual(expected);
});

test('less than a year of data is shown whole by default', () => {
  expect(getDefaultInterval({ start: parseLocal('2024-12-03'), end: dataRange.end })).toEqual({
    type: 'all',
  });
});
