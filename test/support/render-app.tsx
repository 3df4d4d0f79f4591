import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import type { Device } from '../../src/device/device';
import type { SqliteConnection } from '../../src/device/sqlite/sqlite-connection';
import { ServicesContext, type AppServices } from '../../src/features/shell/services';
import { parseLocal, writeFixture, type HouseholdFixture } from './household-fixture';
import { createTestDevice } from './test-device';

interface RenderAppOptions {
  url?: string;
  fixture?: HouseholdFixture;
  /** The local time at which Jest's fake clock starts. */
  now?: string;
  device?: Partial<Device>;
  services?: Partial<Omit<AppServices, 'device'>>;
  /** Pass an earlier render's connection to simulate a restart. */
  connection?: SqliteConnection;
}

/** Renders the app's real routes on real SQLite. */
export async function renderApp({
  url = '/',
  fixture,
  now = '2025-07-25 12:00',
  device,
  services,
  connection = openNodeDatabase(),
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: parseLocal(now) });
  if (fixture)
    await (await openNodeStore(connection)).write((writer) => writeFixture(writer, fixture));

  const appServices = {
    cloud: null,
    ...services,
    device: { ...createTestDevice(connection), ...device },
  };
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await flushPendingWork();
  return {
    connection,
    readStoredHousehold: async () => (await openNodeStore(connection)).getHousehold(),
  };
}

/** Settles the promises and zero-delay timers that an event started. */
export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await flushPendingWork();
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
