import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import type { Purchase } from '../purchases/purchase';
import { listPurchaseEntries } from '../purchases/purchase-history';
import type { Instant } from '../time/time-range';
import { getDistanceUnit } from '../vehicles/distance-unit';
import type { CsvCell } from './csv-writer';
import { isPurchaseExported, type ExportScope } from './export-scope';
import type { ReadingsCsvColumn, ReadingsCsvLabels } from './readings-csv-labels';

/** A row of the readings CSV, without the cells that follow from its meter and its time. */
export interface CsvRow {
  takenAt: Instant;
  endsAt: Instant | null;
  cells: Partial<Record<ReadingsCsvColumn, CsvCell>>;
}

function createRow(purchase: Purchase, cells: CsvRow['cells']): CsvRow {
  const { purchasedAt, amountMicros, cost, note } = purchase;
  return {
    takenAt: purchasedAt,
    endsAt: null,
    cells: {
      ...cells,
      amount: toUnits(amountMicros),
      cost: cost === null ? null : Number(cost),
      note,
    },
  };
}

export function listPurchaseRows(
  scope: Omit<ExportScope, 'meters'>,
  meter: Meter,
  { fuelEvents }: ReadingsCsvLabels,
): CsvRow[] {
  const entries = listPurchaseEntries(scope.household, meter).filter(({ at }) =>
    isPurchaseExported(scope, at),
  );
  return entries.map((entry) => {
    if (entry.type === 'delivery') return createRow(entry.delivery, { event: fuelEvents.delivery });
    const { isFull, followsMissed, odometerMicros } = entry.fillUp;
    const label = isFull ? fuelEvents.fullFillUp : fuelEvents.partialFillUp;
    return createRow(entry.fillUp, {
      event: followsMissed ? `${label} ${fuelEvents.followsMissed}` : label,
      odometer: toUnits(odometerMicros),
      distanceUnit: getDistanceUnit(meter),
    });
  });
}
