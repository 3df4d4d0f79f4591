import type { Money } from '../../domain/billing/money';
import type { SolarBalance } from '../../domain/solar/solar-balance';
import type { SolarRole } from '../../domain/solar/solar-preset';
import type { ChartLocale } from '../../ui/chart/chart-labels';
import type { LabeledFigure } from '../../ui/figure-row';

export const SHARE_DECIMALS = 1;

/** Each total is own use plus one exchange with the grid. */
const ENERGY_TOTALS = {
  generation: { gridRole: 'export', shareName: 'ownUseShare', shareKey: 'solar.ownUseShare' },
  houseUse: {
    gridRole: 'import',
    shareName: 'selfSufficiency',
    shareKey: 'solar.selfSuppliedShare',
  },
} as const;

export type EnergyTotal = keyof typeof ENERGY_TOTALS;

export function listEnergyRows(
  { t, formatter }: ChartLocale,
  balance: SolarBalance,
  total: EnergyTotal,
  unit: string,
): LabeledFigure[] {
  const { gridRole, shareName, shareKey } = ENERGY_TOTALS[total];
  const createRow = (role: SolarRole): LabeledFigure => ({
    label: t(`solar.roles.${role}`),
    value: formatter.formatAmount(balance[role], unit),
  });
  const share = balance[shareName];
  const details =
    share === null
      ? []
      : [t(shareKey, { percent: formatter.formatPercent(share, SHARE_DECIMALS) })];
  return [
    { ...createRow('ownUse'), details },
    createRow(gridRole),
    { ...createRow(total), isTotal: true },
  ];
}

export function listMoneyRows(
  { t, formatter }: ChartLocale,
  { importCost, feedInIncome, netCost }: SolarBalance,
): LabeledFigure[] {
  const formatAmount = (amount: Money | null): string =>
    amount === null ? t('savings.noPrice') : formatter.formatMoney(amount);
  const rows = [
    { label: t('solar.importCost'), value: formatAmount(importCost) },
    { label: t('solar.feedInIncome'), value: formatAmount(feedInIncome) },
  ];
  if (netCost === null) return rows;
  const label = t(netCost < 0 ? 'solar.netIncome' : 'solar.netCost');
  return [...rows, { label, value: formatAmount(Math.abs(netCost)), isTotal: true }];
}
