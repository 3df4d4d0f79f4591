import { useLocalSearchParams, type Href } from 'expo-router';
import { useState } from 'react';

import type { DeviceSetting } from '../../db/device-settings';
import type { Reading } from '../../domain/readings/reading';
import type { Instant } from '../../domain/time/time-range';
import { useDevice } from '../shell/services';
import { useDeviceSetting, useStore } from '../shell/store-context';

/** Unsaved readings that only an exchange explains. They are saved together with it. */
export interface ExchangeDraft {
  readings: Reading[];
  /** Whether the readings precede the exchange. */
  isOldMeter: boolean;
  replacedTakenAt: Instant | null;
}

/** A route parameter would show the values in the browser's history, also while the app is locked. */
const DRAFT_SETTING: DeviceSetting<{ id: string; draft: ExchangeDraft } | null> = {
  key: 'exchangeDraft',
  defaultValue: null,
};

/** The returned function resolves with the route of the exchange form for `draft`. */
export function useSaveExchangeDraft(): (draft: ExchangeDraft) => Promise<Href> {
  const device = useDevice();
  const store = useStore();
  return async (draft) => {
    const id = device.createId();
    await store.write((writer) => writer.setDeviceSetting(DRAFT_SETTING, { id, draft }));
    return { pathname: `/meters/${draft.readings[0].meterId}/exchange`, params: { draftId: id } };
  };
}

export function useRouteExchangeDraft(): ExchangeDraft | null {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  // Read once, because a later draft replaces the stored one.
  const [stored] = useState(useDeviceSetting(DRAFT_SETTING));
  return stored && stored.id === draftId ? stored.draft : null;
}
