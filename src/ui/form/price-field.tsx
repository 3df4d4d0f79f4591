import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getMinorSymbol,
  type Denomination,
  type PriceUnit,
} from '../../domain/billing/denomination';
import { appendPerUnit } from '../../i18n/format-price';
import { useFormatter } from '../../i18n/formatter-context';
import type { ValueFieldProps } from './field-frame';
import { FieldsWithAction } from './fields-with-action';
import { NumberField, type NumberFieldProps } from './number-field';
import { getDenomination, type PriceInput } from './price-input';
import { SegmentedControl } from './segmented-control';

const PRICE_DECIMALS = 4;

interface PriceFieldProps
  extends ValueFieldProps<PriceInput>, Pick<NumberFieldProps, 'ref' | 'placeholder'> {
  priceUnit: PriceUnit;
}

/** A price for each unit, which can be typed in the currency or in its cents. */
export function PriceField({
  priceUnit,
  value,
  onChange,
  ...props
}: PriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  const minorSymbol = getMinorSymbol(priceUnit.currency);
  const denomination = getDenomination(value, priceUnit);
  const symbol = denomination === 'minor' && minorSymbol ? minorSymbol : currencySymbol;
  const numberField = (
    <NumberField
      {...props}
      suffix={appendPerUnit(symbol, priceUnit.unit)}
      expectedDecimals={PRICE_DECIMALS}
      value={value}
      onChange={(input) => onChange({ ...value, ...input })}
    />
  );
  if (minorSymbol === null) return numberField;

  const denominationControl = (
    <SegmentedControl<Denomination>
      label={t('contracts.denominationOf', { label: props.label })}
      options={[
        { value: 'minor', label: minorSymbol },
        { value: 'major', label: currencySymbol },
      ]}
      value={denomination}
      onChange={(chosenDenomination) => onChange({ ...value, chosenDenomination })}
    />
  );
  return <FieldsWithAction action={denominationControl}>{numberField}</FieldsWithAction>;
}
