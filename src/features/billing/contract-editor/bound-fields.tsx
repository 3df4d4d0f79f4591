import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceUnit } from '../../../domain/billing/denomination';
import { MAX_NAME_LENGTH } from '../../../domain/field-schemas';
import { appendPerUnit } from '../../../i18n/format-price';
import { useFormatter } from '../../../i18n/formatter-context';
import { DateTimeField } from '../../../ui/form/date-time-field';
import { FormField } from '../../../ui/form/form-field';
import { NumberField } from '../../../ui/form/number-field';
import { PriceField } from '../../../ui/form/price-field';
import { TextField } from '../../../ui/form/text-field';
import type { ContractForm } from './contract-form';

export type PricesPath = 'prices' | `priceChanges.${number}.prices`;

interface BoundFieldProps {
  form: ContractForm;
  label: string;
  hint?: string;
}

interface ContractPriceFieldProps extends BoundFieldProps {
  name: `${PricesPath}.${'unitPrice' | 'lowPrice' | `${'tiers' | 'charges'}.${number}.unitPrice`}`;
  priceUnit: PriceUnit;
}

export function ContractPriceField({
  form,
  name,
  ...props
}: ContractPriceFieldProps): ReactElement {
  return (
    <FormField
      control={form.control}
      name={name}
      render={(field) => <PriceField {...field} {...props} />}
    />
  );
}

interface ContractAmountFieldProps extends BoundFieldProps {
  name: 'advance' | 'bonus' | `${PricesPath}.basePrice` | `advanceChanges.${number}.amount`;
  /** The period that the amount is paid for, such as "month". */
  periodName?: string;
}

export function ContractAmountField({
  form,
  name,
  periodName = '',
  ...props
}: ContractAmountFieldProps): ReactElement {
  const suffix = appendPerUnit(useFormatter().currencySymbol, periodName);
  return (
    <FormField
      control={form.control}
      name={name}
      render={(field) => <NumberField {...field} {...props} suffix={suffix} expectedDecimals={2} />}
    />
  );
}

interface ContractDateFieldProps extends BoundFieldProps {
  name: 'startsOn' | 'endsOn' | `${'priceChanges' | 'advanceChanges'}.${number}.from`;
  isOptional?: boolean;
}

export function ContractDateField({ form, name, ...props }: ContractDateFieldProps): ReactElement {
  return (
    <FormField
      control={form.control}
      name={name}
      render={(field) => <DateTimeField {...field} {...props} mode="date" />}
    />
  );
}

export function ContractNameField({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="name"
      render={(field) => (
        <TextField
          {...field}
          label={t('form.name')}
          placeholder={t('contracts.nameExample')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
    />
  );
}

export function TaxField({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="taxPercent"
      render={(field) => (
        <NumberField
          {...field}
          label={t('contracts.tax')}
          hint={t('contracts.taxHint')}
          suffix="%"
          expectedDecimals={3}
        />
      )}
    />
  );
}

export function BonusField({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <ContractAmountField
      form={form}
      name="bonus"
      label={t('contracts.bonus')}
      hint={t('contracts.bonusHint')}
    />
  );
}
