import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toMicros, type DecimalString } from '../../domain/numbers/micros';
import { calculateUnitPrice } from '../../domain/purchases/purchase';
import { formatUnitPrice } from '../../i18n/format-fuel';
import { useFormatter } from '../../i18n/formatter-context';
import { NumberField, type NumberFieldProps } from '../../ui/form/number-field';

interface CostFieldProps extends Omit<NumberFieldProps, 'label' | 'expectedDecimals'> {
  amount: DecimalString | null;
  unit: string;
}

/** The total price of `amount`, with the unit price that follows from it. */
export function CostField({ amount, unit, ...field }: CostFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const amountMicros = toMicros(amount ?? 0);
  const unitPrice =
    amountMicros > 0 ? calculateUnitPrice({ amountMicros, cost: field.value.value }) : null;
  return (
    <NumberField
      {...field}
      label={t('purchases.cost')}
      placeholder={t('form.optional')}
      suffix={formatter.currencySymbol}
      expectedDecimals={2}
      // A cost is of the amount's magnitude, which tells 2.310 from 2,310.
      referenceValue={Number(amount)}
      hint={unitPrice === null ? undefined : formatUnitPrice(formatter, unitPrice, unit)}
    />
  );
}
