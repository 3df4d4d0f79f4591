import type { TFunction } from 'i18next';

import type { Meter } from '../../domain/meters/meter';
import type { FillUpEntry } from '../../domain/purchases/purchase-history';
import { formatEconomy } from '../../i18n/format-fuel';
import type { Formatter } from '../../i18n/formatter';

/** Returns the economy up to a fill-up, or the reason why it has none. */
export function describeFillUpResult(
  t: TFunction,
  formatter: Formatter,
  meter: Meter,
  { fillUp, economy, endsInterval }: FillUpEntry,
): string {
  if (economy) return formatEconomy(formatter, meter, economy);
  if (!fillUp.isFull) return t('vehicles.partialFill');
  return endsInterval ? t('vehicles.doubtfulOdometer') : t('vehicles.startingPoint');
}
