import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { NewerDatabaseError } from '../../db/migrations';
import { Store } from '../../db/store';
import type { Device } from '../../device/device';
import { HOUSEHOLD_SETTINGS_ID } from '../../domain/household-settings';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { getDatabaseName, isDatabaseDamage } from './damaged-database';
import { preserveSettings } from './preserved-settings';
import { useDevice } from './services';
import { StartupProblemScreen, type StartupProblem } from './startup-problem-screen';
import { HOUSEHOLD_QUERY_KEY, HouseholdContext, StoreContext } from './store-context';

/**
 * The router mounts the root layout again when the browser goes back to a page from before a
 * reload. A second Store on the same connection would interleave its transactions with the first.
 */
const storesByDevice = new WeakMap<Device, Store>();

async function openStore(device: Device, onBlocked: () => void): Promise<Store> {
  const existingStore = storesByDevice.get(device);
  if (existingStore) return existingStore;

  const { timeZone, currency } = device.getRegion();
  const connection = await device.openDatabase(await getDatabaseName(device), onBlocked);
  const store = await Store.open(connection, {
    defaultSettings: { id: HOUSEHOLD_SETTINGS_ID, timeZone, currency },
    getCurrentTime: Date.now,
  });
  await preserveSettings(store, device.openDirectory);
  storesByDevice.set(device, store);
  return store;
}

function classifyOpenError(error: unknown): StartupProblem {
  const detail = getRootCauseMessage(error);
  if (error instanceof NewerDatabaseError) return { reason: 'newer', detail };
  return { reason: isDatabaseDamage(error) ? 'damaged' : 'unavailable', detail };
}

/** Opens the database, and renders `children` once it is open. */
export function StoreGate({ children }: { children: ReactNode }): ReactElement | null {
  const device = useDevice();
  const [outcome, setOutcome] = useState<Store | StartupProblem | null>(null);
  useEffect(() => {
    void openStore(device, () => setOutcome({ reason: 'openElsewhere' }))
      .catch(classifyOpenError)
      .then(setOutcome);
  }, [device]);
  useEffect(() => {
    if (outcome) hideSplashScreen();
  }, [outcome]);

  if (outcome instanceof Store) return <StoreProvider store={outcome}>{children}</StoreProvider>;
  return outcome && <StartupProblemScreen {...outcome} />;
}

function createQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite needs no network, and a form must never open on a cached row.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
  let household = store.getHousehold();
  store.subscribe(() => {
    if (household === store.getHousehold()) return;
    household = store.getHousehold();
    void queryClient.invalidateQueries({ queryKey: [HOUSEHOLD_QUERY_KEY] });
  });
  return queryClient;
}

function StoreProvider({ store, children }: { store: Store; children: ReactNode }): ReactElement {
  const [queryClient] = useState(() => createQueryClient(store));
  const household = useSyncExternalStore(store.subscribe, store.getHousehold);
  return (
    <StoreContext value={store}>
      <HouseholdContext value={household}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </HouseholdContext>
    </StoreContext>
  );
}
