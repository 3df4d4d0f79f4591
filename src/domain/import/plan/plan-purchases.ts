import { listPurchases, type Household } from '../../household';
import type { Meter } from '../../meters/meter';
import type { Purchase } from '../../purchases/purchase';
import type { FillUp } from '../../vehicles/fill-up';
import type { ImportEntry } from '../series/import-series';
import type { CounterInput } from './plan-counter';

type UnsavedPurchase = Omit<Purchase, 'id'> | Omit<FillUp, 'id'>;

function toUnsavedPurchase(meter: Meter, entry: ImportEntry): UnsavedPurchase {
  return {
    meterId: meter.id,
    purchasedAt: entry.takenAt,
    amountMicros: entry.valueMicros,
    cost: entry.purchase?.cost ?? null,
    note: entry.note,
    ...(meter.mode === 'vehicle' && entry.purchase),
  };
}

/** A fill-up's key has no time, so that one entered by hand matches a file that has only its date. */
function getContentKey(purchase: UnsavedPurchase): string {
  const position = 'odometerMicros' in purchase ? purchase.odometerMicros : purchase.purchasedAt;
  return `${purchase.meterId}_${position}_${purchase.amountMicros}`;
}

/** Returns the content key, with a number if `usedKeys` has it already, and adds it to them. */
function reserveKey(purchase: UnsavedPurchase, usedKeys: Set<string>): string {
  const contentKey = getContentKey(purchase);
  let key = contentKey;
  for (let number = 2; usedKeys.has(key); number++) key = `${contentKey}_${number}`;
  usedKeys.add(key);
  return key;
}

/** Keeps the deliveries or fill-ups that the meter does not have, even in a since edited form. */
export function planPurchases({
  household,
  meter,
  entries,
  skipEntry,
}: CounterInput): ImportEntry[] {
  const stored = listPurchases(household, meter);
  const storedKeys = new Set<string>();
  for (const purchase of stored) reserveKey(purchase, storedKeys);
  for (const { id } of stored) storedKeys.add(id);

  const fileKeys = new Set<string>();
  return entries.filter((entry) => {
    const purchase = toUnsavedPurchase(meter, entry);
    // Two equal deliveries can be real, but not two equal fill-ups at one odometer value.
    const isRepeated = meter.mode === 'vehicle' && fileKeys.has(getContentKey(purchase));
    if (entry.valueMicros <= 0) skipEntry(entry, 'noValue');
    else if (isRepeated || storedKeys.has(reserveKey(purchase, fileKeys)))
      skipEntry(entry, 'duplicate');
    else return true;
    return false;
  });
}

/** Derives each id from the content, so that two devices that import one file agree on it. */
export function createPurchases(
  household: Household,
  meter: Meter,
  entries: readonly ImportEntry[],
): (Purchase | FillUp)[] {
  const usedIds = new Set(listPurchases(household, meter).map(({ id }) => id));
  return entries.map((entry) => {
    const purchase = toUnsavedPurchase(meter, entry);
    return { ...purchase, id: reserveKey(purchase, usedIds) };
  });
}
