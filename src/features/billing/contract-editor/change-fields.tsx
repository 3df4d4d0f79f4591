import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoreSection } from '../../../ui/form/more-section';
import { EMPTY_NUMBER_INPUT } from '../../../ui/form/number-input';
import { ContractAmountField, ContractDateField } from './bound-fields';
import type { ContractFieldsProps, ContractForm } from './contract-form';
import { AddItemButton, ListItemFields } from './list-item-fields';
import { FurtherPriceFields, MainPriceFields } from './prices-fields';

export function PriceChangeFields(props: ContractFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form } = props;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'priceChanges' });
  const addChange = (): void => {
    const { prices, priceChanges } = form.getValues();
    append({ from: '', prices: priceChanges.at(-1)?.prices ?? prices }, { shouldFocus: false });
  };
  return (
    <>
      {fields.map(({ id }, index) => (
        <ListItemFields
          key={id}
          title={t('contracts.priceChange', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <ContractDateField
            form={form}
            name={`priceChanges.${index}.from`}
            label={t('contracts.changeFrom')}
            hint={t('contracts.priceChangeHint')}
          />
          <MainPriceFields {...props} path={`priceChanges.${index}.prices`} />
          <MoreSection
            title={t('contracts.furtherPrices')}
            hasError={form.getFieldState(`priceChanges.${index}.prices`, form.formState).invalid}
          >
            <FurtherPriceFields {...props} path={`priceChanges.${index}.prices`} />
          </MoreSection>
        </ListItemFields>
      ))}
      <AddItemButton label={t('contracts.addPriceChange')} onPress={addChange} />
    </>
  );
}

export function AdvanceChangeFields({ form }: { form: ContractForm }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'advanceChanges',
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        <ListItemFields
          key={id}
          title={t('contracts.advanceChange', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <ContractDateField
            form={form}
            name={`advanceChanges.${index}.from`}
            label={t('contracts.changeFrom')}
          />
          <ContractAmountField
            form={form}
            name={`advanceChanges.${index}.amount`}
            label={t('contracts.newAdvance')}
            periodName={t('contracts.baseUnits.month')}
          />
        </ListItemFields>
      ))}
      <AddItemButton
        label={t('contracts.addAdvanceChange')}
        onPress={() => append({ from: '', amount: EMPTY_NUMBER_INPUT }, { shouldFocus: false })}
      />
    </>
  );
}
