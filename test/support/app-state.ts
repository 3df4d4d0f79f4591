import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushPendingWork } from './render-app';

/** Makes the preset's AppState mock deliver events. Call it before rendering the app. */
export function installAppStateEmitter() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return async function emitAppStates(...states: AppStateStatus[]) {
    for (const state of states) {
      AppState.currentState = state;
      await act(async () => [...listeners].forEach((listener) => listener(state)));
      await flushPendingWork();
    }
  };
}
