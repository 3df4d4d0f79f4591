import { GRACE_PERIOD_MS, isWithinGracePeriod } from './grace-period';

test.each([
  [-1, false],
  [0, true],
  [GRACE_PERIOD_MS, true],
  [GRACE_PERIOD_MS + 1, false],
])('after %i ms, isWithinGracePeriod returns %s', (elapsedMs, expected) => {
  expect(isWithinGracePeriod(1000, 1000 + elapsedMs)).toBe(expected);
});
