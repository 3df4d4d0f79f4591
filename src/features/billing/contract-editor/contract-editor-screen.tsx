import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveEditedFields } from '../../../db/record-writes';
import { createContract, createPrices, type Contract } from '../../../domain/billing/contract';
import {
  countsGasVolume,
  ENERGY_UNIT,
  suggestStartDate,
} from '../../../domain/billing/new-contract';
import { hasPurchases, type Meter } from '../../../domain/meters/meter';
import { earnsIncome, getMeterFlow } from '../../../domain/solar/meter-flow';
import { useFormatter } from '../../../i18n/formatter-context';
import { Card } from '../../../ui/card';
import { FormField } from '../../../ui/form/form-field';
import { FormScreen } from '../../../ui/form/form-screen';
import { SegmentedField } from '../../../ui/form/segmented-field';
import { useFormSubmit } from '../../../ui/form/use-form-submit';
import { useValidatedForm } from '../../../ui/form/use-validated-form';
import { navigateBack } from '../../../ui/navigate-back';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { FactorFields } from '../../meter-editor/factor-fields';
import { useRouteMeter } from '../../meters/meter-routes';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { useDevice } from '../../shell/services';
import { useHousehold, useStore } from '../../shell/store-context';
import { DeleteRecordButton } from '../../shell/undoable-delete-button';
import { useToday } from '../../shell/use-today';
import { useRouteContract } from '../billing-routes';
import { ContractAmountField, ContractDateField, ContractNameField } from './bound-fields';
import {
  getPriceUnit,
  toContract,
  toContractFormValues,
  toNewContractFormValues,
  type ContractFieldsProps,
} from './contract-form';
import { createContractFormSchema } from './contract-schema';
import { MoreContractFields } from './more-contract-fields';
import { MainPriceFields } from './prices-fields';

export function NewContractScreen(): ReactElement {
  const household = useHousehold();
  const meter = useRouteMeter();
  const today = useToday();
  const [id] = useState(useDevice().createId);
  if (!meter || hasPurchases(meter)) return <NotFoundScreen />;
  const startsOn = suggestStartDate(household, meter.id, today);
  const contract = createContract({
    id,
    meterId: meter.id,
    startsOn,
    prices: createPrices('0'),
    isFeedIn: earnsIncome(getMeterFlow(household, meter)),
  });
  return <ContractEditor meter={meter} contract={contract} isNew />;
}

export function EditContractScreen(): ReactElement {
  // Read once, so that the form stays mounted to navigate away after it deletes the contract.
  const [subject] = useState(useRouteContract());
  if (!subject) return <NotFoundScreen />;
  return <ContractEditor meter={subject.meter} contract={subject.contract} isNew={false} />;
}

interface ContractEditorProps {
  meter: Meter;
  contract: Contract;
  isNew: boolean;
}

function ContractEditor({ meter, contract, isNew }: ContractEditorProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const subject = { household: useHousehold(), meter, contract };
  const form = useValidatedForm(
    createContractFormSchema(t, formatter, subject),
    isNew
      ? toNewContractFormValues(t, formatter, subject)
      : toContractFormValues(t, formatter, subject),
  );
  const priceUnit = getPriceUnit(subject, useWatch({ control: form.control, name: 'isConverted' }));
  const fieldProps = { form, meter, priceUnit };

  const submission = useFormSubmit(form, async (values) => {
    await store.write((writer) =>
      saveEditedFields(writer, 'contracts', contract, toContract(values, priceUnit)),
    );
    return isNew ? () => router.replace(`/contracts/${contract.id}`) : navigateBack;
  });

  const deleteButton = (
    <DeleteRecordButton
      label={t('contracts.delete')}
      confirmation={t('contracts.deleted')}
      submission={submission}
      collection="contracts"
      record={contract}
      leaveForm={() => router.dismissTo('/bills')}
    />
  );
  return (
    <FormScreen
      title={isNew ? t('contracts.newTitle') : t('contracts.editTitle')}
      subtitle={meter.name}
      submission={submission}
      actions={!isNew && deleteButton}
    >
      {!isNew && <Notice message={t('contracts.editNotice')} />}
      {(countsGasVolume(meter) || contract.conversion) && <ConversionFields {...fieldProps} />}
      <MainPriceFields {...fieldProps} path="prices" />
      <ContractAmountField
        form={form}
        name="advance"
        label={t('contracts.advance')}
        periodName={t('contracts.baseUnits.month')}
      />
      <ContractDateField
        form={form}
        name="startsOn"
        label={t('form.firstDay')}
        hint={t('contracts.firstDayHint')}
      />
      <ContractDateField
        form={form}
        name="endsOn"
        isOptional
        label={t('form.lastDay')}
        hint={t('contracts.lastDayHint')}
      />
      <ContractNameField form={form} />
      <MoreContractFields {...fieldProps} />
    </FormScreen>
  );
}

function ConversionFields({ form, meter }: ContractFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isConverted = useWatch({ control: form.control, name: 'isConverted' });
  const options = [
    { value: true, label: ENERGY_UNIT },
    { value: false, label: meter.unit },
  ];
  return (
    <>
      <FormField
        control={form.control}
        name="isConverted"
        render={(field) => (
          <SegmentedField {...field} label={t('contracts.billedUnit')} options={options} />
        )}
      />
      {isConverted && (
        <Card>
          <Text tone="muted">{t('contracts.conversionHint', { unit: meter.unit })}</Text>
          <FactorFields form={form} path="factors" />
        </Card>
      )}
    </>
  );
}
