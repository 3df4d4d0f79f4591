import { measureSolarBalance } from '../../../domain/solar/solar-balance';
import { listSolarSystems } from '../../../domain/solar/solar-system';
import type { PdfBlock } from '../../../ui/pdf/pdf-content';
import { listEnergyRows, listMoneyRows } from '../../solar/balance-rows';
import { createTitledTable } from '../titled-table';
import type { ReportContext } from './report-context';

/** Tabulates each solar system whose house use meter is exported. */
export function listSolarBlocks(context: ReportContext): PdfBlock[] {
  const { t, formatter, scope, options } = context;
  return listSolarSystems(scope.household).flatMap((system) => {
    const { houseUse } = system;
    if (!scope.meters.some(({ id }) => id === houseUse.id)) return [];
    const balance = measureSolarBalance(scope.household, system, scope.range);
    if (!balance) return [];
    const rows = [
      ...listEnergyRows(context, balance, 'generation', houseUse.unit),
      ...listEnergyRows(context, balance, 'houseUse', houseUse.unit),
      ...(options.includesCosts ? listMoneyRows(context, balance) : []),
    ];
    return createTitledTable(t, {
      title: t('solar.title'),
      subtitle: formatter.formatDateRange(balance.range),
      columns: [
        { title: t('report.columns.item'), flex: 5 },
        { title: t('report.columns.remarks'), flex: 10 },
        { title: t('solar.value'), flex: 4.6, anchor: 'end' },
      ],
      rows: rows.map(({ label, details = [], value, isTotal }) => ({
        isTotal,
        cells: [label, details.join(', '), value],
      })),
    });
  });
}
