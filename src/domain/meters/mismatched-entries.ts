import { getSeries, type Household } from '../household';
import { TARIFFS, type Tariff } from '../readings/reading';
import { isReadable, listTariffs, type Meter } from './meter';

function hasMismatchedReadings(household: Household, meter: Meter, tariff: Tariff): boolean {
  const { endsAt } = getSeries(household, meter.id, tariff);
  if (endsAt.length === 0) return false;
  if (!listTariffs(meter).includes(tariff)) return true;
  if (meter.mode === 'usage') return endsAt.includes(NaN);
  return !isReadable(meter) || endsAt.some(Number.isFinite);
}

/**
 * Tells whether the meter has entries of another mode or tariff than its own. A merge produces them
 * if one device changes an empty meter while another adds to it.
 */
export function hasMismatchedEntries(household: Household, meter: Meter): boolean {
  const isOfMeter = ({ meterId }: { meterId: string }): boolean => meterId === meter.id;
  return (
    TARIFFS.some((tariff) => hasMismatchedReadings(household, meter, tariff)) ||
    (meter.mode !== 'tank' && household.deliveries.some(isOfMeter)) ||
    (meter.mode !== 'vehicle' && household.fillUps.some(isOfMeter))
  );
}
