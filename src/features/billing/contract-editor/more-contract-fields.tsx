import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BILLING_MONTH_COUNTS } from '../../../domain/billing/contract';
import { Section } from '../../../ui/card';
import { FormField } from '../../../ui/form/form-field';
import { listIntegerOptions } from '../../../ui/form/integer-options';
import { MoreSection } from '../../../ui/form/more-section';
import { SegmentedField } from '../../../ui/form/segmented-field';
import { SelectField } from '../../../ui/form/select-field';
import { SwitchField } from '../../../ui/form/switch-field';
import { BonusField, TaxField } from './bound-fields';
import { AdvanceChangeFields, PriceChangeFields } from './change-fields';
import type { ContractFieldsProps, ContractForm } from './contract-form';
import { FurtherPriceFields } from './prices-fields';

const VALIDATED_FIELD_NAMES = [
  'prices.tiers',
  'prices.charges',
  'priceChanges',
  'taxPercent',
  'bonus',
  'advanceChanges',
] as const;

const ADVANCE_COUNT_OPTIONS = listIntegerOptions(11, 12).reverse();
const DUE_DAY_OPTIONS = listIntegerOptions(1, 31);

export function MoreContractFields(props: ContractFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form } = props;
  return (
    <MoreSection
      description={t('contracts.moreDescription')}
      hasError={VALIDATED_FIELD_NAMES.some(
        (name) => form.getFieldState(name, form.formState).invalid,
      )}
    >
      <Section title={t('contracts.sections.prices')} />
      <FurtherPriceFields {...props} path="prices" />
      <PriceChangeFields {...props} />
      <Section title={t('billing.advances')} />
      <AdvanceScheduleFields form={form} />
      <AdvanceChangeFields form={form} />
      <Section title={t('contracts.sections.bill')} />
      <BillFields form={form} />
    </MoreSection>
  );
}

function AdvanceScheduleFields({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="advancesPerYear"
        render={(field) => (
          <SegmentedField
            {...field}
            label={t('contracts.advancesPerYear')}
            hint={t('contracts.advancesPerYearHint')}
            options={ADVANCE_COUNT_OPTIONS}
          />
        )}
      />
      <FormField
        control={form.control}
        name="dueDay"
        render={(field) => (
          <SelectField {...field} label={t('contracts.dueDay')} options={DUE_DAY_OPTIONS} />
        )}
      />
    </>
  );
}

function BillFields({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const intervalOptions = BILLING_MONTH_COUNTS.map((count) => ({
    value: count,
    label: t('contracts.billingMonths', { count }),
  }));
  return (
    <>
      <FormField
        control={control}
        name="billingMonths"
        render={(field) => (
          <SelectField {...field} label={t('contracts.billingPeriod')} options={intervalOptions} />
        )}
      />
      <TaxField form={form} />
      <BonusField form={form} />
      <FormField
        control={control}
        name="isFeedIn"
        render={(field) => (
          <SwitchField {...field} label={t('contracts.feedIn')} hint={t('contracts.feedInHint')} />
        )}
      />
    </>
  );
}
