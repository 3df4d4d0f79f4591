import { listBillingPeriods, type BillingPeriod } from '../../../domain/billing/billing-periods';
import { listContracts } from '../../../domain/billing/contract-queries';
import type { BillingSubject } from '../../../domain/billing/projected-cost';
import { getStatement } from '../../../domain/billing/statement';
import { getUseRange, type ExportScope } from '../../../domain/export/export-scope';
import type { Meter } from '../../../domain/meters/meter';
import { toLocalDate } from '../../../domain/time/local-date';
import { intersectRanges } from '../../../domain/time/time-range';
import { joinDetails } from '../../../i18n/join-details';
import type { PdfBlock } from '../../../ui/pdf/pdf-content';
import { createPaidRow, createRunningBalanceRow, listBillRows } from '../../billing/bill-rows';
import { describeBalance } from '../../billing/describe-billing';
import { createTitledTable } from '../titled-table';
import type { ReportContext } from './report-context';

interface ReportedBill {
  subject: BillingSubject;
  period: BillingPeriod;
}

/** Lists the billing periods that overlap the meter's known use in the range, oldest first. */
export function listReportedBills(scope: ExportScope, meter: Meter): ReportedBill[] {
  const { household } = scope;
  const { timeZone } = household.settings;
  const useRange = getUseRange(scope, meter);
  if (!useRange) return [];
  return listContracts(household, meter.id).flatMap((contract) =>
    listBillingPeriods(contract, toLocalDate(useRange.end, timeZone), timeZone)
      .filter((period) => intersectRanges(period, useRange))
      .map((period) => ({ subject: { household, meter, contract }, period })),
  );
}

/** The lines are those of the whole period if it is final, or else those up to the last reading. */
export function listBillBlocks(
  { t, formatter }: ReportContext,
  { subject, period }: ReportedBill,
): PdfBlock[] {
  const { contract } = subject;
  const statement = getStatement(subject, period);
  const finalSettlement = statement.projection?.isFinal ? statement.projection : null;
  const settlement = finalSettlement ?? statement.toDate;
  if (!settlement) return [];

  const billRows = [
    ...listBillRows(t, formatter, subject, settlement),
    createPaidRow(t, formatter, contract, settlement),
    finalSettlement
      ? {
          label: t('billing.balance'),
          value: describeBalance(t, formatter, contract, finalSettlement),
          isTotal: true,
        }
      : createRunningBalanceRow(t, formatter, settlement),
  ];
  const isRunning = settlement.until < period.end;
  const blocks = createTitledTable(t, {
    title: t('report.billTitle', { period: formatter.formatDateRange(period) }),
    subtitle: joinDetails([
      contract.name,
      isRunning && t('report.billToDate', { date: formatter.formatDate(settlement.until) }),
    ]),
    columns: [
      { title: t('report.columns.item'), flex: 5 },
      { title: t('report.columns.calculation'), flex: 12.6 },
      { title: t('report.columns.amount'), flex: 5, anchor: 'end' },
    ],
    rows: billRows.map(({ label, details = [], value, isTotal }) => ({
      cells: [label, joinDetails(details), value],
      isTotal,
    })),
  });
  if (isRunning && statement.projection) {
    const balance = describeBalance(t, formatter, contract, statement.projection);
    blocks.push({
      type: 'paragraph',
      style: 'detail',
      text: t('report.billForecast', { balance }),
    });
  }
  return blocks;
}
