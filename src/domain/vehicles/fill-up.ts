import { sort } from 'd3-array';
import { boolean, type ObjectSchema } from 'yup';

import { microsSchema } from '../field-schemas';
import type { Micros } from '../numbers/micros';
import { purchaseSchema, type Purchase } from '../purchases/purchase';

export interface FillUp extends Purchase {
  /** In the vehicle's distance unit. */
  odometerMicros: Micros;
  isFull: boolean;
  /** True if a fill-up since the previous one was not recorded, so the use until here is unknown. */
  followsMissed: boolean;
}

export const fillUpSchema: ObjectSchema<FillUp> = purchaseSchema.shape({
  odometerMicros: microsSchema.min(0),
  isFull: boolean().defined(),
  followsMissed: boolean().defined(),
});

/** Oldest first. Within a minute the odometer decides, and then a partial fill precedes a full one. */
export function sortFillUps(fillUps: readonly FillUp[]): FillUp[] {
  return sort(
    fillUps,
    (fillUp) => fillUp.purchasedAt,
    (fillUp) => fillUp.odometerMicros,
    (fillUp) => fillUp.isFull,
    (fillUp) => fillUp.id,
  );
}
