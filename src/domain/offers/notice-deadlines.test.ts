import { buildContract } from '../../../test/support/billing-fixture';
import {
  BERLIN,
  buildHousehold,
  buildMeter,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import type { Meter } from '../meters/meter';
import { listApproachingDeadlines, planDeadlineNotifications } from './notice-deadlines';
import { getNoticeDeadline } from './notice-period';

/** The deadline is 30 November 2025. */
function buildOpenContract(meter: Meter) {
  return buildContract(meter, {
    endsOn: null,
    noticePeriod: { termEndsOn: '2025-12-31', duration: 'P1M' },
  });
}

const power = buildMeter('Power');
const contract = buildOpenContract(power);

function listDeadlines(today: string, overrides: HouseholdFixture = {}) {
  return listApproachingDeadlines(
    buildHousehold({ meters: [power], contracts: [contract], ...overrides }),
    today,
  );
}

function planNotifications(meters: Meter[], now: string) {
  const household = buildHousehold({ meters, contracts: meters.map(buildOpenContract) });
  return planDeadlineNotifications(household, parseLocal(now), BERLIN);
}

test.each([
  ['2025-12-31', 'P1M', '2025-11-30'],
  ['2025-02-28', 'P1M', '2025-01-31'],
  ['2024-05-31', 'P3M', '2024-02-29'],
  ['2025-08-14', 'P1M', '2025-07-14'],
  ['2025-12-31', 'P6W', '2025-11-19'],
] as const)(
  'a term to %s with a notice of %s has the deadline %s',
  (termEndsOn, duration, expected) => {
    expect(getNoticeDeadline({ termEndsOn, duration })).toBe(expected);
  },
);

test.each([
  ['2025-11-01', 0],
  ['2025-11-02', 1],
  ['2025-11-30', 1],
  ['2025-12-01', 0],
])('on %s the count of approaching deadlines is %d', (today, expectedCount) => {
  expect(listDeadlines(today)).toHaveLength(expectedCount);
});

test.each([
  ['an archived meter', { meters: [{ ...power, archived: true }] }],
  ['a contract that ends before its term', { contracts: [{ ...contract, endsOn: '2025-12-15' }] }],
  [
    'a contract with a successor',
    {
      contracts: [
        contract,
        buildContract(power, { id: 'next', startsOn: '2026-01-01', endsOn: null }),
      ],
    },
  ],
])('%s has no reminder', (_, overrides) => {
  expect(listDeadlines('2025-11-20', overrides)).toEqual([]);
});

describe('a dismissal', () => {
  const dismissals = [listDeadlines('2025-11-20')[0].dismissal];

  test('ends the reminder', () => {
    expect(listDeadlines('2025-11-20', { dismissals })).toEqual([]);
  });

  test('does not apply to the next term', () => {
    const noticePeriod = { termEndsOn: '2026-12-31', duration: 'P1M' } as const;
    expect(
      listDeadlines('2026-11-20', { dismissals, contracts: [{ ...contract, noticePeriod }] }),
    ).toHaveLength(1);
  });
});

test('only future notifications are planned', () => {
  expect(planNotifications([power], '2025-11-10').map(({ firesAt }) => firesAt)).toEqual([
    parseLocal('2025-11-23 09:00'),
    parseLocal('2025-11-29 09:00'),
  ]);
});

test('many contracts take at most ten pending notifications', () => {
  const meters = [...'ABCDEF'].map((name) => buildMeter(name));
  expect(planNotifications(meters, '2025-07-01')).toHaveLength(10);
});
