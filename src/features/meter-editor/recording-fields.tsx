import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../domain/field-schemas';
import { listExchanges } from '../../domain/household';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS } from '../../domain/numbers/micros';
import { FormField } from '../../ui/form/form-field';
import { listIntegerOptions } from '../../ui/form/integer-options';
import { EMPTY_NUMBER_INPUT } from '../../ui/form/number-input';
import { SelectField } from '../../ui/form/select-field';
import { SwitchField } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import { useHousehold } from '../shell/store-context';
import { FlowField } from '../solar/flow-field';
import type { MeterForm } from './meter-form';

const SELECTABLE_MODES = ['counter', 'usage'] as const;

/** Carries a start value that is already typed over to the field that replaces its own. */
function moveStartValue(form: MeterForm, hasTariffs: boolean): void {
  const { single, high } = form.getValues('startValues');
  form.setValue('startValues.single', hasTariffs ? EMPTY_NUMBER_INPUT : high);
  form.setValue('startValues.high', hasTariffs ? single : EMPTY_NUMBER_INPUT);
  form.setValue('startValues.low', EMPTY_NUMBER_INPUT);
}

interface RecordingFieldsProps {
  form: MeterForm;
  hasHistory: boolean;
}

/** The settings of a meter that has a counter or records use per period. */
export function RecordingFields({ form, hasHistory }: RecordingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [id, mode] = useWatch({ control, name: ['id', 'mode'] });
  const hasExchanges = listExchanges(useHousehold(), id).length > 0;
  const lockedHint = hasHistory ? t('meterEditor.lockedHint') : undefined;
  const modeOptions = SELECTABLE_MODES.map((value) => ({
    value,
    label: t(`meterEditor.modes.${value}.label`),
    description: t(`meterEditor.modes.${value}.description`),
  }));
  const wholeDigitOptions = [
    { value: null, label: t('meterEditor.automatic') },
    ...listIntegerOptions(3, MAX_WHOLE_DIGITS),
  ];
  return (
    <>
      <FormField
        control={control}
        name="serial"
        render={(field) => (
          <TextField
            {...field}
            label={hasExchanges ? t('meterEditor.firstSerial') : t('meterEditor.serial')}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
          />
        )}
      />
      <FormField
        control={control}
        name="mode"
        render={(field) => (
          <SelectField
            {...field}
            label={t('meterEditor.mode')}
            options={modeOptions}
            disabled={hasHistory}
            hint={lockedHint}
          />
        )}
      />
      <FlowField form={form} />
      <FormField
        control={control}
        name="decimals"
        render={(field) => (
          <SelectField
            {...field}
            label={t('meterEditor.decimals')}
            options={listIntegerOptions(0, MAX_DECIMALS)}
          />
        )}
      />
      {mode === 'counter' && (
        <FormField
          control={control}
          name="wholeDigits"
          render={(field) => (
            <SelectField
              {...field}
              label={t('meterEditor.wholeDigits')}
              hint={t('meterEditor.wholeDigitsHint')}
              options={wholeDigitOptions}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="hasTariffs"
        render={({ value, onChange }) => (
          <SwitchField
            label={t('meterEditor.hasTariffs')}
            hint={lockedHint ?? t('meterEditor.hasTariffsHint')}
            disabled={hasHistory}
            value={value}
            onChange={(hasTariffs) => {
              moveStartValue(form, hasTariffs);
              onChange(hasTariffs);
            }}
          />
        )}
      />
      <FormField
        control={control}
        name="mayRunBackwards"
        render={(field) => (
          <SwitchField
            {...field}
            label={t('meterEditor.mayRunBackwards')}
            hint={t('meterEditor.mayRunBackwardsHint')}
          />
        )}
      />
    </>
  );
}
