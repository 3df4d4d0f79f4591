import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BASE_PRICE_UNITS } from '../../../domain/billing/contract';
import { MAX_NAME_LENGTH } from '../../../domain/field-schemas';
import { appendTariffName } from '../../../i18n/describe-reading';
import { FormField } from '../../../ui/form/form-field';
import { NumberField } from '../../../ui/form/number-field';
import { EMPTY_NUMBER_INPUT } from '../../../ui/form/number-input';
import { EMPTY_PRICE_INPUT, getDenomination } from '../../../ui/form/price-input';
import { SegmentedField } from '../../../ui/form/segmented-field';
import { TextField } from '../../../ui/form/text-field';
import { ContractAmountField, ContractPriceField, type PricesPath } from './bound-fields';
import type { ContractFieldsProps } from './contract-form';
import { AddItemButton, ListItemFields } from './list-item-fields';

interface PricesFieldsProps extends ContractFieldsProps {
  path: PricesPath;
}

export function MainPriceFields({ form, meter, priceUnit, path }: PricesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const basePriceUnit = useWatch({ control: form.control, name: `${path}.basePriceUnit` });
  const label = t('contracts.unitPrice');
  return (
    <>
      <ContractPriceField
        form={form}
        name={`${path}.unitPrice`}
        label={appendTariffName(t, label, meter.hasTariffs ? 'high' : 'single')}
        priceUnit={priceUnit}
      />
      {meter.hasTariffs && (
        <ContractPriceField
          form={form}
          name={`${path}.lowPrice`}
          label={appendTariffName(t, label, 'low')}
          priceUnit={priceUnit}
        />
      )}
      <ContractAmountField
        form={form}
        name={`${path}.basePrice`}
        label={t('contracts.basePrice')}
        periodName={t(`contracts.baseUnits.${basePriceUnit}`)}
      />
    </>
  );
}

export function FurtherPriceFields(props: PricesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = BASE_PRICE_UNITS.map((value) => ({
    value,
    label: t(`contracts.baseUnits.${value}`),
  }));
  return (
    <>
      <FormField
        control={props.form.control}
        name={`${props.path}.basePriceUnit`}
        render={(field) => (
          <SegmentedField {...field} label={t('contracts.basePriceUnit')} options={options} />
        )}
      />
      <TierFields {...props} />
      <ChargeFields {...props} />
    </>
  );
}

function TierFields({ form, meter, priceUnit, path }: PricesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: `${path}.tiers`,
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        // The unit price is the first tier.
        <ListItemFields
          key={id}
          title={appendTariffName(
            t,
            t('contracts.tier', { number: index + 2 }),
            meter.hasTariffs ? 'high' : 'single',
          )}
          onRemove={() => remove(index)}
        >
          <FormField
            control={form.control}
            name={`${path}.tiers.${index}.threshold`}
            render={(field) => (
              <NumberField
                {...field}
                label={t('contracts.tierThreshold')}
                hint={t('contracts.tierThresholdHint')}
                suffix={priceUnit.unit}
                expectedDecimals={0}
              />
            )}
          />
          <ContractPriceField
            form={form}
            name={`${path}.tiers.${index}.unitPrice`}
            label={t('contracts.tierPrice')}
            priceUnit={priceUnit}
          />
        </ListItemFields>
      ))}
      <AddItemButton
        label={t('contracts.addTier')}
        onPress={() => append({ threshold: EMPTY_NUMBER_INPUT, unitPrice: EMPTY_PRICE_INPUT })}
      />
    </>
  );
}

function ChargeFields({ form, priceUnit, path }: PricesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: `${path}.charges`,
  });
  const addCharge = (): void => {
    // A levy can be a fraction of a cent, so its size does not reveal its denomination.
    const chosenDenomination = getDenomination(form.getValues(`${path}.unitPrice`), priceUnit);
    append({ name: '', unitPrice: { ...EMPTY_PRICE_INPUT, chosenDenomination } });
  };
  return (
    <>
      {fields.map(({ id }, index) => (
        <ListItemFields
          key={id}
          title={t('contracts.charge', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <FormField
            control={form.control}
            name={`${path}.charges.${index}.name`}
            render={(field) => (
              <TextField
                {...field}
                label={t('contracts.chargeName')}
                placeholder={t('contracts.chargeExample')}
                maxLength={MAX_NAME_LENGTH}
              />
            )}
          />
          <ContractPriceField
            form={form}
            name={`${path}.charges.${index}.unitPrice`}
            label={t('contracts.chargePrice')}
            priceUnit={priceUnit}
          />
        </ListItemFields>
      ))}
      <AddItemButton label={t('contracts.addCharge')} onPress={addCharge} />
    </>
  );
}
