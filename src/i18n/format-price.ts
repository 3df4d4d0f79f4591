import {
  getMinorSymbol,
  getUsualDenomination,
  toDenomination,
  type PriceUnit,
} from '../domain/billing/denomination';
import { MAX_DECIMALS, type DecimalString } from '../domain/numbers/micros';
import type { Formatter } from './formatter';

export function appendPerUnit(text: string, unit: string): string {
  return unit ? `${text}/${unit}` : text;
}

/** Writes a unit price as suppliers do: `32.5 ct/kWh` or `€2.15/m³`. */
export function formatPrice(
  formatter: Formatter,
  price: DecimalString,
  priceUnit: PriceUnit,
): string {
  const denomination = getUsualDenomination(priceUnit);
  const value = Number(toDenomination(price, denomination));
  const amount =
    denomination === 'minor'
      ? [formatter.formatNumber(value, MAX_DECIMALS), getMinorSymbol(priceUnit.currency)].join(
          '\u00a0',
        )
      : formatter.formatMoney(value, MAX_DECIMALS);
  return appendPerUnit(amount, priceUnit.unit);
}
