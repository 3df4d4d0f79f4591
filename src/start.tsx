import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext, type AppServices } from './features/shell/services';

const routes = require.context('./app');

export function startApp(services: AppServices): void {
  // StoreGate hides the splash screen once the database has opened or failed to.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
