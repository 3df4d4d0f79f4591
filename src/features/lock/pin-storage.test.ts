import { openNodeDatabase } from '../../../dev/node/node-sqlite';
import { openNodeStore } from '../../../dev/node/node-store';
import type { Store } from '../../db/store';
import { hashPin } from '../../domain/lock/pin';
import { DAY_MS } from '../../domain/time/time-range';
import { attemptPin, clampLockout, PIN_HASH_SETTING } from './pin-storage';

const PIN = '2468';
const NOW = Date.UTC(2025, 6, 25);

async function openStoreWithPin(connection = openNodeDatabase()) {
  const store = await openNodeStore(connection);
  await store.write((writer) => writer.setDeviceSetting(PIN_HASH_SETTING, hashPin(PIN, 'salt')));
  return store;
}

async function failAttempts(store: Store, attemptCount: number, now = NOW) {
  for (let index = 0; index < attemptCount; index++) await attemptPin(store, '0000', now);
}

test('the fifth attempt can succeed', async () => {
  const store = await openStoreWithPin();
  await failAttempts(store, 4);
  expect(await attemptPin(store, PIN, NOW)).toBe('correct');
});

test.each([
  [29_999, 'lockedOut'],
  [30_000, 'correct'],
])('%i ms after five failures, the correct PIN gives %s', async (elapsedMs, expected) => {
  const store = await openStoreWithPin();
  await failAttempts(store, 5);
  expect(await attemptPin(store, PIN, NOW + elapsedMs)).toBe(expected);
});

test('five more failures start another lockout', async () => {
  const store = await openStoreWithPin();
  await failAttempts(store, 5);
  await failAttempts(store, 5, NOW + 30_000);
  expect(await attemptPin(store, PIN, NOW + 59_000)).toBe('lockedOut');
});

test('a success resets the count', async () => {
  const store = await openStoreWithPin();
  await failAttempts(store, 3);
  await attemptPin(store, PIN, NOW);
  await failAttempts(store, 4);
  expect(await attemptPin(store, PIN, NOW)).toBe('correct');
});

test('the count survives a restart', async () => {
  const connection = openNodeDatabase();
  await failAttempts(await openStoreWithPin(connection), 4);
  const restartedStore = await openNodeStore(connection);
  await failAttempts(restartedStore, 1);
  expect(await attemptPin(restartedStore, PIN, NOW)).toBe('lockedOut');
});

test('concurrent attempts are all counted', async () => {
  const store = await openStoreWithPin();
  const pins = ['0001', '0002', '0003', '0004', '0005', PIN];
  const results = await Promise.all(pins.map((pin) => attemptPin(store, pin, NOW)));
  expect(results.at(-1)).toBe('lockedOut');
});

test('an attempt that cannot be stored is not verified', async () => {
  const connection = openNodeDatabase();
  const store = await openStoreWithPin(connection);
  await connection.executeScript('PRAGMA query_only = true');
  await expect(attemptPin(store, PIN, NOW)).rejects.toBeDefined();
});

test.each([
  [29_999, 'lockedOut'],
  [30_000, 'correct'],
])(
  '%i ms after the clock is set back a day, the correct PIN gives %s',
  async (elapsedMs, expected) => {
    const store = await openStoreWithPin();
    await failAttempts(store, 5);
    await clampLockout(store, NOW - DAY_MS);
    expect(await attemptPin(store, PIN, NOW - DAY_MS + elapsedMs)).toBe(expected);
  },
);
