import { rollups } from 'd3-array';
import type { TFunction } from 'i18next';

import type { BillItem, BillLine } from '../../domain/billing/bill';
import type { Contract } from '../../domain/billing/contract';
import { getBilledUnit } from '../../domain/billing/contract-queries';
import { isUseEstimated } from '../../domain/billing/estimates';
import type { Money } from '../../domain/billing/money';
import { classifyBalance } from '../../domain/billing/outcome';
import { getPaymentSign } from '../../domain/billing/price-spans';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Settlement } from '../../domain/billing/statement';
import { toMicros } from '../../domain/numbers/micros';
import { appendTariffName } from '../../i18n/describe-reading';
import { formatPrice } from '../../i18n/format-price';
import type { Formatter } from '../../i18n/formatter';
import type { LabeledFigure } from '../../ui/figure-row';

const QUANTITY_DECIMALS = 3;

/** Selects the wording: a feed-in contract earns what another one costs. */
export function getDirection(contract: Pick<Contract, 'isFeedIn'>): 'feedIn' | 'supply' {
  return contract.isFeedIn ? 'feedIn' : 'supply';
}

function describeItem(t: TFunction, contract: Contract, item: BillItem): string {
  switch (item.type) {
    case 'use': {
      const label = appendTariffName(t, t(`billing.${getDirection(contract)}.use`), item.tariff);
      return item.tierIndex === null
        ? label
        : t('billing.tierLine', { label, number: item.tierIndex + 1 });
    }
    case 'charge':
      return item.name;
    case 'base':
      return t('contracts.basePrice');
  }
}

function listLineDetails(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
  line: BillLine,
): string[] {
  const { household, meter, contract } = subject;
  const { item } = line;
  const isBase = item.type === 'base';
  const unit = isBase ? t(`contracts.baseUnits.${item.unit}`) : getBilledUnit(contract, meter);
  const quantity = formatter.formatDelta(
    toMicros(line.quantity.toFixed(QUANTITY_DECIMALS)),
    isBase ? '' : unit,
  );
  const price = formatPrice(formatter, line.unitPrice, {
    currency: household.settings.currency,
    unit,
  });
  const dates = formatter.formatDateRange(line);
  const isEstimated = !isBase && isUseEstimated(household, meter, line);
  return [`${quantity} × ${price}`, isEstimated ? t('billing.estimated', { text: dates }) : dates];
}

/** Lists a bill in a supplier's order. For feed-in, earnings are the positive amounts. */
export function listBillRows(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
  { bill }: Pick<Settlement, 'bill'>,
): LabeledFigure[] {
  const { contract } = subject;
  const formatCost = (cost: Money): string =>
    formatter.formatMoney(getPaymentSign(contract) * cost);
  const rows: LabeledFigure[] = bill.lines.map((line) => ({
    label: describeItem(t, contract, line.item),
    details: listLineDetails(t, formatter, subject, line),
    value: formatCost(line.amount),
  }));
  if (contract.taxPercent !== null) {
    const percent = formatter.formatPercent(Number(contract.taxPercent) / 100, QUANTITY_DECIMALS);
    rows.push(
      { label: t('billing.subtotal'), value: formatCost(bill.subtotal), isTotal: true },
      { label: t('billing.tax', { percent }), value: formatCost(bill.tax) },
    );
  }
  if (bill.bonus !== 0) rows.push({ label: t('contracts.bonus'), value: formatCost(-bill.bonus) });
  return [...rows, { label: t('billing.total'), value: formatCost(bill.total), isTotal: true }];
}

export function createPaidRow(
  t: TFunction,
  { formatMoney }: Formatter,
  contract: Contract,
  { advances, paid }: Settlement,
): LabeledFigure {
  const advanceTerms = rollups(
    advances,
    (group) => group.length,
    (advance) => advance.amount,
  ).map(([amount, count]) => `${count} × ${formatMoney(amount)}`);
  return {
    label: t(`billing.${getDirection(contract)}.paid`),
    value: formatMoney(getPaymentSign(contract) * paid),
    details: advances.length > 0 ? [advanceTerms.join(' + ')] : [],
  };
}

/** The balance of a period that is not over yet. */
export function createRunningBalanceRow(
  t: TFunction,
  { formatMoney }: Formatter,
  { balance }: Settlement,
): LabeledFigure {
  const { type, amount } = classifyBalance(balance, true);
  return {
    label: t('billing.balance'),
    value: t(`billing.runningBalance.${type}`, { amount: formatMoney(amount) }),
    isTotal: true,
  };
}
