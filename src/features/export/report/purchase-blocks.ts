import { isPurchaseExported } from '../../../domain/export/export-scope';
import type { Meter } from '../../../domain/meters/meter';
import type { Purchase } from '../../../domain/purchases/purchase';
import {
  listPurchaseEntries,
  type DeliveryEntry,
  type FillUpEntry,
} from '../../../domain/purchases/purchase-history';
import { getDistanceUnit } from '../../../domain/vehicles/distance-unit';
import { calculateFuelEconomy } from '../../../domain/vehicles/fuel-economy';
import { getVehicleLog } from '../../../domain/vehicles/vehicle-log';
import { formatDistanceCost, formatEconomy } from '../../../i18n/format-fuel';
import type { Figure, PdfBlock, TableColumn } from '../../../ui/pdf/pdf-content';
import { describeFillUpResult } from '../../vehicles/describe-fill-up';
import { createTitledTable } from '../titled-table';
import type { ReportContext } from './report-context';

const COLUMNS = {
  date: { titleKey: 'report.columns.date', layout: { flex: 6.5 } },
  odometer: { titleKey: 'vehicles.odometer', layout: { flex: 6.5, anchor: 'end' } },
  amount: { titleKey: 'purchases.amount', layout: { flex: 5.5, anchor: 'end' } },
  cost: { titleKey: 'purchases.cost', layout: { flex: 6.5, anchor: 'end' } },
  economy: { titleKey: 'vehicles.economy', layout: { flex: 8.5, anchor: 'end' } },
  note: { titleKey: 'report.columns.note', layout: { flex: 11 } },
} as const satisfies Record<string, { titleKey: string; layout: Omit<TableColumn, 'title'> }>;

type ColumnName = keyof typeof COLUMNS;
type RowTexts = Partial<Record<ColumnName, string>>;

function describeEntry(
  { t, formatter }: ReportContext,
  meter: Meter,
  entry: DeliveryEntry | FillUpEntry,
): RowTexts {
  const describePurchase = ({ purchasedAt, amountMicros, cost, note }: Purchase): RowTexts => ({
    date: formatter.formatDate(purchasedAt),
    amount: formatter.formatDelta(amountMicros, meter.unit),
    cost: cost === null ? '' : formatter.formatMoney(Number(cost)),
    note: note ?? '',
  });
  if (entry.type === 'delivery') return describePurchase(entry.delivery);
  return {
    ...describePurchase(entry.fillUp),
    odometer: formatter.formatDelta(entry.fillUp.odometerMicros, getDistanceUnit(meter)),
    economy: describeFillUpResult(t, formatter, meter, entry),
  };
}

/** Lists a tank's deliveries or a vehicle's fill-ups in the range. */
export function listPurchaseTableBlocks(context: ReportContext, meter: Meter): PdfBlock[] {
  const { t, scope, options } = context;
  const rows = listPurchaseEntries(scope.household, meter)
    .filter(({ at }) => isPurchaseExported(scope, at))
    .map((entry) => describeEntry(context, meter, entry));
  if (rows.length === 0) return [];

  const names = (Object.keys(COLUMNS) as ColumnName[]).filter(
    (name) => name in rows[0] && (name !== 'cost' || options.includesCosts),
  );
  return createTitledTable(t, {
    title: t(meter.mode === 'tank' ? 'tanks.delivery.listTitle' : 'vehicles.listTitle'),
    columns: names.map((name) => ({ ...COLUMNS[name].layout, title: t(COLUMNS[name].titleKey) })),
    rows: rows.map((texts) => ({ cells: names.map((name) => texts[name] ?? '') })),
  });
}

/** Shows a vehicle's distance, economy and cost over the intervals that end in the range. */
export function listEconomyFigureBlocks(context: ReportContext, meter: Meter): PdfBlock[] {
  const { t, formatter, scope, options } = context;
  if (meter.mode !== 'vehicle') return [];
  const economy = calculateFuelEconomy(
    getVehicleLog(scope.household, meter).intervals.filter(({ fillUps }) =>
      isPurchaseExported(scope, fillUps[fillUps.length - 1].purchasedAt),
    ),
  );
  if (!economy) return [];

  const distanceUnit = getDistanceUnit(meter);
  const figures: Omit<Figure, 'detail'>[] = [
    {
      label: t('vehicles.distance'),
      value: formatter.formatAmount(economy.distance, distanceUnit),
    },
    { label: t('vehicles.economy'), value: formatEconomy(formatter, meter, economy) },
  ];
  if (options.includesCosts && economy.costPerDistance !== null) {
    figures.push({
      label: t(`vehicles.cost.${distanceUnit}`),
      value: formatDistanceCost(formatter, economy.costPerDistance, distanceUnit),
    });
  }
  return [{ type: 'figures', figures: figures.map((figure) => ({ ...figure, detail: '' })) }];
}
