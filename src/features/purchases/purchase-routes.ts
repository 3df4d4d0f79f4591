import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState } from 'react';

import type { Purchase } from '../../domain/purchases/purchase';
import type { Instant } from '../../domain/time/time-range';

/** Edits the delivery with `purchaseId`, or adds one whose time is preset to `backdatedTo`. */
export function getDeliveryRoute(
  meterId: string,
  params: { purchaseId?: string; backdatedTo?: Instant } = {},
): Href {
  return { pathname: `/meters/${meterId}/delivery`, params };
}

export function openFillUpEditor({ meterId, id }: Purchase): void {
  router.navigate({ pathname: `/meters/${meterId}/fill-up`, params: { purchaseId: id } });
}

/** Looks up the purchase that the route names once, so that the form outlives its deletion. */
export function useRoutePurchase<Item extends Purchase>(
  purchases: readonly Item[],
): { stored: Item | undefined; isMissing: boolean } {
  const { meterId, purchaseId } = useLocalSearchParams<{ meterId: string; purchaseId?: string }>();
  const [stored] = useState(() =>
    purchases.find((purchase) => purchase.id === purchaseId && purchase.meterId === meterId),
  );
  return { stored, isMissing: purchaseId !== undefined && !stored };
}
