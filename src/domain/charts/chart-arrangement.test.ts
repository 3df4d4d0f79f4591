import { listArrangedCharts, listVisibleCharts, moveChart } from './chart-arrangement';

test('the catalog has 24 charts, whatever else a newer device has stored', () => {
  expect(
    listArrangedCharts([{ id: 'unknownChart', title: null, visible: true, sortIndex: 0 }]),
  ).toHaveLength(24);
});

test('a week starts with the consumption per day', () => {
  expect(listVisibleCharts([], 'week')[0].id).toBe('consumptionPerDay');
});

test("the user's own order applies to a week too", () => {
  const charts = listArrangedCharts([]);
  expect(listVisibleCharts(moveChart(charts, 3, 0), 'week')[0].id).toBe(charts[3].id);
});
