import {
  buildBillingFixture,
  buildContract,
  buildYearFixture,
} from '../../../test/support/billing-fixture';
import { buildHousehold } from '../../../test/support/household-fixture';
import { calculateAwaitedBalance } from './awaited-balance';

const REFUND = 12 * 50 - (1400 * 0.3 + 12 * 10);
const fixture = buildYearFixture(1400);

test.each([
  { today: '2025-12-31', expected: null },
  { today: '2026-01-01', expected: REFUND },
  { today: '2026-02-11', expected: REFUND },
  { today: '2026-02-12', expected: null },
])(
  'a contract that ends with 2025 has the awaited balance $expected on $today',
  ({ today, expected }) => {
    expect(calculateAwaitedBalance(buildHousehold(fixture), today)).toBe(expected);
  },
);

test('the previous period of a running contract is awaited', () => {
  const household = buildHousehold(buildYearFixture(1400, { endsOn: null }));
  expect(calculateAwaitedBalance(household, '2026-01-10')).toBe(REFUND);
});

test('a contract that is followed by another is awaited', () => {
  const successor = buildContract(fixture.meters[0], {
    id: 'successor',
    startsOn: '2026-01-01',
    endsOn: null,
  });
  const household = buildHousehold({ ...fixture, contracts: [...fixture.contracts, successor] });
  expect(calculateAwaitedBalance(household, '2026-01-10')).toBe(REFUND);
});

test('the final bill of an archived meter is awaited', () => {
  const household = buildHousehold({
    ...fixture,
    meters: [{ ...fixture.meters[0], archived: true }],
  });
  expect(calculateAwaitedBalance(household, '2026-01-10')).toBe(REFUND);
});

test('a period that ended before the first reading is not awaited', () => {
  const household = buildHousehold(buildBillingFixture({ '2026-01-02': 0, '2026-02-10': 150 }));
  expect(calculateAwaitedBalance(household, '2026-02-10')).toBeNull();
});
