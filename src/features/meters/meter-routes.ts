import { router, useLocalSearchParams } from 'expo-router';

import { instantSchema } from '../../domain/field-schemas';
import { findMeter } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import type { Instant } from '../../domain/time/time-range';
import { useHousehold } from '../shell/store-context';

/** Returns the meter that the current route names, unless it does not exist. */
export function useRouteMeter(): Meter | undefined {
  const { meterId } = useLocalSearchParams<{ meterId: string }>();
  return findMeter(useHousehold(), meterId);
}

// These use `navigate` instead of `push`, so that a double tap opens one screen.

export function openNewMeterForm(): void {
  router.navigate('/meters/new');
}

export function openMeter(meterId: string): void {
  router.navigate(`/meters/${meterId}`);
}

export function openMeterEditor(meterId: string): void {
  router.navigate(`/meters/${meterId}/edit`);
}

/** Edits the reading at `takenAt`, or adds one. */
export function openReadingForm(meterId: string, takenAt?: Instant): void {
  router.navigate({ pathname: `/meters/${meterId}/reading`, params: { takenAt } });
}

/** Adds a reading whose time is preset to `backdatedTo`. */
export function openBackdatedReadingForm(meterId: string, backdatedTo: Instant): void {
  router.navigate({ pathname: `/meters/${meterId}/reading`, params: { backdatedTo } });
}

export function useRouteBackdatedTime(): Instant | null {
  const instant = Number(useLocalSearchParams<{ backdatedTo?: string }>().backdatedTo);
  return instant > 0 && instantSchema.isValidSync(instant) ? instant : null;
}

export function openScan(meterId: string): void {
  router.navigate(`/meters/${meterId}/scan`);
}

/** Edits the exchange with `exchangeId`, or adds one. */
export function openExchangeForm(meterId: string, exchangeId?: string): void {
  router.navigate({ pathname: `/meters/${meterId}/exchange`, params: { exchangeId } });
}
